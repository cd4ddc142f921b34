import { defineTranslations } from '../defineTranslations';

export const search = defineTranslations({
  sv: {
    search: {
      title: 'Sök',
      field: 'Sök i Kvist',
      intro: 'Sök i {{schoolName}}',
      introHints: {
        preschool:
          'Hitta inlägg, lärloggar, planeringar, veckobrev och meddelanden. Det räcker med början av ett ord.',
        school:
          'Hitta uppgifter, läxor, lärloggar, planeringar, veckobrev och meddelanden. Det räcker med början av ett ord.',
      },
      select: 'Välj en träff',
      selectHint: 'Den visas här, och listan ligger kvar.',
      noResults: 'Inga träffar',
      noResultsHint: 'Prova färre ord, eller bara början av ett ord.',
      offline: 'Sökningen görs när du är online igen.',
      staffNote: 'Bara för personalen',
      kinds: {
        person: 'Personer',
        blog: 'Blogg',
        log: 'Lärlogg',
        plan: 'Planering',
        assignment: 'Uppgifter',
        homework: 'Läxor',
        weeklyLetter: 'Veckobrev',
        message: 'Meddelanden',
        broadcast: 'Utskick',
      },
    },
  },
  en: {
    search: {
      title: 'Search',
      field: 'Search Kvist',
      intro: 'Search {{schoolName}}',
      introHints: {
        preschool:
          'Find posts, learning logs, plans, weekly letters and messages. The start of a word is enough.',
        school:
          'Find assignments, homework, learning logs, plans, weekly letters and messages. The start of a word is enough.',
      },
      select: 'Choose a result',
      selectHint: 'It opens here, and the list stays.',
      noResults: 'No results',
      noResultsHint: 'Try fewer words, or only the start of a word.',
      offline: 'The search runs when you are online again.',
      staffNote: 'Staff only',
      kinds: {
        person: 'People',
        blog: 'Blog',
        log: 'Learning log',
        plan: 'Planning',
        assignment: 'Assignments',
        homework: 'Homework',
        weeklyLetter: 'Weekly letters',
        message: 'Messages',
        broadcast: 'Broadcasts',
      },
    },
  },
});
