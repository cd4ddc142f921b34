import { randomUUID } from 'node:crypto';

import { assignmentCreateSchema, type Assignment } from '@kvist/contract/assignments';
import { createRichText } from '@kvist/contract/richText';
import { addDaysToDate, toSchoolDate, toSchoolInstant } from '@kvist/contract/time';
import type { Dependencies } from '@kvist/server/context';
import { createAssignment } from '@kvist/server/modules/assignments/service';
import { approveSubmission, returnSubmission } from '@kvist/server/modules/submissions/review';
import { submitSubmission } from '@kvist/server/modules/submissions/submit';
import { createSubmission } from '@kvist/server/modules/submissions/workingCopy';

import { DEMO_ASSIGNMENTS, type DemoAssignment, type DemoSubmission } from './assignments';
import { createDemoContext, getDemoGroupId, uploadIllustration } from './demoContext';
import { findDemoMatrix, toDemoMarks } from './seedAssessments';

const TEACHER = 'johan.eriksson';

async function seedAssignment(
  dependencies: Dependencies,
  demo: DemoAssignment
): Promise<Assignment> {
  const context = await createDemoContext(dependencies, {
    username: TEACHER,
    daysAgo: demo.daysAgo,
  });
  const dueDate = addDaysToDate(
    toSchoolDate(dependencies.clock.getCurrentTime()),
    demo.daysUntilDue
  );
  const input = assignmentCreateSchema.parse({
    status: 'published',
    allowLate: false,
    ...demo,
    id: randomUUID(),
    groupId: await getDemoGroupId(context, '6B'),
    matrixId: (await findDemoMatrix(context, demo.subject))?.id,
    instructions: createRichText(demo.instructions),
    dueAt: toSchoolInstant(dueDate, '16:00').toISOString(),
  });
  return (await createAssignment(context, input)).record;
}

async function seedSubmission(
  dependencies: Dependencies,
  assignment: Assignment,
  demo: DemoSubmission
): Promise<void> {
  const { username, daysAgo, text, illustration, returnComment, approval } = demo;
  const student = await createDemoContext(dependencies, { username, daysAgo, time: '13:42' });
  const id = randomUUID();
  const attachmentIds = illustration ? [await uploadIllustration(student, illustration)] : [];
  await createSubmission(student, { id, assignmentId: assignment.id, text, attachmentIds });
  if (demo.isDraft) return;
  await submitSubmission(student, id);

  const teacher = await createDemoContext(dependencies, {
    username: TEACHER,
    daysAgo,
    time: '15:30',
  });
  if (returnComment) await returnSubmission(teacher, id, { comment: returnComment });
  if (approval) {
    const matrix = await findDemoMatrix(teacher, assignment.subject);
    const marks = matrix ? toDemoMarks(matrix, approval.levelIndexes) : {};
    await approveSubmission(teacher, id, { marks, comment: approval.comment });
  }
}

export async function seedAssignments(dependencies: Dependencies): Promise<void> {
  for (const demo of DEMO_ASSIGNMENTS) {
    const assignment = await seedAssignment(dependencies, demo);
    for (const submission of demo.submissions)
      await seedSubmission(dependencies, assignment, submission);
  }
}
