import { randomUUID } from 'node:crypto';

import { createRichText } from '@kvist/contract/richText';
import { addDaysToDate, toSchoolDate, toSchoolInstant } from '@kvist/contract/time';
import { getIsoWeek } from '@kvist/contract/weeks';
import type { Dependencies } from '@kvist/server/context';
import { markRecordRead } from '@kvist/server/modules/records/readReceipts';
import { getWeeklyLetterPublication } from '@kvist/server/modules/weeklyLetters/queries';
import { createWeeklyLetter } from '@kvist/server/modules/weeklyLetters/service';

import { createDemoContext, getDemoGroupId, uploadIllustration } from './demoContext';

interface DemoLetter {
  username: string;
  group: string;
  /** Negative for a scheduled letter. */
  daysAgo: number;
  title: string;
  text: string;
  reminders: string[];
  illustrations?: string[];
  readers?: string[];
}

const EKORREN = { username: 'sara.lind', group: 'Ekorren' };
const CLASS_6B = { username: 'johan.eriksson', group: '6B' };
const EKORREN_READERS = ['jonas.oberg', 'hodan.warsame', 'karin.ek', 'petra.novak', 'malin.holm'];
const CLASS_6B_READERS = ['fredrik.dahl', 'leila.rahimi', 'tove.agren'];

const DEMO_LETTERS: DemoLetter[] = [
  {
    ...EKORREN,
    daysAgo: 15,
    title: 'Vi bakar och mäter',
    text: 'Hej alla hem!\nI veckan har det doftat kanel på hela Ekorren. Barnen har mätt, vägt och turats om att knåda, och många undrade varför degen växer.',
    reminders: [],
    illustrations: ['baking'],
    readers: [...EKORREN_READERS, 'maria.berg', 'ida.akesson', 'emre.demir'],
  },
  {
    ...EKORREN,
    daysAgo: 8,
    title: 'Höga torn och nya kompisar',
    text: 'Hej alla hem!\nByggrummet har varit veckans favorit. Vi har pratat om vad som gör ett torn stadigt och om hur man frågar om man får vara med.',
    reminders: ['Märk ytterkläderna med namn.'],
    readers: [...EKORREN_READERS, 'maria.berg', 'ida.akesson'],
  },
  {
    ...EKORREN,
    daysAgo: 1,
    title: 'Spår, is och många frågor',
    text: 'Hej alla hem!\nDen här veckan har vi följt djurspår i skogen och undersökt vad som får is att smälta. Barnen gissar först och testar sedan, och de har många egna idéer om vad vi ska prova.\nNästa vecka gör vi egna avtryck i lera och lånar böcker om skogens djur.\nHälsningar Sara och Omar',
    reminders: [
      'Skogsdag på tisdag. Vi går 09.00.',
      'Fyll på med extra vantar och strumpor.',
      'Boka en tid för utvecklingssamtal.',
    ],
    illustrations: ['animal-tracks', 'ice-experiment'],
    readers: EKORREN_READERS,
  },
  {
    ...EKORREN,
    daysAgo: -6,
    title: 'Vi går till biblioteket',
    text: 'Hej alla hem!\nVi besöker biblioteket och letar efter böcker om rävar, harar och ekorrar.',
    reminders: ['Ta med en frukt i ryggsäcken.'],
  },
  {
    ...CLASS_6B,
    daysAgo: 9,
    title: 'Boksamtal och bråk',
    text: 'Hej!\nVi har haft våra första boksamtal i smågrupper, och det märks att många läser hemma. I matematiken går vi vidare från decimaltal till bråk.',
    reminders: [],
    readers: [...CLASS_6B_READERS, 'maria.berg', 'hugo.berg', 'jenny.wallin'],
  },
  {
    ...CLASS_6B,
    daysAgo: 2,
    title: 'Vatten på schemat',
    text: 'Hej!\nI NO arbetar vi med vattnets kretslopp. Eleverna har byggt egna modeller och redovisar dem för varandra nästa vecka.\nSnart är det dags för utvecklingssamtal. Svara gärna på frågorna i appen innan vi ses.\nVänliga hälsningar\nJohan',
    reminders: ['Idrott utomhus på onsdag.', 'Ladda datorn hemma.'],
    illustrations: ['water-cycle-poster'],
    readers: CLASS_6B_READERS,
  },
];

async function seedLetter(dependencies: Dependencies, letter: DemoLetter): Promise<void> {
  const { username, title, reminders, illustrations = [], readers = [] } = letter;
  const date = addDaysToDate(toSchoolDate(dependencies.clock.getCurrentTime()), -letter.daysAgo);
  const daysAgo = Math.max(0, letter.daysAgo);
  const context = await createDemoContext(dependencies, { username, daysAgo, time: '15:10' });
  const mediaIds: string[] = [];
  for (const name of illustrations) mediaIds.push(await uploadIllustration(context, name));

  const id = randomUUID();
  await createWeeklyLetter(context, {
    ...getIsoWeek(date),
    id,
    groupId: await getDemoGroupId(context, letter.group),
    status: 'published',
    publishAt: letter.daysAgo < 0 ? toSchoolInstant(date, '15:00').toISOString() : null,
    title,
    body: createRichText(letter.text),
    reminders,
    mediaIds,
  });
  for (const reader of readers) {
    const readerContext = await createDemoContext(dependencies, {
      username: reader,
      schoolKind: context.principal.schoolKind,
      daysAgo,
      time: '19:45',
    });
    await markRecordRead(readerContext, await getWeeklyLetterPublication(readerContext, id));
  }
}

export async function seedWeeklyLetters(dependencies: Dependencies): Promise<void> {
  for (const letter of DEMO_LETTERS) await seedLetter(dependencies, letter);
}
