import { defineTranslations } from '../defineTranslations';

export const documents = defineTranslations({
  sv: {
    documents: {
      openInAnotherApp: 'Öppna i annan app',
      zoomIn: 'Zooma in',
      zoomOut: 'Zooma ut',
      truncatedSheet: 'Bara början av bladet visas. Öppna filen i en annan app för att se allt.',
      failures: {
        unsupported: 'Filtypen kan inte visas här',
        damaged: 'Filen verkar vara skadad',
        encrypted: 'Filen är lösenordsskyddad',
      },
      failureHint: 'Prova att öppna den i en annan app.',
    },
  },
  en: {
    documents: {
      openInAnotherApp: 'Open in another app',
      zoomIn: 'Zoom in',
      zoomOut: 'Zoom out',
      truncatedSheet:
        'Only the start of this sheet is shown. Open the file in another app to see it all.',
      failures: {
        unsupported: 'This type of file cannot be shown here',
        damaged: 'The file seems to be damaged',
        encrypted: 'The file is password-protected',
      },
      failureHint: 'Try opening it in another app.',
    },
  },
});
