import { randomUUID } from 'node:crypto';

import { addDaysToDate, toSchoolDate } from '@kvist/contract/time';

import { getBody } from '../actors';

export const PICKUP = { kind: 'pickup', pickupName: 'Mormor Inga', pickupTime: '15:00' };

/** The offsets are days from today. */
export function buildPeriod(startOffset, endOffset = startOffset) {
  const today = toSchoolDate(new Date());
  return { startDate: addDaysToDate(today, startOffset), endDate: addDaysToDate(today, endOffset) };
}

/** Today's absence of the fixture's child. */
export function buildNotice(fixture, fields = {}) {
  return {
    id: randomUUID(),
    kind: 'absence',
    childId: fixture.child.id,
    ...buildPeriod(0),
    ...fields,
  };
}

export function insertNotice(fixture, fields = {}, actor = fixture.guardian) {
  return getBody(actor.post('/attendance-notices', buildNotice(fixture, fields)));
}
