import { defineTranslations } from '../defineTranslations';

export const weeklyLetters = defineTranslations({
  "sv": {
    "weeklyLetters": {
      "title": "Veckobrev",
      "shortTitle": "Veckobrev",
      "name": "Veckobrev vecka {{week}}",
      "new": "Nytt veckobrev",
      "edit": "Redigera veckobrev",
      "create": "Skriv veckobrev",
      "week": "Vecka",
      "weekNumber": "Vecka {{week}}",
      "currentWeek": "Den här veckan",
      "unread": "Oläst",
      "draft": "Utkast",
      "views": {
        "all": "Alla",
        "draft": "Utkast",
        "deleted": "Raderade"
      },
      "select": "Välj ett veckobrev",
      "selectMessage": "Här visas brevet och det som är bra att komma ihåg.",
      "empty": "Inga veckobrev ännu",
      "emptyForStaff": "Berätta om veckan och samla det som hemmen behöver komma ihåg.",
      "emptyForReader": "När ett veckobrev publiceras ser du det här.",
      "noMatches": "Inga veckobrev här",
      "draftNotice": "Det här är ett utkast. Bara gruppens personal ser det.",
      "scheduledNotice": "Publiceras: {{time}}. Till dess ser bara gruppens personal brevet.",
      "continueWriting": "Fortsätt skriva",
      "bodyPlaceholder": "Vad har hänt i veckan, och vad väntar?",
      "startFrom": "Utgå från",
      "templates": {
        "previousLetter": "Förra brevet",
        "weekSummary": "Veckans inlägg"
      },
      "reminders": "Kom ihåg",
      "reminder": "Påminnelse",
      "addReminder": "Lägg till påminnelse",
      "reminderCount_one": "{{count}} kom ihåg",
      "reminderCount_other": "{{count}} kom ihåg",
      "publishLater": "Publicera senare",
      "schedule": "Schemalägg",
      "queued": {
        "published": "Veckobrevet publiceras",
        "scheduled": "Veckobrevet schemaläggs",
        "draft": "Utkastet delas med arbetslaget"
      },
      "deleted": "Veckobrevet är raderat",
      "restored": "Veckobrevet är återställt"
    },
    "instant": {
      "date": "Datum",
      "time": "Klockslag"
    },
    "draftKinds": {
      "weeklyLetter": "Veckobrev"
    },
    "errors": {
      "invalid_week": "Det året har ingen vecka 53. Välj en annan vecka. Texten finns kvar.",
      "already_published": "Det här är redan publicerat och kan inte bli ett utkast igen."
    }
  },
  "en": {
    "weeklyLetters": {
      "title": "Weekly letters",
      "shortTitle": "Letters",
      "name": "Letter for week {{week}}",
      "new": "New weekly letter",
      "edit": "Edit weekly letter",
      "create": "Write a weekly letter",
      "week": "Week",
      "weekNumber": "Week {{week}}",
      "currentWeek": "This week",
      "unread": "Unread",
      "draft": "Draft",
      "views": {
        "all": "All",
        "draft": "Drafts",
        "deleted": "Deleted"
      },
      "select": "Select a weekly letter",
      "selectMessage": "The letter and its reminders are shown here.",
      "empty": "No weekly letters yet",
      "emptyForStaff": "Tell families about the week and what they need to remember.",
      "emptyForReader": "When a weekly letter is published, you will see it here.",
      "noMatches": "No weekly letters here",
      "draftNotice": "This is a draft. Only the group's staff can see it.",
      "scheduledNotice": "To be published: {{time}}. Until then only the group's staff can see it.",
      "continueWriting": "Continue writing",
      "bodyPlaceholder": "What happened this week, and what comes next?",
      "startFrom": "Start from",
      "templates": {
        "previousLetter": "Last letter",
        "weekSummary": "This week's posts"
      },
      "reminders": "Remember",
      "reminder": "Reminder",
      "addReminder": "Add a reminder",
      "reminderCount_one": "{{count}} reminder",
      "reminderCount_other": "{{count}} reminders",
      "publishLater": "Publish later",
      "schedule": "Schedule",
      "queued": {
        "published": "The letter is being published",
        "scheduled": "The letter is being scheduled",
        "draft": "The draft is being shared with the team"
      },
      "deleted": "The letter was deleted",
      "restored": "The letter was restored"
    },
    "instant": {
      "date": "Date",
      "time": "Time"
    },
    "draftKinds": {
      "weeklyLetter": "Weekly letter"
    },
    "errors": {
      "invalid_week": "That year has no week 53. Choose another week. Your text is kept.",
      "already_published": "This is already published and cannot become a draft again."
    }
  }
});
