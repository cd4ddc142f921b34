import type { SchoolKind } from '@kvist/contract/roles';

export interface DemoTalk {
  /** Username → answers to the first questions. */
  answers?: Record<string, string[]>;
  booking?: { username: string; timeSlotIndex: number };
  previousTalk?: { summary: string; goals: string[] };
}

/** One group's talks for the term. */
export interface DemoTalkRound {
  username: string;
  schoolKind: SchoolKind;
  group: string;
  location: string;
  /** By the child's roster id. */
  talks: Record<string, DemoTalk>;
}

export const DEMO_TALK_ROUNDS: DemoTalkRound[] = [
  {
    username: 'sara.lind',
    schoolKind: 'preschool',
    group: 'Ekorren',
    location: 'Ateljén',
    talks: {
      elsa: {
        answers: {
          'maria.berg': [
            'Hon längtar till förskolan nästan varje morgon, särskilt när det är skogsdag.',
            'Bokstäver! Hon skriver inköpslistor och vill veta vad det står på alla skyltar.',
          ],
        },
        booking: { username: 'maria.berg', timeSlotIndex: 1 },
        previousTalk: {
          summary:
            'Elsa är trygg på Ekorren och söker sig ofta till byggrummet och ateljén. Hemma berättar hon mycket om skogsdagarna. Vi pratade om att lämningen går lättast när en pedagog möter henne i hallen.',
          goals: [
            'En pedagog möter Elsa i hallen på morgonen.',
            'Vi ger mer tid för bygglek i mindre grupp.',
          ],
        },
      },
      liam: {
        answers: { 'jonas.oberg': ['Bra, men han är ofta trött efter de långa dagarna.'] },
        booking: { username: 'jonas.oberg', timeSlotIndex: 2 },
      },
      nora: { booking: { username: 'karin.ek', timeSlotIndex: 4 } },
      aisha: {},
      yusuf: {},
    },
  },
  {
    username: 'johan.eriksson',
    schoolKind: 'school',
    group: '6B',
    location: 'Sal 12',
    talks: {
      hugo: {
        answers: {
          'hugo.berg': [
            'Jag trivs bra och har alltid någon att vara med.',
            'NO, särskilt när vi gör experiment.',
            'Det är ganska pratigt efter lunch.',
          ],
          'maria.berg': ['Hugo verkar trygg och går gärna till skolan.'],
        },
        previousTalk: {
          summary:
            'Hugo deltar aktivt i NO och matematik. Han vill bli säkrare på att skriva längre texter och på att planera sina läxor.',
          goals: [
            'Hugo läser 20 minuter fyra kvällar i veckan.',
            'Johan går igenom skrivmallen med Hugo inför längre texter.',
          ],
        },
      },
      alice: {
        answers: { 'alice.dahl': ['Bra! Jag gillar min nya plats i klassrummet.'] },
        booking: { username: 'fredrik.dahl', timeSlotIndex: 0 },
      },
      amir: { booking: { username: 'leila.rahimi', timeSlotIndex: 5 } },
      ebba: {},
    },
  },
];
