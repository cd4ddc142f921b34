import type { Knex } from 'knex';

const AREAS = {
  values: { area: 'Normer och värden', areaEn: 'Norms and values' },
  identity: { area: 'Identitet och lek', areaEn: 'Identity and play' },
  health: { area: 'Rörelse och hälsa', areaEn: 'Movement and health' },
  arts: { area: 'Skapande', areaEn: 'Creative arts' },
  language: { area: 'Språk', areaEn: 'Language' },
  mathematics: { area: 'Matematik', areaEn: 'Mathematics' },
  science: { area: 'Natur och teknik', areaEn: 'Nature and technology' },
  influence: { area: 'Inflytande', areaEn: 'Participation' },
};

type GoalSummary = [area: keyof typeof AREAS, label: string, labelEn: string];

// The goals of Skolverket's Lpfö 18 (version of 2025-06-24), by section and in its order.
// The areas and labels are model-labelled summaries, not the curriculum's wording.
const SECTIONS: Record<string, GoalSummary[]> = {
  '2.1': [
    ['values', 'Vara öppen och visa respekt', 'Being open and showing respect'],
    ['values', 'Empati och hjälpsamhet', 'Empathy and helpfulness'],
    ['values', 'Fundera över rätt och fel', 'Thinking about right and wrong'],
    ['values', 'Alla är lika mycket värda', 'Everyone has equal worth'],
    ['values', 'Bry sig om samhället och framtiden', 'Caring about society and the future'],
  ],
  '2.2': [
    ['identity', 'Trygg i sig själv och sina gränser', 'Secure in oneself and one’s boundaries'],
    ['identity', 'Våga och kunna själv', 'Confidence to manage alone'],
    ['identity', 'Leklust och upptäckarglädje', 'Joy in play and discovery'],
    ['values', 'Samspel, regler och konfliktlösning', 'Teamwork, rules and solving conflicts'],
    ['language', 'Lyssna och säga vad man tycker', 'Listening and sharing opinions'],
    ['identity', 'Fantisera och låtsas', 'Imagining and pretending'],
    ['health', 'Röra sig och må bra', 'Moving and feeling well'],
    ['language', 'Sätta ord på hur saker hänger ihop', 'Putting words to how things connect'],
    ['arts', 'Uttrycka sig med konst och musik', 'Expression through art and music'],
    ['language', 'Böcker, sagor och boksamtal', 'Books, stories and book talk'],
    ['language', 'Tala, berätta och lära nya ord', 'Speaking, telling and learning new words'],
    ['language', 'Nyfiken på skrift och läsning', 'Curious about writing and reading'],
    ['identity', 'Den egna kulturen och andras', 'One’s own culture and others’'],
    ['language', 'Minoritetsspråk jämte svenska', 'A minority language alongside Swedish'],
    ['language', 'Modersmål jämte svenska', 'A first language alongside Swedish'],
    ['language', 'Teckenspråk för den som behöver', 'Sign language for those who need it'],
    ['mathematics', 'Lösa problem med matematik', 'Solving problems with mathematics'],
    ['mathematics', 'Räkna, mäta och se former', 'Counting, measuring and seeing shapes'],
    ['mathematics', 'Matematikens ord och idéer', 'The words and ideas of mathematics'],
    ['science', 'Hur natur och människa hör ihop', 'How nature and people are connected'],
    ['science', 'Hållbara vardagsvanor', 'Sustainable everyday habits'],
    ['science', 'Djur, växter, kemi och fysik', 'Animals, plants, chemistry and physics'],
    ['science', 'Undersöka och prata som forskare', 'Investigating and talking like scientists'],
    ['science', 'Hur vardagens saker fungerar', 'How everyday things work'],
    ['science', 'Bygge och konstruktion', 'Building and construction'],
  ],
  '2.3': [
    ['influence', 'Göra sin röst hörd', 'Making one’s voice heard'],
    ['influence', 'Ansvar för sig själv och vår miljö', 'Responsibility for oneself and our space'],
    ['influence', 'Bestämma tillsammans', 'Deciding together'],
  ],
};

export async function up(db: Knex): Promise<void> {
  const goals = Object.entries(SECTIONS).flatMap(([section, summaries]) =>
    summaries.map(([areaKey, label, labelEn], index) => ({
      ...AREAS[areaKey],
      code: `lpfo18-${section}-${index + 1}`,
      schoolKind: 'preschool',
      section,
      label,
      labelEn,
      isSummary: true,
    }))
  );
  await db('goals').insert(goals);
}

export async function down(db: Knex): Promise<void> {
  const goalIds = await db('goals').whereLike('code', 'lpfo18-%').pluck('id');
  await db('recordGoals').whereIn('goalId', goalIds).delete();
  await db('goalUses').whereIn('goalId', goalIds).delete();
  await db('goals').whereIn('id', goalIds).delete();
}
