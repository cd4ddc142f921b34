import type { Role, SchoolKind } from '@kvist/contract/roles';

export interface PersonFields {
  name?: string;
  username?: string;
  /** Twelve digits. */
  personalNumber?: string;
  birthDate?: string;
  isProtected?: boolean;
}

export interface RosterDates {
  startDate?: string;
  endDate?: string;
}

interface BaseEntry extends RosterDates {
  location: string;
  personId: string;
  /** An undefined field keeps its stored value. */
  person: PersonFields;
}

export interface UnitReference {
  rosterId?: string;
  name: string;
}

export interface MembershipEntry extends BaseEntry {
  role: Exclude<Role, 'parent'>;
  school: UnitReference & { kind: SchoolKind };
  /** An undefined department keeps its stored value. */
  group?: UnitReference & { department?: string | null };
  /** A child's last day at the school, or null if it is unknown. Defaults to `endDate`. */
  leavingDate?: string | null;
}

export interface GuardianEntry extends BaseEntry {
  role: 'parent';
  childId: string;
}

/** One person in one role, in a form that does not depend on the roster's source. */
export type RosterEntry = MembershipEntry | GuardianEntry;

/** The rows of one table that an import writes. */
export interface TableChanges<Row> {
  added: Row[];
  changed: Row[];
  ended: Row[];
}
