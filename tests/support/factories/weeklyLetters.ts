import { randomUUID } from 'node:crypto';

import { createRichText } from '@kvist/contract/richText';
import { getIsoWeek } from '@kvist/contract/weeks';

import { getBody } from '../actors';
import { getDateInDays } from '../dates';

/** Returns the `year` and `week` that are `weekOffset` weeks from the current ones. */
export function getRelativeWeek(weekOffset) {
  return getIsoWeek(getDateInDays(weekOffset * 7));
}

export function buildWeeklyLetter(fixture, fields = {}) {
  return {
    id: randomUUID(),
    groupId: fixture.groupIds.group,
    ...getRelativeWeek(0),
    body: createRichText('Veckan som gick.'),
    ...fields,
  };
}

export function insertWeeklyLetter(fixture, fields = {}, author = fixture.teacher) {
  return getBody(author.post('/weekly-letters', buildWeeklyLetter(fixture, fields)));
}
