import { defineTranslations } from '../defineTranslations';

export const notifications = defineTranslations({
  sv: {
    notifications: {
      title: 'Notiser',
      summary: 'Typer och tysta timmar',
      denied: 'Notiser från Kvist är avstängda på den här enheten.',
      unavailable:
        'Din skola eller förskola skickar inte notiser ännu. Allt nytt syns när du öppnar Kvist.',
      quietHours: 'Tysta timmar',
      quietHoursHint: 'Notiser väntar tills tiden är slut',
      quiet: {
        start: 'Från',
        end: 'Till',
      },
      categoriesTitle: 'Skicka notiser om',
      categories: {
        blog: 'Bloggen',
        learningLog: 'Lärloggen',
        messages: 'Meddelanden och utskick',
        attendance: 'Frånvaro och hämtning',
        weeklyLetters: 'Veckobrev',
        developmentTalks: 'Utvecklingssamtal',
        planning: 'Planeringar',
        schoolWork: 'Uppgifter, läxor och bedömningar',
      },
    },
    errors: {
      push_for_other_user: 'Notisen gäller ett annat konto.',
    },
  },
  en: {
    notifications: {
      title: 'Notifications',
      summary: 'Types and quiet hours',
      denied: 'Notifications from Kvist are turned off on this device.',
      unavailable:
        'Your school or preschool does not send notifications yet. Everything new appears when you open Kvist.',
      quietHours: 'Quiet hours',
      quietHoursHint: 'Notifications wait until they end',
      quiet: {
        start: 'From',
        end: 'Until',
      },
      categoriesTitle: 'Notify me about',
      categories: {
        blog: 'The blog',
        learningLog: 'The learning log',
        messages: 'Messages and broadcasts',
        attendance: 'Absence and pickup',
        weeklyLetters: 'Weekly letters',
        developmentTalks: 'Development talks',
        planning: 'Plans',
        schoolWork: 'Assignments, homework and assessments',
      },
    },
    errors: {
      push_for_other_user: 'The notification is for another account.',
    },
  },
});
