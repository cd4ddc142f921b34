import { defineTranslations } from '../defineTranslations';

export const settings = defineTranslations({
  sv: {
    settings: {
      title: 'Inställningar',
      appearance: 'Språk och utseende',
      language: 'Språk',
      theme: 'Tema',
      themes: {
        system: 'Som enheten',
        light: 'Ljust',
        dark: 'Mörkt',
      },
      signIn: 'Inloggning',
      savedCredentials: 'Spara inloggningen',
      changePassword: 'Byt lösenord',
      currentPassword: 'Nuvarande lösenord',
      passwordChangeHint: 'Du loggas ut från dina andra enheter.',
      passwordChanged: 'Lösenordet är bytt',
      signOut: 'Logga ut',
      signOutQuestion: 'Vill du logga ut?',
      confirmSignOut: 'Ja, logga ut',
      forgetCredentials: 'Glöm mina inloggningsuppgifter',
      unsentWarning:
        'Det här är inte skickat. Det ligger kvar på enheten, dolt för andra, tills du loggar in igen.',
    },
  },
  en: {
    settings: {
      title: 'Settings',
      appearance: 'Language and appearance',
      language: 'Language',
      theme: 'Theme',
      themes: {
        system: 'Same as the device',
        light: 'Light',
        dark: 'Dark',
      },
      signIn: 'Sign-in',
      savedCredentials: 'Save sign-in details',
      changePassword: 'Change password',
      currentPassword: 'Current password',
      passwordChangeHint: 'You will be signed out of your other devices.',
      passwordChanged: 'Password changed',
      signOut: 'Sign out',
      signOutQuestion: 'Sign out?',
      confirmSignOut: 'Yes, sign out',
      forgetCredentials: 'Forget my sign-in details',
      unsentWarning:
        'This has not been sent. It stays on the device, hidden from others, until you sign in again.',
    },
  },
});
