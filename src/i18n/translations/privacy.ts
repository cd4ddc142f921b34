import { defineTranslations } from '../defineTranslations';

export const privacy = defineTranslations({
  sv: {
    logDownload: {
      title: 'Spara lärloggen',
      lastDay: '{{name}} slutar den {{date}}',
      leavingNotice:
        '{{name}} slutar den {{date}}. Efter den dagen kan du inte öppna lärloggen här.',
      description: 'Du får en zip-fil med texter, kommentarer och bilder i full storlek.',
      start: 'Ladda ner lärloggen',
      cancel: 'Avbryt nedladdningen',
      hint: 'Filen kan vara stor. Använd gärna wifi och stanna på sidan tills den är klar.',
      fileName: 'Lärlogg {{name}}',
    },
  },
  en: {
    logDownload: {
      title: 'Save the learning log',
      lastDay: '{{name}} leaves on {{date}}',
      leavingNotice:
        '{{name}} leaves on {{date}}. After that day you cannot open the learning log here.',
      description: 'You get a ZIP file with the texts, comments and full-size photos.',
      start: 'Download the learning log',
      cancel: 'Cancel the download',
      hint: 'The file can be large. Use Wi-Fi if you can, and stay on this screen until it is done.',
      fileName: 'Learning log {{name}}',
    },
  },
});
