import { defineTranslations } from '../defineTranslations';

export const home = defineTranslations({
  sv: {
    home: {
      title: 'Hem',
      greetings: {
        morning: 'God morgon, {{name}}',
        day: 'Hej, {{name}}',
        evening: 'God kväll, {{name}}',
      },
      documentNow: 'Dokumentera nu',
      documentNowHint: 'Ta bilder och skriv nu eller senare',
      actions: 'Att göra',
      news: 'Senaste',
      empty: 'Inget nytt just nu',
      emptyMessage: 'När något publiceras ser du det här.',
      rememberMeOffer:
        'Vill du kunna öppna Kvist utan nät, till exempel i skogen? Då behöver enheten komma ihåg dig.',
      declineOffer: 'Nej tack',
    },
  },
  en: {
    home: {
      title: 'Home',
      greetings: {
        morning: 'Good morning, {{name}}',
        day: 'Hello, {{name}}',
        evening: 'Good evening, {{name}}',
      },
      documentNow: 'Document now',
      documentNowHint: 'Take photos, and write now or later',
      actions: 'To do',
      news: 'Latest',
      empty: 'Nothing new right now',
      emptyMessage: 'When something is published, it appears here.',
      rememberMeOffer:
        'Do you want to open Kvist without a network, in the woods for example? Then the device needs to remember you.',
      declineOffer: 'No thanks',
    },
  },
});
