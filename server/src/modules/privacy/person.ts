import type { Locale } from '@kvist/contract/auth';
import type { PhotoPermissionLevel } from '@kvist/contract/photoPermission';

import type { DatabaseContext } from '../../context';
import { queryRows } from '../../db/query';
import { recordAuditEvent } from '../audit/events';

export interface Person {
  id: string;
  displayName: string;
  locale: Locale;
  photoPermission: PhotoPermissionLevel;
}

export async function getPerson({ db }: DatabaseContext, rosterId: string): Promise<Person> {
  const person = await db('users')
    .where({ rosterId })
    .first('id', 'displayName', 'locale', 'photoPermission');
  if (!person) throw new Error(`id (${rosterId}) is not a known roster id; see export-roster.`);
  return person;
}

/** Records the event in every school that the person is or has been in. */
export async function recordPersonEvent(
  { db, clock }: DatabaseContext,
  action: string,
  personId: string
): Promise<void> {
  const schools = await queryRows<{ schoolId: string }>(
    db,
    'select distinct school_id from school_people where user_id = :personId',
    { personId }
  );
  if (schools.length === 0) await recordAuditEvent({ db, clock }, action, personId);
  for (const principal of schools) {
    await recordAuditEvent({ db, clock, principal }, action, personId);
  }
}
