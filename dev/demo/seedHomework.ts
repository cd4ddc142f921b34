import { randomUUID } from 'node:crypto';

import { createRichText } from '@kvist/contract/richText';
import { addDaysToDate, toSchoolDate } from '@kvist/contract/time';
import { getMondayOfDate } from '@kvist/contract/weeks';
import type { Dependencies } from '@kvist/server/context';
import { createHomework } from '@kvist/server/modules/homework/service';

import { createDemoContext, getDemoGroupId, uploadIllustration } from './demoContext';

/** `dueDayIndex` counts from this week's Monday, so that every due date is a school day. */
const DEMO_HOMEWORK = [
  {
    dueDayIndex: -11,
    subject: 'Historia',
    title: 'Frågor om Gustav Vasa',
    text: 'Läs sidorna 42–45 och svara på de fyra frågorna i skrivboken.',
  },
  {
    dueDayIndex: -5,
    subject: 'Matematik',
    title: 'Multiplikation med decimaltal',
    text: 'Gör uppgift 31–38. Visa hur du räknar.',
  },
  {
    dueDayIndex: 4,
    subject: 'Engelska',
    title: 'Glosor: In the city',
    text: 'Öva på veckans 15 ord på sidan 58. Du ska kunna stava dem och använda dem i en mening.\nVi börjar lektionen med ett kort förhör.',
  },
  {
    dueDayIndex: 8,
    subject: 'Matematik',
    title: 'Bråk i vardagen',
    text: 'Välj ett recept hemma och räkna om det till en halv sats och en dubbel sats.\nTa med receptet och dina uträkningar.',
  },
  {
    dueDayIndex: 10,
    subject: 'NO',
    title: 'Begrepp om vatten',
    text: 'Titta på bilden och förklara för någon hemma vad avdunstning, kondensation och nederbörd betyder.\nSkriv sedan en egen mening om varje begrepp.',
    illustration: 'water-cycle-poster',
  },
  {
    dueDayIndex: 16,
    subject: 'Svenska',
    title: 'Läs kapitel 7–9',
    text: 'Läs minst 20 minuter om dagen. Markera ett stycke som du vill prata om i boksamtalet.',
  },
];

export async function seedHomework(dependencies: Dependencies): Promise<void> {
  const monday = getMondayOfDate(toSchoolDate(dependencies.clock.getCurrentTime()));
  const groupId = await getDemoGroupId(dependencies, '6B');
  for (const { dueDayIndex, subject, title, text, illustration } of DEMO_HOMEWORK) {
    const context = await createDemoContext(dependencies, {
      username: 'johan.eriksson',
      daysAgo: Math.max(1, 11 - dueDayIndex),
      time: '14:40',
    });
    await createHomework(context, {
      id: randomUUID(),
      groupId,
      subject,
      title,
      body: createRichText(text),
      dueDate: addDaysToDate(monday, dueDayIndex),
      mediaIds: illustration ? [await uploadIllustration(context, illustration)] : [],
    });
  }
}
