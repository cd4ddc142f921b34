interface DemoMatrix {
  subject: string;
  title: string;
  /** Criterion text → level texts. */
  criteria: Record<string, string[]>;
}

export const DEMO_MATRICES: DemoMatrix[] = [
  {
    subject: 'Svenska',
    title: 'Läsa och skriva',
    criteria: {
      Läsförståelse: [
        'Återberättar delar av handlingen',
        'Sammanfattar det viktigaste',
        'Läser mellan raderna',
        'Resonerar om textens budskap',
        'Jämför budskapet med andra texter och egna erfarenheter',
      ],
      'Bygga upp en text': [
        'Texten har början och slut',
        'Delar in i stycken med röd tråd',
        'Anpassar texten till läsaren',
      ],
    },
  },
  {
    subject: 'Matematik',
    title: 'Problemlösning',
    criteria: {
      'Välja metod': [
        'Löser problem med stöd',
        'Väljer en metod som fungerar',
        'Jämför metoder och väljer den bästa',
      ],
      Redovisa: [
        'Visar svaret och något steg',
        'Lösningen går att följa',
        'Använder bild, ord och symboler',
      ],
    },
  },
  {
    subject: 'NO',
    title: 'Undersöka och förklara',
    criteria: {
      'Använda begrepp': [
        'Använder vardagliga ord',
        'Använder flera ämnesord rätt',
        'Använder ämnesord i nya sammanhang',
      ],
      'Förklara samband': [
        'Beskriver ett steg i taget',
        'Kopplar ihop några steg',
        'Förklarar hela kedjan av orsaker',
      ],
      Dokumentera: [
        'Visar med bild eller text',
        'Bild och text stöder varandra',
        'Andra kan upprepa undersökningen',
      ],
    },
  },
];
