import {
  buildAssignment,
  buildSubmission,
  insertAssignment,
  insertDraftSubmission,
  insertSubmittedSubmission,
} from '../../support/factories/assignments';
import { buildComment } from '../../support/factories/blog';
import { insertPhoto } from '../../support/factories/media';

const TEACHER = ['schoolTeacher'];
const STUDENTS = ['student', 'classmate'];
const FAMILY = ['student', 'studentGuardian'];
const SUBMISSION_READERS = [...TEACHER, ...FAMILY];
const CLASS_READERS = [...SUBMISSION_READERS, 'classmate', 'classmateGuardian'];
const DRAFT = { status: 'draft' };

/** Sends `route` with its placeholders replaced by `params`. */
function sendRoute(actor, route, params, body) {
  const [method, path] = route.split(' ');
  return actor[method.toLowerCase()](
    path.replace(/{(\w+)}/g, (_, name) => params[name]),
    body
  );
}

function createAssignmentCase(route, allowed, { body, fields } = {}) {
  async function prepare(fixture) {
    const { id } = await insertAssignment(fixture, fields);
    return {
      secret: route.includes('{id}') ? undefined : id,
      send: actor => sendRoute(actor, route, { id, studentId: fixture.student.id }, body),
    };
  }
  return { route, allowed, prepare };
}

function createSubmissionCase(route, allowed, insertSubmission, sendRequest) {
  async function prepare(fixture) {
    const attachmentIds = [(await insertPhoto(fixture.student)).id];
    const submission = await insertSubmission(fixture.student, await insertAssignment(fixture), {
      attachmentIds,
    });
    return {
      secret: route === 'GET /submissions' ? submission.id : undefined,
      send: actor => sendRequest(actor, submission),
    };
  }
  return { route, allowed, prepare };
}

function createDraftCase(route, allowed, body?) {
  return createSubmissionCase(route, allowed, insertDraftSubmission, (actor, submission) =>
    sendRoute(actor, route, submission, body)
  );
}

function createSubmittedCase(route, allowed, body?) {
  return createSubmissionCase(route, allowed, insertSubmittedSubmission, (actor, submission) =>
    sendRoute(actor, route, submission, body)
  );
}

const getAttachment = (actor, { attachmentIds }) => actor.get(`/media/${attachmentIds[0]}`);

export const CASES = [
  createAssignmentCase('GET /feed', CLASS_READERS),
  createAssignmentCase('GET /assignments', CLASS_READERS),
  createAssignmentCase('GET /assignments', TEACHER, { fields: DRAFT }),
  createAssignmentCase('GET /assignments/{id}', CLASS_READERS),
  createAssignmentCase('GET /assignments/{id}', TEACHER, { fields: DRAFT }),
  createAssignmentCase('PATCH /assignments/{id}', TEACHER, { body: { version: 1, title: 'Ny' } }),
  createAssignmentCase('DELETE /assignments/{id}', TEACHER),
  createAssignmentCase('POST /assignments/{id}/restore', TEACHER),
  createAssignmentCase('POST /assignments/{id}/remind', TEACHER),
  createAssignmentCase('GET /assignments/{id}/students', TEACHER),
  createAssignmentCase('PATCH /assignments/{id}/students/{studentId}', TEACHER, {
    body: { isExcused: true },
  }),
  createAssignmentCase('POST /assignments/{id}/students/{studentId}/paper-submission', TEACHER),
  createAssignmentCase('PATCH /assignments/{id}/working-copy', STUDENTS, { body: { version: 0 } }),
  createAssignmentCase('PATCH /assignments/{id}/working-copy', [], {
    body: { version: 0 },
    fields: DRAFT,
  }),
  {
    route: 'POST /assignments',
    allowed: TEACHER,
    prepare: fixture => ({ send: actor => actor.post('/assignments', buildAssignment(fixture)) }),
  },
  {
    route: 'POST /submissions',
    allowed: STUDENTS,
    async prepare(fixture) {
      const assignment = await insertAssignment(fixture);
      return { send: actor => actor.post('/submissions', buildSubmission(assignment)) };
    },
  },
  createDraftCase('PATCH /submissions/{id}', ['student'], { version: 1, text: 'Ny' }),
  createDraftCase('POST /submissions/{id}/submit', ['student']),
  createSubmittedCase('GET /submissions', SUBMISSION_READERS),
  createSubmittedCase('GET /submissions/{id}', SUBMISSION_READERS),
  createSubmittedCase('POST /submissions/{id}/return', TEACHER, { comment: 'Utveckla.' }),
  createSubmittedCase('POST /submissions/{id}/approve', TEACHER),
  createSubmittedCase('POST /submissions/{id}/read', FAMILY),
  createSubmissionCase(
    'GET /assignments/{id}/working-copy',
    ['student'],
    insertDraftSubmission,
    (actor, { assignmentId }) => actor.get(`/assignments/${assignmentId}/working-copy`)
  ),
  createSubmissionCase('GET /media/{id}', ['student'], insertDraftSubmission, getAttachment),
  createSubmissionCase(
    'GET /media/{id}',
    SUBMISSION_READERS,
    insertSubmittedSubmission,
    getAttachment
  ),
  createSubmissionCase(
    'POST /comments',
    SUBMISSION_READERS,
    insertSubmittedSubmission,
    (actor, submission) =>
      actor.post('/comments', buildComment(submission, { parentType: 'submission' }))
  ),
];
