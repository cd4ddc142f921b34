import { randomUUID } from 'node:crypto';

import { createRichText } from '@kvist/contract/richText';

import { getBody } from '../actors';
import { connectDrive } from '../authorization';
import { buildPeriod } from '../dates';
import { createFixture } from './fixture';
import { server } from './testServer';
import { insertAssessment, insertMatrix } from '../factories/assessments';
import { insertAssignment, insertSubmittedSubmission } from '../factories/assignments';
import { insertNotice, PICKUP } from '../factories/attendance';
import { insertComment, insertPhotoPost } from '../factories/blog';
import {
  insertTalk,
  insertTimeSlots,
  putAnswer,
  putBooking,
  updateTalk,
} from '../factories/developmentTalks';
import { insertHomework } from '../factories/homework';
import {
  insertGoal,
  insertLogComment,
  insertLogEntry,
  insertUnapprovedEntry,
  updateLogEntry,
} from '../factories/learningLog';
import { answerPhotoPermission, insertPhoto, insertUnassignedPhoto } from '../factories/media';
import { insertBroadcast, insertMessage, insertThread } from '../factories/messages';
import { registerDevice } from '../factories/notifications';
import { insertActivity, insertPlan, insertReflection } from '../factories/plans';
import { insertWeeklyLetter } from '../factories/weeklyLetters';

async function insertGroupMaterial(fixture) {
  const { guardian, coGuardian, child, otherChild } = fixture;
  await answerPhotoPermission(guardian, child, 'group');
  await answerPhotoPermission(coGuardian, child, 'group');
  const childIds = [child.id, otherChild.id];
  const { post, photo } = await insertPhotoPost(fixture, [child], { childIds, copyToLogs: true });
  await insertPhotoPost(fixture);
  await answerPhotoPermission(guardian, child, 'ownLog');
  await insertComment(guardian, post);
  await getBody(guardian.post(`/blog-posts/${post.id}/read`));
  await insertWeeklyLetter(fixture, { mediaIds: [photo.id] });
  const plan = await insertPlan(fixture, { mediaIds: [photo.id] });
  await insertActivity(fixture, plan, { responsibleUserId: fixture.teacher.id });
  await insertReflection(fixture, plan);
  await insertUnassignedPhoto(fixture);
  await insertBroadcast(fixture);
  await insertHomework(fixture);
}

async function insertChildRecords(fixture, text) {
  const { teacher, guardian, child, childMode } = fixture;
  const photos = await Promise.all([teacher, guardian, childMode].map(insertPhoto));
  const entry = await insertLogEntry(teacher, child, {
    body: createRichText(text),
    mediaIds: [photos[0].id],
    goalIds: [(await insertGoal(teacher)).id],
  });
  await updateLogEntry(teacher, entry, { childQuote: text });
  const deletedEntry = await insertLogEntry(guardian, child, { title: text });
  await getBody(guardian.delete(`/log-entries/${deletedEntry.id}`));
  const ownEntry = await insertUnapprovedEntry(fixture);
  const thread = await insertThread(fixture, { subject: text });
  const talk = await insertTalk(teacher, child);
  await updateTalk(teacher, talk, { logEntryIds: [entry.id] });
  await getBody(putAnswer(guardian, talk, text));
  await getBody(putBooking(guardian, talk, (await insertTimeSlots(fixture))[0]));
  return [
    ...photos,
    ...ownEntry.media,
    ...[entry, deletedEntry, ownEntry, thread, talk],
    await insertLogComment(guardian, entry, { body: text }),
    await insertMessage(guardian, thread, { body: text, attachmentIds: [photos[1].id] }),
    await insertNotice(fixture),
    await insertNotice(fixture, { ...PICKUP, pickupName: text }),
  ];
}

async function insertStudentRecords(fixture, text) {
  const { schoolTeacher, student, groupIds } = fixture;
  const photo = await insertPhoto(student);
  const assignment = await insertAssignment(fixture);
  const submission = await insertSubmittedSubmission(student, assignment, {
    text,
    attachmentIds: [photo.id],
  });
  await getBody(schoolTeacher.post(`/submissions/${submission.id}/return`, { comment: text }));
  await getBody(student.post(`/submissions/${submission.id}/read`));
  await getBody(
    schoolTeacher.patch(`/assignments/${assignment.id}/students/${student.id}`, { isExcused: true })
  );
  return [
    photo,
    submission,
    await insertComment(schoolTeacher, submission, { parentType: 'submission', body: text }),
    await insertAssessment(fixture, await insertMatrix(fixture), { comment: text }),
    await insertLogEntry(student, student, { title: text, status: 'draft' }),
    await insertThread(
      fixture,
      { childId: student.id, groupId: groupIds.class, body: text },
      student
    ),
  ];
}

async function setUpStudentAccount({ schoolTeacher, student }) {
  await registerDevice(student);
  await connectDrive(student, 'google');
  await getBody(schoolTeacher.post(`/users/${student.id}/activation-code`));
  await getBody(
    student.put('/notification-settings', { disabledCategories: ['blog'], quietHours: null })
  );
}

/**
 * Uses every feature and leaves jobs queued. `markers.child` and `markers.student` list the strings
 * that belong to that person alone: their id, the ids of their records and files, and a text.
 */
export async function createFullScenario() {
  const fixture = await createFixture({
    child: { endDate: buildPeriod(30).endDate },
    sibling: { name: 'Vide Berg', role: 'child', group: 'group' },
    guardian: { guardianOf: ['child', 'sibling'] },
  });
  await server.runJobs('sendLeavingReminders');
  await setUpStudentAccount(fixture);
  await insertGroupMaterial(fixture);

  async function insertMarkedRecords(person, insertRecords) {
    const text = randomUUID();
    const records = await insertRecords(fixture, text);
    return [person.id, text, ...records.map(record => record.id)];
  }
  const markers = {
    child: await insertMarkedRecords(fixture.child, insertChildRecords),
    student: await insertMarkedRecords(fixture.student, insertStudentRecords),
  };
  return { ...fixture, markers };
}
