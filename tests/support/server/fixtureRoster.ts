const SCHOOLS = {
  preschool: { name: 'Förskolan Ängen', kind: 'preschool' },
  otherPreschool: { name: 'Förskolan Viken', kind: 'preschool' },
  school: { name: 'Björkskolan', kind: 'school' },
};

const GROUPS = {
  group: { school: 'preschool', name: 'Ekorren', department: 'Skogen' },
  departmentGroup: { school: 'preschool', name: 'Ugglan', department: 'Skogen' },
  otherDepartmentGroup: { school: 'preschool', name: 'Sälen', department: 'Havet' },
  otherSchoolGroup: { school: 'otherPreschool', name: 'Måsen', department: 'Skogen' },
  class: { school: 'school', name: '6B', department: null },
  otherClass: { school: 'school', name: '4A', department: null },
};

export const UNIT_KEYS = Object.keys({ ...SCHOOLS, ...GROUPS });

/** The people of every test, by the key under which the fixture exposes them. */
export const FIXTURE_PEOPLE = {
  teacher: { name: 'Sara Lind', role: 'preschoolTeacher', group: 'group' },
  colleague: { name: 'Omar Haddad', role: 'preschoolTeacher', group: 'group' },
  child: { name: 'Elsa Berg', role: 'child', group: 'group' },
  guardian: { name: 'Maria Berg', guardianOf: ['child'] },
  coGuardian: { name: 'Anders Berg', guardianOf: ['child'] },
  otherChild: { name: 'Nora Ek', role: 'child', group: 'group' },
  otherGuardian: { name: 'Karin Ek', guardianOf: ['otherChild'] },
  admin: { name: 'Lena Åström', role: 'admin', school: 'preschool' },

  departmentTeacher: { name: 'Anna Sjöberg', role: 'preschoolTeacher', group: 'departmentGroup' },
  departmentChild: { name: 'Alva Lund', role: 'child', group: 'departmentGroup' },
  departmentGuardian: { name: 'Sofia Lund', guardianOf: ['departmentChild'] },

  otherDepartmentTeacher: {
    name: 'Per Vik',
    role: 'preschoolTeacher',
    group: 'otherDepartmentGroup',
  },
  otherDepartmentChild: { name: 'Ebbe Strand', role: 'child', group: 'otherDepartmentGroup' },
  otherDepartmentGuardian: { name: 'Oskar Strand', guardianOf: ['otherDepartmentChild'] },

  otherSchoolTeacher: { name: 'Mia Falk', role: 'preschoolTeacher', group: 'otherSchoolGroup' },
  otherSchoolChild: { name: 'Lo Nguyen', role: 'child', group: 'otherSchoolGroup' },
  otherSchoolGuardian: { name: 'Linh Nguyen', guardianOf: ['otherSchoolChild'] },

  schoolTeacher: { name: 'Johan Eriksson', role: 'teacher', group: 'class' },
  student: { name: 'Hugo Dahl', role: 'student', group: 'class' },
  studentGuardian: { name: 'Fredrik Dahl', guardianOf: ['student'] },
  classmate: { name: 'Saga Ågren', role: 'student', group: 'class' },
  classmateGuardian: { name: 'Tove Ågren', guardianOf: ['classmate'] },
  otherClassTeacher: { name: 'Eva Nyström', role: 'teacher', group: 'otherClass' },
};

/** Every roster id and username is `prefix` followed by the key. `group` can be a list. */
export function toRosterEntries(prefix, people) {
  return Object.entries(people).flatMap(([key, definition]) => {
    const {
      role,
      group: groupKeys,
      school,
      guardianOf = [],
      startDate,
      endDate,
      ...person
    } = definition;
    const entry = {
      location: key,
      personId: prefix + key,
      startDate,
      endDate,
      person: { username: (prefix + key).toLowerCase(), ...person },
    };
    const links = guardianOf.map(childKey => ({
      ...entry,
      role: 'parent',
      childId: prefix + childKey,
    }));
    if (!role) return links;
    const memberships = [groupKeys].flat().map(groupKey => {
      const schoolKey = school ?? GROUPS[groupKey].school;
      const group = groupKey && { ...GROUPS[groupKey], rosterId: prefix + groupKey };
      return {
        ...entry,
        role,
        group,
        school: { ...SCHOOLS[schoolKey], rosterId: prefix + schoolKey },
      };
    });
    return [...links, ...memberships];
  });
}
