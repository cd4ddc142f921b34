import { defineTranslations } from '../defineTranslations';

export const people = defineTranslations({
  sv: {
    people: {
      shortTitle: 'Gruppen',
      titles: {
        preschool: 'Barn och hem',
        school: 'Elever och hem',
      },
      aboutChild: 'Om {{name}}',
      groups: 'Grupper',
      noGroups: 'Inga grupper ännu',
      noChildren: 'Gruppen är tom',
      noGuardians: 'Ingen vårdnadshavare är registrerad.',
      noneSelected: 'Inga valda.',
      selectChild: 'Välj ett barn',
      selectPerson: 'Välj ett namn',
      selectHint: 'Här ser du vårdnadshavare och kan skapa aktiveringskoder.',
      accounts: 'Konton och aktiveringskoder',
      activated: 'Kontot är aktiverat',
      notActivated: 'Inte aktiverat',
      protected: 'Skyddade personuppgifter',
      issueCode: 'Skapa aktiveringskod',
      codeHint: 'Gäller en gång, till {{date}}. Lämna koden personligen.',
    },
    errors: {
      account_exceeds_scope:
        'Kontot når mer än dina grupper. Be den som sköter Kvist i kommunen om en kod.',
      no_username: 'Personen saknar användarnamn och loggar in med e-legitimation.',
    },
  },
  en: {
    people: {
      shortTitle: 'Group',
      titles: {
        preschool: 'Children and homes',
        school: 'Students and homes',
      },
      aboutChild: 'About {{name}}',
      groups: 'Groups',
      noGroups: 'No groups yet',
      noChildren: 'The group is empty',
      noGuardians: 'No guardian is registered.',
      noneSelected: 'None selected.',
      selectChild: 'Choose a child',
      selectPerson: 'Choose a name',
      selectHint: 'Here you see guardians and can create activation codes.',
      accounts: 'Accounts and activation codes',
      activated: 'Account activated',
      notActivated: 'Not activated',
      protected: 'Protected identity',
      issueCode: 'Create activation code',
      codeHint: 'Valid once, until {{date}}. Hand it over in person.',
    },
    errors: {
      account_exceeds_scope:
        'The account reaches more than your groups. Ask whoever runs Kvist for a code.',
      no_username: 'This person has no username and signs in with e-ID.',
    },
  },
});
