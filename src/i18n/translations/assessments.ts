import { defineTranslations } from '../defineTranslations';

export const assessments = defineTranslations({
  sv: {
    progress: {
      title: 'Kunskaper',
      fullTitle: 'Kunskapsutveckling',
      empty: 'Inga bedömningar ännu',
      emptyMessage: 'Lärarnas bedömningar och kommentarer samlas här.',
      timeline: 'Bedömningar över tid',
      lastAssessed: 'Senast: {{day}}',
      level: 'Nivå {{number}} av {{total}}: {{text}}',
      fromLevel: 'Från nivå {{number}}',
      selectSubject: 'Välj ett ämne',
      selectSubjectMessage: 'Här ser du alla nivåer och vad nästa steg är.',
    },
    assessments: {
      deleted: 'Bedömningen är borttagen',
    },
    matrices: {
      deleted: 'Matrisen är borttagen',
    },
  },
  en: {
    progress: {
      title: 'Progress',
      fullTitle: 'Progress',
      empty: 'No assessments yet',
      emptyMessage: "Teachers' assessments and comments are gathered here.",
      timeline: 'Assessments over time',
      lastAssessed: 'Latest: {{day}}',
      level: 'Level {{number}} of {{total}}: {{text}}',
      fromLevel: 'From level {{number}}',
      selectSubject: 'Choose a subject',
      selectSubjectMessage: 'You will see every level here, and what the next step is.',
    },
    assessments: {
      deleted: 'The assessment was deleted',
    },
    matrices: {
      deleted: 'The matrix was deleted',
    },
  },
});
