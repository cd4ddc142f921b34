import { randomUUID } from 'node:crypto';

import { getBody } from '../actors';

export function buildCriterion(text, levelCount = 3) {
  const levels = Array.from({ length: levelCount }, (_, index) => `${text} ${index + 1}`);
  return { id: randomUUID(), text, levels };
}

export function buildMatrix(fields = {}) {
  const criteria = ['Begrepp', 'Samband', 'Dokumentation'].map(text => buildCriterion(text));
  return { id: randomUUID(), subject: 'NO', criteria, ...fields };
}

export function insertMatrix({ schoolTeacher }, fields = {}) {
  return getBody(schoolTeacher.post('/matrices', buildMatrix(fields)));
}

/** Marks the matrix's first criteria with `levelIndexes`. */
export function buildMarks(matrix, levelIndexes) {
  return Object.fromEntries(
    levelIndexes.map((levelIndex, index) => [matrix.criteria[index].id, levelIndex])
  );
}

export function buildAssessment({ student }, matrix, fields = {}) {
  return {
    id: randomUUID(),
    studentId: student.id,
    matrixId: matrix.id,
    marks: buildMarks(matrix, [1]),
    comment: 'Bra resonemang.',
    isFormative: true,
    ...fields,
  };
}

export function insertAssessment(fixture, matrix, fields = {}) {
  return getBody(
    fixture.schoolTeacher.post('/assessments', buildAssessment(fixture, matrix, fields))
  );
}
