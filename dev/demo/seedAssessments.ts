import { randomUUID } from 'node:crypto';

import type { Marks } from '@kvist/contract/assessments';
import type { Matrix } from '@kvist/contract/matrices';
import type { Dependencies } from '@kvist/server/context';
import { createAssessment } from '@kvist/server/modules/assessments/service';
import { createMatrix } from '@kvist/server/modules/matrices/service';

import { createDemoContext, getDemoUserId } from './demoContext';
import { DEMO_MATRICES } from './matrices';

const TEACHER = 'johan.eriksson';

const DEMO_ASSESSMENTS = [
  {
    student: 'hugo',
    subject: 'Svenska',
    daysAgo: 96,
    levelIndexes: [1, 0],
    comment: 'Du hittar det viktigaste i texten. Öva på att dela in i stycken.',
  },
  {
    student: 'hugo',
    subject: 'Matematik',
    daysAgo: 80,
    levelIndexes: [1, 0],
    comment: 'Du tänker rätt. Skriv ned varje steg, så kan andra följa med.',
  },
  {
    student: 'hugo',
    subject: 'NO',
    daysAgo: 58,
    levelIndexes: [0, 1],
    comment: 'Du ställer nyfikna frågor när vi laborerar. Försök använda orden på begreppsväggen.',
  },
  { student: 'alice', subject: 'NO', daysAgo: 58, levelIndexes: [1, 1, 2] },
  { student: 'amir', subject: 'NO', daysAgo: 58, levelIndexes: [1, 0, 1] },
  { student: 'ebba', subject: 'NO', daysAgo: 58, levelIndexes: [1, 2, 1] },
  { student: 'saga', subject: 'NO', daysAgo: 58, levelIndexes: [0, 0, 1] },
  {
    student: 'hugo',
    subject: 'Svenska',
    daysAgo: 6,
    levelIndexes: [2, 1],
    comment: 'I boksamtalet såg du varför Ronja blev arg, fast det inte stod i texten. Fint!',
  },
];

export function findDemoMatrix({ db }: Dependencies, subject: string): Promise<Matrix | undefined> {
  return db('matrices').where({ subject }).first();
}

/** Marks the matrix's first criteria with `levelIndexes`. */
export function toDemoMarks(matrix: Matrix, levelIndexes: number[]): Marks {
  return Object.fromEntries(
    levelIndexes.map((levelIndex, index) => [matrix.criteria[index].id, levelIndex])
  );
}

export async function seedAssessments(dependencies: Dependencies): Promise<void> {
  const matricesBySubject: Record<string, Matrix> = {};
  for (const [index, { subject, title, criteria }] of DEMO_MATRICES.entries()) {
    const context = await createDemoContext(dependencies, {
      username: TEACHER,
      daysAgo: 120 - index,
    });
    const { record } = await createMatrix(context, {
      id: randomUUID(),
      subject,
      title,
      criteria: Object.entries(criteria).map(([text, levels]) => ({
        id: randomUUID(),
        text,
        levels,
      })),
    });
    matricesBySubject[subject] = record;
  }
  for (const { student, subject, daysAgo, levelIndexes, comment = '' } of DEMO_ASSESSMENTS) {
    const context = await createDemoContext(dependencies, {
      username: TEACHER,
      daysAgo,
      time: '14:30',
    });
    const matrix = matricesBySubject[subject];
    await createAssessment(context, {
      id: randomUUID(),
      studentId: await getDemoUserId(context, student),
      matrixId: matrix.id,
      marks: toDemoMarks(matrix, levelIndexes),
      comment,
      isFormative: true,
    });
  }
}
