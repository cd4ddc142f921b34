export const GROUP_STAFF = ['teacher', 'colleague'];
export const CHILD_GUARDIANS = ['guardian', 'coGuardian'];
export const GROUP_GUARDIANS = [...CHILD_GUARDIANS, 'otherGuardian'];
export const GROUP_ADULTS = [...GROUP_STAFF, ...GROUP_GUARDIANS];
export const GROUP_READERS = [...GROUP_ADULTS, 'childMode'];
