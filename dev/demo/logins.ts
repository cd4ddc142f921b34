export const DEMO_PASSWORD = 'kvist-demo';

/** Every demo user with a username can sign in; these cover the roles. */
export const DEMO_LOGINS = {
  'sara.lind': 'Preschool teacher, Ekorren',
  'omar.haddad': 'Preschool teacher, Ekorren and Ugglan',
  'maria.berg': 'Guardian of Elsa (preschool) and Hugo (school)',
  'emre.demir': 'Guardian who has not answered about photo permission',
  'johan.eriksson': 'Teacher, 6B',
  'eva.nystrom': 'Teacher with an empty group, 4A',
  'hugo.berg': 'Student, 6B',
  'lena.astrom': 'Administrator of both schools',
};
