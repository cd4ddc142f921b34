import { randomUUID } from 'node:crypto';

import { compact } from 'es-toolkit';

import { diffRows } from './changes';
import { hashPersonalNumber } from './personalNumber';
import type { PersonFields, RosterEntry, TableChanges } from './types';
import type { CliContext } from '../../context';
import { queryRows } from '../../db/query';
import type { ImportIssue } from '../spreadsheets/importErrors';

const COLUMNS_BY_FIELD: Record<keyof PersonFields, string> = {
  name: 'name',
  username: 'username',
  personalNumber: 'personal_number',
  birthDate: 'birth_date',
  isProtected: 'protected',
};
const PERSON_FIELDS = Object.keys(COLUMNS_BY_FIELD) as (keyof PersonFields)[];

interface UserRow {
  id: string;
  rosterId: string;
  displayName: string;
  username: string | null;
  personalNumberHash: string | null;
  birthDate: string | null;
  isProtected: boolean;
}

interface RosterPerson extends PersonFields {
  location: string;
  personalNumberHash?: string;
}

export interface PlannedPerson {
  location: string;
  row: UserRow;
  /** True for a new person, and when the personal number, or name and birth date, match. */
  isIdentityConfirmed: boolean;
}

export interface PeoplePlan {
  peopleByRosterId: Map<string, PlannedPerson>;
  users: TableChanges<UserRow>;
}

function mergePeople(entries: RosterEntry[], issues: ImportIssue[]): Map<string, RosterPerson> {
  const people = new Map<string, RosterPerson>();
  for (const { location, personId, person: fields } of entries) {
    const person = people.get(personId) ?? { location };
    people.set(personId, person);
    for (const field of PERSON_FIELDS) {
      if (person[field] === undefined) Object.assign(person, { [field]: fields[field] });
      else if (fields[field] !== undefined && fields[field] !== person[field]) {
        const message = `Differs from ${person.location}, which has the same id ("${personId}")`;
        issues.push({ location, column: COLUMNS_BY_FIELD[field], message });
      }
    }
  }
  return people;
}

function isSameIdentity(person: RosterPerson, stored: UserRow): boolean {
  if (person.personalNumberHash && stored.personalNumberHash) {
    return person.personalNumberHash === stored.personalNumberHash;
  }
  const isSameName = person.name?.toLowerCase() === stored.displayName.toLowerCase();
  return isSameName && person.birthDate === stored.birthDate;
}

function planPerson(rosterId: string, person: RosterPerson, stored?: UserRow): PlannedPerson {
  return {
    location: person.location,
    isIdentityConfirmed: !stored || isSameIdentity(person, stored),
    row: {
      id: stored?.id ?? randomUUID(),
      rosterId,
      displayName: person.name ?? stored?.displayName ?? '',
      username: person.username ?? stored?.username ?? null,
      personalNumberHash: person.personalNumberHash ?? stored?.personalNumberHash ?? null,
      birthDate: person.birthDate ?? stored?.birthDate ?? null,
      isProtected: person.isProtected ?? stored?.isProtected ?? false,
    },
  };
}

function reportDuplicates(
  field: 'username' | 'personalNumberHash',
  people: Map<string, PlannedPerson>,
  storedRows: UserRow[],
  issues: ImportIssue[]
): void {
  const column = field === 'username' ? 'username' : 'personal_number';
  const otherRows = storedRows.filter(row => !people.has(row.rosterId));
  const ownerIdByValue = new Map(otherRows.map(row => [row[field], row.rosterId]));
  for (const { location, row } of people.values()) {
    if (row[field] === null) continue;
    const ownerId = ownerIdByValue.get(row[field]);
    if (ownerId) issues.push({ location, column, message: `Already used by id "${ownerId}"` });
    else ownerIdByValue.set(row[field], row.rosterId);
  }
}

export async function planPeople(
  { db, config }: CliContext,
  entries: RosterEntry[],
  issues: ImportIssue[]
): Promise<PeoplePlan> {
  const people = mergePeople(entries, issues);
  for (const person of people.values()) {
    person.personalNumberHash =
      person.personalNumber && hashPersonalNumber(config.APP_SECRET, person.personalNumber);
  }
  const storedRows = await queryRows<UserRow>(
    db,
    `select id, roster_id, display_name, username, personal_number_hash, birth_date, is_protected
     from users
     where roster_id = any(:rosterIds) or username = any(:usernames)
       or personal_number_hash = any(:hashes)`,
    {
      rosterIds: [...people.keys()],
      usernames: compact(Array.from(people.values(), person => person.username)),
      hashes: compact(Array.from(people.values(), person => person.personalNumberHash)),
    }
  );
  const storedByRosterId = new Map(storedRows.map(row => [row.rosterId, row]));

  const peopleByRosterId = new Map<string, PlannedPerson>();
  for (const [rosterId, person] of people) {
    const planned = planPerson(rosterId, person, storedByRosterId.get(rosterId));
    if (!planned.row.displayName) {
      issues.push({ location: person.location, column: 'name', message: 'Required for a new id' });
    }
    peopleByRosterId.set(rosterId, planned);
  }
  reportDuplicates('username', peopleByRosterId, storedRows, issues);
  reportDuplicates('personalNumberHash', peopleByRosterId, storedRows, issues);

  const importedRows = Array.from(peopleByRosterId.values(), person => person.row);
  return { peopleByRosterId, users: diffRows(storedRows, importedRows) };
}
