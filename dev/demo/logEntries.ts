import type { DemoActor } from './demoContext';

export interface DemoLogEntry extends DemoActor {
  /** Roster ids. */
  owners: string[];
  title: string;
  text?: string;
  illustrations?: string[];
  goalCodes?: string[];
  childQuote?: string;
  staffNote?: string;
  /** Roster id → personal line. */
  perChildNotes?: Record<string, string>;
  /** Username → comment. */
  comments?: Record<string, string>;
  isChildMode?: boolean;
}

const EKORREN = ['aisha', 'elsa', 'liam', 'mira', 'nora', 'otto', 'sixten', 'vera', 'yusuf'];

type GroupActivity = [daysAgo: number, title: string, illustration: string, goals: string[]];

const GROUP_ACTIVITIES: GroupActivity[] = [
  [122, 'Vi lär känna varandra', 'finger-painting', ['2.1-1', '2.2-1', '2.2-9', '2.2-11']],
  [115, 'Första skogsutflykten', 'forest-walk', ['2.1-2', '2.2-2', '2.2-7', '2.2-20']],
  [110, 'Snigeln på gården', 'snail-magnifier', ['2.1-2', '2.2-3', '2.2-22', '2.2-11']],
  [106, 'Vi ritar våra hem', 'child-drawing', ['2.1-4', '2.2-1', '2.2-9']],
  [102, 'Vi röstar om leken', 'block-tower', ['2.3-3', '2.2-3', '2.2-18']],
  [88, 'Löv i alla färger', 'autumn-leaves', ['2.2-18', '2.2-20', '2.2-9', '2.2-8']],
  [80, 'Hopp i vattenpölar', 'puddle-boots', ['2.2-7', '2.2-3', '2.2-22']],
  [73, 'Vad behöver ett frö?', 'seedlings', ['2.2-22', '2.2-11', '2.3-2']],
  [58, 'Mönster med pärlor', 'bead-pattern', ['2.2-18', '2.2-9', '2.2-8']],
  [50, 'Sagan om räven', 'animal-tracks', ['2.2-10', '2.2-6', '2.1-3']],
  [43, 'Vi bygger en stad', 'block-tower', ['2.2-25', '2.2-4', '2.2-5', '2.3-1']],
  [23, 'Vi bakar lussekatter', 'baking', ['2.2-18', '2.2-13']],
];

export const DEMO_LOG_ENTRIES: DemoLogEntry[] = [
  ...GROUP_ACTIVITIES.map(([daysAgo, title, illustration, goals]) => ({
    username: 'sara.lind',
    daysAgo,
    time: '13:30',
    owners: EKORREN,
    title,
    illustrations: [illustration],
    goalCodes: goals.map(goal => `lpfo18-${goal}`),
  })),
  {
    username: 'omar.haddad',
    daysAgo: 17,
    owners: ['nora'],
    title: 'Nora berättar en saga',
    text: 'Nora hittade på ett eget slut och berättade det för tre kompisar.',
    goalCodes: ['lpfo18-2.2-10'],
  },
  {
    username: 'sara.lind',
    daysAgo: 15,
    owners: ['aisha'],
    title: 'Röd, blå, röd, blå',
    text: 'Aisha gjorde ett mönster och såg själv var en pärla hamnat fel.',
    illustrations: ['bead-pattern'],
    goalCodes: ['lpfo18-2.2-18', 'lpfo18-2.2-9'],
  },
  {
    username: 'omar.haddad',
    daysAgo: 6,
    time: '10:40',
    owners: ['elsa', 'mira', 'otto', 'sixten', 'vera', 'yusuf'],
    title: 'Vad får isen att smälta?',
    text: 'Vi provade salt, varma händer och vantar. Barnen gissade först och jämförde sedan.',
    illustrations: ['ice-experiment'],
    goalCodes: ['lpfo18-2.2-22', 'lpfo18-2.2-8'],
    perChildNotes: { elsa: 'Elsa kom på att vi kunde ta tid med timglaset.' },
  },
  {
    username: 'maria.berg',
    daysAgo: 4,
    time: '17:05',
    owners: ['elsa'],
    title: 'Snögubben hos mormor',
    text: 'Elsa rullade den största bollen själv och vill gärna visa kompisarna.',
    illustrations: ['snowman'],
    comments: { 'sara.lind': 'Tack! Vi tittar på bilden i samlingen.' },
  },
  {
    username: 'anders.berg',
    isChildMode: true,
    daysAgo: 3,
    time: '13:40',
    owners: ['elsa'],
    title: 'Mitt hus',
    illustrations: ['child-drawing'],
    comments: { 'maria.berg': 'Hon berättade om teckningen hela kvällen!' },
  },
  {
    username: 'sara.lind',
    daysAgo: 1,
    time: '11:15',
    owners: ['mira', 'yusuf'],
    title: 'Två färger blir en ny',
    text: 'Vid målarbordet blandades gult och blått, om och om igen.',
    illustrations: ['finger-painting'],
    goalCodes: ['lpfo18-2.2-9', 'lpfo18-2.2-4'],
  },
  {
    username: 'sara.lind',
    isChildMode: true,
    daysAgo: 1,
    time: '14:05',
    owners: ['vera'],
    title: '',
    illustrations: ['seedlings'],
  },
  {
    username: 'sara.lind',
    daysAgo: 0,
    time: '09:12',
    owners: ['elsa'],
    title: 'Tornet som inte rasade',
    text: 'Elsa byggde om tornet tre gånger och sorterade klossarna efter storlek.',
    childQuote: 'De stora måste vara längst ner, annars rasar det.',
    staffNote: 'Erbjud måttband nästa gång.',
    illustrations: ['block-tower'],
    goalCodes: ['lpfo18-2.2-18', 'lpfo18-2.2-25'],
  },
  {
    username: 'johan.eriksson',
    daysAgo: 9,
    time: '14:30',
    owners: ['hugo', 'alice', 'amir'],
    title: 'Odlingsförsöket',
    text: 'Gruppen ändrade en sak i taget och förde noggranna anteckningar.',
    illustrations: ['seedlings'],
    goalCodes: ['demo-no-2'],
  },
  {
    username: 'hugo.berg',
    daysAgo: 2,
    time: '13:10',
    owners: ['hugo'],
    title: 'Min affisch om vattnet',
    text: 'Det svåraste var att förklara kondens. Nästa gång ska jag skissa först.',
    illustrations: ['water-cycle-poster'],
    goalCodes: ['demo-no-1'],
    comments: { 'johan.eriksson': 'Pilarna gör kretsloppet lätt att följa.' },
  },
];
