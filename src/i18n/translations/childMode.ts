import { defineTranslations } from '../defineTranslations';

export const childMode = defineTranslations({
  sv: {
    childMode: {
      title: 'Barnläge',
      chooseChild: 'Vem ska använda enheten?',
      explanation:
        '{{name}} kan ta bilder, skriva och titta i sin lärlogg och på gruppens bilder. Inget annat går att nå utan din PIN-kod.',
      approvalHint: 'Hemmet ser barnets bilder när ni har godkänt dem.',
      start: 'Starta barnläge',
      choosePin: 'Välj fyra siffror som avslutar barnläget.',
      exit: 'Avsluta barnläge',
      wrongPin: 'Fel PIN-kod.',
      pinThrottled: 'För många försök. Vänta en minut.',
      forgotPin: 'Jag har glömt PIN-koden',
      forgotPinQuestion: 'Logga ut?',
      forgotPinMessage:
        'Din sparade inloggning tas bort. Utkast och bilder som inte har skickats finns kvar.',
      takePhoto: 'Ta en bild',
      retakePhoto: 'Ta en ny bild',
      ownLog: 'Min lärlogg',
      groupPhotos: 'Gruppens bilder',
      write: 'ABC, skriv',
      text: 'Skriv här',
      saved: 'Sparat',
      empty: 'Inga bilder ännu',
      cameraDenied: 'Be en vuxen att tillåta kameran.',
    },
  },
  en: {
    childMode: {
      title: 'Child mode',
      chooseChild: 'Who will use the device?',
      explanation:
        '{{name}} can take photos, write, and look at their log and the group’s photos. Nothing else opens without your PIN.',
      approvalHint: 'The family sees the child’s photos once you have approved them.',
      start: 'Start child mode',
      choosePin: 'Choose four digits that end child mode.',
      exit: 'Leave child mode',
      wrongPin: 'Wrong PIN.',
      pinThrottled: 'Too many attempts. Wait a minute.',
      forgotPin: 'I have forgotten the PIN',
      forgotPinQuestion: 'Sign out?',
      forgotPinMessage: 'Your saved sign-in is removed. Drafts and unsent photos are kept.',
      takePhoto: 'Take a photo',
      retakePhoto: 'Take another photo',
      ownLog: 'My log',
      groupPhotos: 'Our photos',
      write: 'ABC, write',
      text: 'Write here',
      saved: 'Saved',
      empty: 'No photos yet',
      cameraDenied: 'Ask an adult to allow the camera.',
    },
  },
});
