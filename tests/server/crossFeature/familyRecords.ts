import { insertAssessment, insertMatrix } from '../../support/factories/assessments';
import { insertAssignment, insertSubmittedSubmission } from '../../support/factories/assignments';
import { insertNotice } from '../../support/factories/attendance';
import { insertTalk } from '../../support/factories/developmentTalks';
import { insertLogComment, insertLogEntry } from '../../support/factories/learningLog';
import { insertPhoto } from '../../support/factories/media';
import { insertMessage, insertThread } from '../../support/factories/messages';

/** Inserts one record of each kind about the fixture's child, and returns their ids by collection. */
export async function insertChildRecords(fixture) {
  const { teacher, child } = fixture;
  const photo = await insertPhoto(teacher);
  const entry = await insertLogEntry(teacher, child, { mediaIds: [photo.id] });
  const thread = await insertThread(fixture);
  return {
    'attendance-notices': (await insertNotice(fixture)).id,
    comments: (await insertLogComment(teacher, entry)).id,
    'development-talks': (await insertTalk(teacher, child)).id,
    'log-entries': entry.id,
    media: photo.id,
    messages: (await insertMessage(teacher, thread)).id,
    threads: thread.id,
  };
}

export async function insertStudentRecords(fixture) {
  const { schoolTeacher, student } = fixture;
  const photo = await insertPhoto(student);
  const submission = await insertSubmittedSubmission(student, await insertAssignment(fixture), {
    attachmentIds: [photo.id],
  });
  return {
    assessments: (await insertAssessment(fixture, await insertMatrix(fixture))).id,
    'development-talks': (await insertTalk(schoolTeacher, student)).id,
    'log-entries': (await insertLogEntry(schoolTeacher, student)).id,
    media: photo.id,
    submissions: submission.id,
  };
}

/** Returns the concatenated response bodies, whatever their status. */
export async function readPaths(actor, paths) {
  const responses = await Promise.all(paths.map(path => actor.get(path)));
  return responses.map(response => response.text).join('\n');
}

/** Lists the collections whose record the actor can open, or finds in a list or on Home. */
export async function listReadableCollections(actor, idByCollection) {
  const collections = [];
  for (const [collection, id] of Object.entries(idByCollection)) {
    const { ok } = await actor.get(`/${collection}/${id}`);
    const lists = await readPaths(actor, [`/${collection}`, '/feed']);
    if (ok || lists.includes(id)) collections.push(collection);
  }
  return collections;
}
