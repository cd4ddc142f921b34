import { randomUUID } from 'node:crypto';

import { toSchoolInstant } from '@kvist/contract/time';

import { getBody } from '../actors';
import { getDateInDays } from '../dates';

/** Returns the instant of `time` (HH:mm in Stockholm) three days from now. */
export function getFutureTime(time = '15:00') {
  return toSchoolInstant(getDateInDays(3), time).toISOString();
}

export function buildTalk(student, fields = {}) {
  const questions = [{ id: randomUUID(), text: 'Hur går det?' }];
  return { id: randomUUID(), studentId: student.id, questions, ...fields };
}

export function insertTalk(teacher, student, fields = {}) {
  return getBody(teacher.post('/development-talks', buildTalk(student, fields)));
}

export function getTalk(actor, talk) {
  return getBody(actor.get(`/development-talks/${talk.id}`));
}

/** Sends a PATCH with the talk's current version, and returns the response. */
export async function patchTalk(teacher, talk, fields) {
  const { version } = await getTalk(teacher, talk);
  return teacher.patch(`/development-talks/${talk.id}`, { version, ...fields });
}

export function updateTalk(teacher, talk, fields) {
  return getBody(patchTalk(teacher, talk, fields));
}

export function holdTalk(teacher, talk, fields = {}) {
  const scheduledAt = new Date().toISOString();
  return updateTalk(teacher, talk, { scheduledAt, status: 'held', ...fields });
}

/** Answers the talk's first question. */
export function putAnswer(actor, talk, text) {
  return actor.put(`/development-talks/${talk.id}/answers/${talk.questions[0].id}`, { text });
}

export function buildTimeSlotBatch(groupId, times = ['15:00']) {
  return { id: randomUUID(), groupId, startTimes: times.map(time => getFutureTime(time)) };
}

export async function insertTimeSlots({ teacher, groupIds }, times?) {
  const batch = buildTimeSlotBatch(groupIds.group, times);
  return (await getBody(teacher.post('/time-slots/batch', batch))).items;
}

export function putBooking(guardian, talk, timeSlot) {
  return guardian.put(`/development-talks/${talk.id}/booking`, { timeSlotId: timeSlot.id });
}
