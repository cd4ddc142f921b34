export interface DemoSubmission {
  username: string;
  daysAgo: number;
  text: string;
  illustration?: string;
  isDraft?: boolean;
  returnComment?: string;
  approval?: { levelIndexes: number[]; comment: string };
}

export interface DemoAssignment {
  title: string;
  subject: string;
  instructions: string;
  daysAgo: number;
  daysUntilDue: number;
  allowLate?: boolean;
  status?: 'draft';
  submissions: DemoSubmission[];
}

export const DEMO_ASSIGNMENTS: DemoAssignment[] = [
  {
    title: 'Bråk och procent',
    subject: 'Matematik',
    instructions:
      'En jacka kostar 800 kr och säljs med 25 % rabatt. Vad kostar den nu? Visa två sätt att räkna.',
    daysAgo: 18,
    daysUntilDue: -9,
    submissions: ['hugo.berg', 'alice.dahl', 'amir.rahimi', 'ebba.wallin', 'saga.agren'].map(
      (username, index) => ({
        username,
        daysAgo: 10,
        text: '25 % är en fjärdedel. 800 / 4 = 200, så jackan kostar 600 kr. Man kan också räkna 0,75 · 800.',
        approval: {
          levelIndexes: [2 - (index % 2), 1],
          comment: 'Nu går det att följa varje steg. Prova att rita en bild också nästa gång.',
        },
      })
    ),
  },
  {
    title: 'My home town',
    subject: 'Engelska',
    instructions:
      'Write a short guide to the place where you live. What should a visitor see, eat and do?',
    daysAgo: 10,
    daysUntilDue: -2,
    allowLate: true,
    submissions: [
      {
        username: 'hugo.berg',
        daysAgo: 3,
        text: 'My town is by a big lake. In winter you can skate there, and afterwards you must try a cinnamon bun.',
      },
      {
        username: 'leo.korhonen',
        daysAgo: 1,
        text: 'The best place in my town is the football field. We play there every day after school.',
      },
    ],
  },
  {
    title: 'Läslogg, kapitel 4–6',
    subject: 'Svenska',
    instructions: 'Läs kapitel 4–6. Välj en händelse som du tycker är viktig och förklara varför.',
    daysAgo: 7,
    daysUntilDue: 9,
    submissions: [
      {
        username: 'hugo.berg',
        daysAgo: 4,
        text: 'Det viktigaste var när Ronja räddade Birk.',
        returnComment: 'Bra val! Berätta också varför händelsen är viktig för deras vänskap.',
      },
    ],
  },
  {
    title: 'Vattnets kretslopp',
    subject: 'NO',
    instructions:
      'Rita vattnets kretslopp och fotografera din bild.\nFörklara med egna ord hur vattnet kommer från havet till molnen och tillbaka igen.',
    daysAgo: 6,
    daysUntilDue: 1,
    submissions: [
      {
        username: 'alice.dahl',
        daysAgo: 1,
        text: 'Solen värmer havet så att vattnet avdunstar. Högre upp är det kallare, och då bildas moln.',
        illustration: 'water-cycle-poster',
      },
      {
        username: 'amir.rahimi',
        daysAgo: 2,
        text: 'Vi lät is smälta i fönstret. Efter två dagar var vattnet borta, för det hade blivit ånga.',
        illustration: 'ice-experiment',
      },
      {
        username: 'ebba.wallin',
        daysAgo: 3,
        text: 'Vattnet avdunstar, kondenserar till moln och faller som nederbörd. Sedan rinner det till havet.',
        approval: {
          levelIndexes: [2, 2, 1],
          comment: 'Du använder begreppen säkert och förklarar hela kedjan.',
        },
      },
      {
        username: 'saga.agren',
        daysAgo: 3,
        text: 'Det regnar från molnen.',
        returnComment: 'Bra början. Hur kommer vattnet upp till molnen?',
      },
      {
        username: 'hugo.berg',
        daysAgo: 1,
        text: 'Först värmer solen vattnet i havet.',
        isDraft: true,
      },
    ],
  },
  {
    title: 'Vasatiden',
    subject: 'Historia',
    instructions: 'Skriv ett brev från en person som levde på Gustav Vasas tid.',
    daysAgo: 1,
    daysUntilDue: 21,
    status: 'draft',
    submissions: [],
  },
];
