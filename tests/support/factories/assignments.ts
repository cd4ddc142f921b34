import { randomUUID } from 'node:crypto';

import { createRichText } from '@kvist/contract/richText';
import { toSchoolInstant } from '@kvist/contract/time';

import { getBody } from '../actors';
import { getDateInDays } from '../dates';

/** Returns 16:00 in Stockholm, `dayCount` days from today. */
export function getInstantInDays(dayCount) {
  return toSchoolInstant(getDateInDays(dayCount), '16:00').toISOString();
}

/** By default the assignment is published and due tomorrow. */
export function buildAssignment(fixture, fields = {}) {
  return {
    id: randomUUID(),
    groupId: fixture.groupIds.class,
    title: 'Vattnets kretslopp',
    instructions: createRichText('Rita och förklara.'),
    dueAt: getInstantInDays(1),
    allowLate: false,
    status: 'published',
    ...fields,
  };
}

export function insertAssignment(fixture, fields = {}) {
  return getBody(fixture.schoolTeacher.post('/assignments', buildAssignment(fixture, fields)));
}

export function buildSubmission(assignment, fields = {}) {
  return { id: randomUUID(), assignmentId: assignment.id, text: 'Solen värmer havet.', ...fields };
}

export function insertDraftSubmission(student, assignment, fields = {}) {
  return getBody(student.post('/submissions', buildSubmission(assignment, fields)));
}

export async function insertSubmittedSubmission(student, assignment, fields = {}) {
  const { id } = await insertDraftSubmission(student, assignment, fields);
  return getBody(student.post(`/submissions/${id}/submit`));
}
