type DemoActivity = [dayOffset: number, title: string, responsibleRosterId: string];

export interface DemoPlan {
  username: string;
  group: string;
  title: string;
  /** The first and last day, in days from today. */
  period: [number, number];
  isDraft?: boolean;
  illustration: string;
  /** Heading → a paragraph, or the items of a list. */
  sections: Record<string, string | string[]>;
  goalCodes: string[];
  matrixTitle?: string;
  /** The titles of the posts, log entries and assignments that link to the plan. */
  linkedTitles?: string[];
  activities?: DemoActivity[];
  reflections?: [dayOffset: number, text: string][];
  evaluation?: string;
}

const EKORREN = { username: 'sara.lind', group: 'Ekorren' };

export const DEMO_PLANS: DemoPlan[] = [
  {
    ...EKORREN,
    title: 'Vinterns spår',
    period: [-17, 43],
    illustration: 'animal-tracks',
    sections: {
      'Var är vi?': 'Barnen stannar vid varje spår på gården och undrar vem som varit här i natt.',
      'Vart ska vi?': 'Vi vill ge barnen tillfällen att ställa frågor om djur, jämföra och mäta.',
      'Hur gör vi?': [
        'Spårjakt i skogen varje vecka',
        'Gjuta avtryck i gips',
        'Läsa faktaböcker i små grupper',
      ],
    },
    goalCodes: ['lpfo18-2.2-22', 'lpfo18-2.2-18', 'lpfo18-2.2-11'],
    linkedTitles: [
      'Vem har gått i snön?',
      'Is som smälter',
      'Vad får isen att smälta?',
      'Nora berättar en saga',
      'Hur högt kan vi bygga?',
    ],
    activities: [
      [-1, 'Spårjakt i skogen', 'omar.haddad'],
      [0, 'Gjuta avtryck i gips', 'sara.lind'],
      [5, 'Mäta spår med snören', 'omar.haddad'],
      [7, 'Faktaböcker om räven', 'sara.lind'],
    ],
    reflections: [
      [-2, 'De yngsta tappade intresset när hela gruppen gick ut. Vi delar oss i tre nästa gång.'],
      [-1, 'Barnen började själva jämföra spåren med sina händer. Vi tar med måttband.'],
    ],
  },
  {
    ...EKORREN,
    title: 'Mönster omkring oss',
    period: [-3, 57],
    illustration: 'bead-pattern',
    sections: {
      'Var är vi?': 'Pärlplattorna är framme varje dag, och flera barn sorterar efter färg.',
      'Vart ska vi?': 'Barnen ska få upptäcka, fortsätta och hitta på egna mönster.',
      'Hur gör vi?': ['Mönsterjakt inne och ute', 'Klappa rytmer på samlingen'],
    },
    goalCodes: ['lpfo18-2.2-18', 'lpfo18-2.2-9'],
    linkedTitles: ['Röd, blå, röd, blå'],
    activities: [[1, 'Mönsterjakt på gården', 'sara.lind']],
  },
  {
    ...EKORREN,
    title: 'Från frö till böna',
    period: [60, 127],
    isDraft: true,
    illustration: 'seedlings',
    sections: {
      'Var är vi?': 'Bönorna i fönstret väcker frågor om vad som växer under jorden.',
      'Vart ska vi?': '',
      'Hur gör vi?': '',
    },
    goalCodes: ['lpfo18-2.2-22'],
  },
  {
    ...EKORREN,
    title: 'Höstens färger',
    period: [-104, -69],
    illustration: 'autumn-leaves',
    sections: {
      'Var är vi?': 'Fickorna är fulla av löv och kottar efter varje utflykt.',
      'Vart ska vi?': 'Barnen ska få sortera, beskriva och skapa med det de hittar.',
      'Hur gör vi?': ['Följa samma lönn varje vecka', 'Blanda höstens färger i ateljén'],
    },
    goalCodes: ['lpfo18-2.2-18', 'lpfo18-2.2-22', 'lpfo18-2.2-9'],
    linkedTitles: ['Löv i alla färger', 'Hopp i vattenpölar', 'Vad behöver ett frö?'],
    reflections: [[-87, 'Sorteringen gav många nya ord: flikig, taggig, rostbrun.']],
    evaluation:
      'Barnen sorterar nu efter både färg och form, och förklarar hur de tänker. Små grupper gav de bästa samtalen. Vi hann inte mäta, så det tar vi med till nästa tema.',
  },
  {
    ...EKORREN,
    title: 'Småkryp',
    period: [-135, -107],
    illustration: 'snail-magnifier',
    sections: {
      'Var är vi?': 'Barnen vänder på varje sten på gården.',
      'Vart ska vi?': 'Vi vill väcka omsorg om det som lever nära oss.',
      'Hur gör vi?': ['Undersöka med lupp', 'Bygga ett insektshotell'],
    },
    goalCodes: ['lpfo18-2.2-22', 'lpfo18-2.1-2'],
    linkedTitles: ['Snigeln på gården', 'Första skogsutflykten'],
  },
  {
    username: 'johan.eriksson',
    group: '6B',
    title: 'Vatten och väder',
    period: [-21, 21],
    illustration: 'water-cycle-poster',
    sections: {
      Syfte: 'Du ska kunna förklara vattnets väg i naturen och göra en egen undersökning.',
      Innehåll: ['Avdunstning, kondensation och nederbörd', 'Hur dricksvatten renas'],
      Undervisning: 'Vi laborerar i par, för väderdagbok och besöker vattenverket.',
      Bedömning: 'Du visar vad du kan i en affisch och en labbrapport.',
    },
    goalCodes: ['demo-no-1', 'demo-no-2'],
    matrixTitle: 'Undersöka och förklara',
    linkedTitles: ['Vattnets kretslopp', 'Min affisch om vattnet'],
    activities: [
      [0, 'Laboration: moln i en burk', 'johan.eriksson'],
      [7, 'Besök på vattenverket', 'johan.eriksson'],
    ],
  },
];
