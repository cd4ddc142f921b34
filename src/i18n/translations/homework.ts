import { defineTranslations } from '../defineTranslations';

export const homework = defineTranslations({
  "sv": {
    "homework": {
      "title": "Läxor",
      "withLetters": "Läxor och brev",
      "withLettersShort": "Läxor & brev",
      "new": "Ny läxa",
      "edit": "Redigera läxa",
      "create": "Skapa läxa",
      "views": {
        "current": "Aktuella",
        "past": "Tidigare",
        "deleted": "Raderade"
      },
      "select": "Välj en läxa",
      "selectMessage": "Här visas instruktioner och bilagor.",
      "empty": "Inga läxor just nu",
      "emptyForStaff": "När du publicerar en läxa ser elever och vårdnadshavare den här.",
      "emptyForReader": "När läraren lägger ut en läxa ser du den här.",
      "noMatches": "Inga läxor här",
      "bodyPlaceholder": "Vad ska eleverna göra?",
      "dueDate": "Klar till",
      "dueOn": "Till {{date}}",
      "subject": "Ämne",
      "subjects": {
        "swedish": "Svenska",
        "mathematics": "Matematik",
        "english": "Engelska",
        "science": "NO",
        "socialStudies": "SO"
      },
      "attachmentCount_one": "{{count}} bilaga",
      "attachmentCount_other": "{{count}} bilagor",
      "queued": "Läxan publiceras",
      "deleted": "Läxan är raderad",
      "restored": "Läxan är återställd"
    },
    "draftKinds": {
      "homework": "Läxa"
    }
  },
  "en": {
    "homework": {
      "title": "Homework",
      "withLetters": "Homework and letters",
      "withLettersShort": "Homework",
      "new": "New homework",
      "edit": "Edit homework",
      "create": "Create homework",
      "views": {
        "current": "Current",
        "past": "Earlier",
        "deleted": "Deleted"
      },
      "select": "Select homework",
      "selectMessage": "Instructions and attachments are shown here.",
      "empty": "No homework right now",
      "emptyForStaff": "When you publish homework, students and guardians see it here.",
      "emptyForReader": "When a teacher sets homework, you will see it here.",
      "noMatches": "No homework here",
      "bodyPlaceholder": "What should the students do?",
      "dueDate": "Due",
      "dueOn": "Due {{date}}",
      "subject": "Subject",
      "subjects": {
        "swedish": "Swedish",
        "mathematics": "Mathematics",
        "english": "English",
        "science": "Science",
        "socialStudies": "Social studies"
      },
      "attachmentCount_one": "{{count}} attachment",
      "attachmentCount_other": "{{count}} attachments",
      "queued": "The homework is being published",
      "deleted": "The homework was deleted",
      "restored": "The homework was restored"
    },
    "draftKinds": {
      "homework": "Homework"
    }
  }
});
