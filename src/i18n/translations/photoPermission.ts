import { defineTranslations } from '../defineTranslations';

export const photoPermission = defineTranslations({
  sv: {
    photoPermission: {
      title: 'Fototillstånd',
      levels: {
        group: 'Får synas i gruppen',
        ownLog: 'Bara för det egna hemmet',
        none: 'Inga bilder',
      },
      levelHints: {
        group: 'Andra hem på avdelningen kan se bilderna, till exempel i bloggen.',
        ownLog: 'Bara personalen och barnets vårdnadshavare ser bilderna.',
        none: 'Barnet ska inte vara med på några bilder.',
      },
      prompt: 'Svara om fototillstånd',
      guardianQuestion: 'Vilka får se bilder på {{name}}?',
      guardianHint:
        'Du kan ändra svaret när du vill, och det gäller även gamla bilder. Om vårdnadshavare svarar olika gäller det försiktigaste svaret. Utan svar visas bilderna bara för er.',
      saved: 'Svaret är sparat',
      selectHint: 'Här ser du vårdnadshavarnas svar och kan föra in svar på papper.',
      unanswered: 'Svar saknas',
      allAnswered: 'Alla har svarat',
      current: 'Gäller nu: {{level}}',
      staffHint:
        'Det försiktigaste svaret gäller. Tryck på ett alternativ för att föra in ett svar på papper.',
      protectedNotice: 'Skyddade personuppgifter. Barnet visas aldrig för andra hem, oavsett svar.',
      noAnswer: 'Har inte svarat',
      answeredInApp: 'Svarade i appen',
      answeredOnPaper: 'Svarade på papper',
      paperQuestion: 'Föra in svar på papper?',
      paperMessage: '{{name}} har svarat: {{level}}.',
      notices: {
        ownFamily:
          '{{names}} får inte synas för andra hem. Bild {{number}} visas bara för personalen och barnets hem.',
        siblingsOnly:
          '{{names}} får inte synas för andra hem. Inget hem ser bild {{number}}, om barnen inte är syskon.',
        restricted:
          'Bild {{number}} är dold för andra hem, eftersom den kan visa ett barn utan fototillstånd.',
        staffOnly:
          'Inget hem kommer att se bild {{number}}, eftersom fototillstånd saknas för {{names}}.',
      },
      question: {
        title: 'Syns något av de här barnen?',
        message:
          'Andra hem får inte se bilder på {{names}}. Syns någon av dem på bilderna där inga barn är markerade?',
        otherGroups: 'vissa barn i avdelningens andra grupper',
        otherGroupsHint:
          'Barn i andra grupper går inte att markera, så ta bort bilder där de syns.',
        no: 'Nej, publicera',
        yes: 'Ja, markera barn',
      },
    },
    photoReview: {
      title: 'Granska bilder',
      prompt_one: 'Granska {{count}} bild',
      prompt_other: 'Granska {{count}} bilder',
      promptReason: '{{name}} får inte synas för andra hem',
      instructions:
        'Bilderna är dolda för andra hem tills de är granskade. Markera dem där {{name}} syns. Övriga visas sedan igen.',
      enlarge: 'Förstora bild {{number}}',
      complete_one: 'Klar: {{name}} syns på {{count}} bild',
      complete_other: 'Klar: {{name}} syns på {{count}} bilder',
      completeNone: 'Klar: {{name}} syns inte',
      done: 'Alla bilder är granskade',
      doneMessage: 'Hemmen ser nu de bilder som de får se.',
    },
  },
  en: {
    photoPermission: {
      title: 'Photo permission',
      levels: {
        group: 'May be seen in the group',
        ownLog: 'Own family only',
        none: 'No photos',
      },
      levelHints: {
        group: 'Other families in the department can see the photos, on the blog for example.',
        ownLog: 'Only the staff and the child’s guardians see the photos.',
        none: 'The child must not be in any photos.',
      },
      prompt: 'Answer about photo permission',
      guardianQuestion: 'Who may see photos of {{name}}?',
      guardianHint:
        'You can change your answer at any time, and it covers old photos too. If guardians answer differently, the strictest answer applies. Without an answer, only your family sees the photos.',
      saved: 'Answer saved',
      selectHint: 'Here you see the guardians’ answers and can record paper answers.',
      unanswered: 'Unanswered',
      allAnswered: 'Everyone has answered',
      current: 'Applies now: {{level}}',
      staffHint: 'The strictest answer applies. Tap an option to record a paper answer.',
      protectedNotice:
        'Protected identity. The child is never shown to other families, whatever the answers.',
      noAnswer: 'Has not answered',
      answeredInApp: 'Answered in the app',
      answeredOnPaper: 'Answered on paper',
      paperQuestion: 'Record a paper answer?',
      paperMessage: '{{name}} has answered: {{level}}.',
      notices: {
        ownFamily:
          '{{names}} may not be shown to other families. Only the staff and the child’s family see photo {{number}}.',
        siblingsOnly:
          '{{names}} may not be shown to other families. No family sees photo {{number}}, unless the children are siblings.',
        restricted:
          'Photo {{number}} is hidden from other families, because it may show a child without photo permission.',
        staffOnly:
          'No family will see photo {{number}}, because there is no photo permission for {{names}}.',
      },
      question: {
        title: 'Are any of these children in the photos?',
        message:
          'Other families may not see photos of {{names}}. Are any of them in the photos where no children are tagged?',
        otherGroups: 'some children in the department’s other groups',
        otherGroupsHint:
          'Children in other groups cannot be tagged, so remove photos that show them.',
        no: 'No, publish',
        yes: 'Yes, tag children',
      },
    },
    photoReview: {
      title: 'Review photos',
      prompt_one: 'Review {{count}} photo',
      prompt_other: 'Review {{count}} photos',
      promptReason: '{{name}} may not be shown to other families',
      instructions:
        'The photos are hidden from other families until they are reviewed. Select those that show {{name}}. The rest are then shown again.',
      enlarge: 'Enlarge photo {{number}}',
      complete_one: 'Done: {{name}} is in {{count}} photo',
      complete_other: 'Done: {{name}} is in {{count}} photos',
      completeNone: 'Done: {{name}} is in none',
      done: 'All photos are reviewed',
      doneMessage: 'Families now see the photos that they may see.',
    },
  },
});
