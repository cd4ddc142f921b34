import { defineTranslations } from '../defineTranslations';

export const eid = defineTranslations({
  sv: {
    eid: {
      signIn: 'Logga in med e-legitimation',
      or: 'eller',
      verified:
        'Du har legitimerat dig och kan välja ett nytt lösenord. Ditt användarnamn är {{username}}.',
      forgottenPasswordHint: 'Glömt det? Logga ut, logga in med e-legitimation och gå direkt hit.',
      onlyEid: 'Du loggar in med e-legitimation',
      onlyEidHint:
        'Be förskolan eller skolan om ett användarnamn om du också vill ha ett lösenord.',
    },
    errors: {
      authorization_cancelled: 'Inloggningen avbröts. Försök igen när du vill.',
      authorization_expired: 'Inloggningen tog för lång tid. Försök igen.',
      authorization_failed: 'Inloggningen kunde inte slutföras. Försök igen.',
      eid_unavailable: 'E-legitimationen svarar inte just nu.',
      not_on_roster: 'Ditt personnummer finns inte i Kvist. Kontakta förskolan eller skolan.',
    },
  },
  en: {
    eid: {
      signIn: 'Sign in with e-ID',
      or: 'or',
      verified:
        'You have identified yourself and can choose a new password. Your username is {{username}}.',
      forgottenPasswordHint: 'Forgotten it? Sign out, sign in with e-ID and come straight here.',
      onlyEid: 'You sign in with e-ID',
      onlyEidHint: 'Ask the preschool or school for a username if you also want a password.',
    },
    errors: {
      authorization_cancelled: 'The sign-in was cancelled. Try again when you are ready.',
      authorization_expired: 'The sign-in took too long. Try again.',
      authorization_failed: 'The sign-in could not be completed. Try again.',
      eid_unavailable: 'The e-ID service is not responding right now.',
      not_on_roster:
        'Your personal number is not registered in Kvist. Contact the preschool or school.',
    },
  },
});
