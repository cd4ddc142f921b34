import { randomUUID } from 'node:crypto';

import {
  buildAssessment,
  buildMatrix,
  insertAssessment,
  insertMatrix,
} from '../../support/factories/assessments';

const TEACHER = ['schoolTeacher'];
const ASSESSMENT_READERS = [...TEACHER, 'student', 'studentGuardian'];
const MATRIX_READERS = [...ASSESSMENT_READERS, 'otherClassTeacher'];

/** `secretKey` names the record whose id a list must hold for the actor to count as allowed. */
function createCase(route, allowed, sendRequest, secretKey?) {
  async function prepare(fixture) {
    const matrix = await insertMatrix(fixture);
    const records = { matrix, assessment: await insertAssessment(fixture, matrix) };
    return {
      secret: records[secretKey]?.id,
      send: actor => sendRequest(actor, { ...fixture, ...records }),
    };
  }
  return { route, allowed, prepare };
}

export const CASES = [
  createCase('GET /matrices', MATRIX_READERS, actor => actor.get('/matrices'), 'matrix'),
  createCase('POST /matrices', [...TEACHER, 'otherClassTeacher'], actor =>
    actor.post('/matrices', buildMatrix())
  ),
  createCase('GET /matrices/{id}', MATRIX_READERS, (actor, { matrix }) =>
    actor.get(`/matrices/${matrix.id}`)
  ),
  createCase('PATCH /matrices/{id}', TEACHER, (actor, { matrix }) =>
    actor.patch(`/matrices/${matrix.id}`, { version: 1, title: 'Ny' })
  ),
  createCase('DELETE /matrices/{id}', TEACHER, (actor, { matrix }) =>
    actor.delete(`/matrices/${matrix.id}`)
  ),
  createCase('GET /matrices/{id}/class-overview', TEACHER, (actor, { matrix, groupIds }) =>
    actor.get(`/matrices/${matrix.id}/class-overview`, { groupId: groupIds.class })
  ),
  createCase(
    'GET /feed',
    ['student', 'studentGuardian'],
    actor => actor.get('/feed'),
    'assessment'
  ),
  createCase(
    'GET /assessments',
    ASSESSMENT_READERS,
    (actor, { student }) => actor.get('/assessments', { studentId: student.id }),
    'assessment'
  ),
  createCase('POST /assessments', TEACHER, (actor, fixture) =>
    actor.post('/assessments', buildAssessment(fixture, fixture.matrix))
  ),
  createCase('POST /assessments/batch', TEACHER, (actor, { matrix, student }) =>
    actor.post('/assessments/batch', {
      id: randomUUID(),
      matrixId: matrix.id,
      criterionId: matrix.criteria[0].id,
      levelIndexes: { [student.id]: 1 },
    })
  ),
  createCase('GET /assessments/{id}', ASSESSMENT_READERS, (actor, { assessment }) =>
    actor.get(`/assessments/${assessment.id}`)
  ),
  createCase('PATCH /assessments/{id}', TEACHER, (actor, { assessment }) =>
    actor.patch(`/assessments/${assessment.id}`, { version: 1, comment: 'Ny' })
  ),
  createCase('DELETE /assessments/{id}', TEACHER, (actor, { assessment }) =>
    actor.delete(`/assessments/${assessment.id}`)
  ),
  createCase('GET /progress', ASSESSMENT_READERS, (actor, { student }) =>
    actor.get('/progress', { studentId: student.id })
  ),
];
