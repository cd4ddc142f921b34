import { randomUUID } from 'node:crypto';

import { createRichText } from '@kvist/contract/richText';

import { getBody } from '../actors';
import { getDateInDays } from '../dates';

export function buildHomework(fixture, { daysUntilDue = 2, ...fields } = {}) {
  return {
    id: randomUUID(),
    groupId: fixture.groupIds.class,
    title: 'Glosor',
    body: createRichText('Öva på veckans ord.'),
    dueDate: getDateInDays(daysUntilDue),
    ...fields,
  };
}

export function insertHomework(fixture, fields = {}, author = fixture.schoolTeacher) {
  return getBody(author.post('/homework', buildHomework(fixture, fields)));
}
