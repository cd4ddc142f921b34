import { randomUUID } from 'node:crypto';

import { getBody } from '../actors';
import { buildPeriod } from '../dates';

export const PICKUP = { kind: 'pickup', pickupName: 'Mormor Inga', pickupTime: '15:00' };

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
