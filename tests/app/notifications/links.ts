import { createRichText } from '@kvist/contract/richText';
import { screen } from '@testing-library/react-native';

import { createFixture, runServerCommand } from '../../support/app/appServer';
import { renderSignedInApp } from '../../support/app/renderApp';
import { insertAssessment, insertMatrix } from '../../support/factories/assessments';
import { insertAssignment, insertSubmittedSubmission } from '../../support/factories/assignments';
import { insertNotice } from '../../support/factories/attendance';
import { insertBlogPost } from '../../support/factories/blog';
import { insertTalk } from '../../support/factories/developmentTalks';
import { insertHomework } from '../../support/factories/homework';
import { insertLogEntry } from '../../support/factories/learningLog';
import { deliverAppServerPushes, registerDevice } from '../../support/factories/notifications';
import { insertPlan } from '../../support/factories/plans';
import { insertWeeklyLetter } from '../../support/factories/weeklyLetters';

const text = 'Igelkotten sover';
const body = createRichText(text);

test.each([
  ['blog', 'guardian', fixture => insertBlogPost(fixture, { body })],
  ['log', 'guardian', ({ teacher, child }) => insertLogEntry(teacher, child, { body })],
  ['plan', 'guardian', fixture => insertPlan(fixture, { body, status: 'published' })],
  ['weeklyLetter', 'guardian', fixture => insertWeeklyLetter(fixture, { body })],
  [
    'developmentTalk',
    'guardian',
    ({ teacher, child }) => insertTalk(teacher, child, { questions: [{ id: child.id, text }] }),
  ],
  [
    'attendanceNotice',
    'teacher',
    fixture => insertNotice(fixture, { kind: 'pickup', pickupName: text, pickupTime: '15:00' }),
  ],
  ['homework', 'student', fixture => insertHomework(fixture, { body })],
  ['assignment', 'student', fixture => insertAssignment(fixture, { instructions: body })],
  [
    'assessment',
    'student',
    async fixture => insertAssessment(fixture, await insertMatrix(fixture), { comment: text }),
  ],
  [
    'submission',
    'schoolTeacher',
    async fixture =>
      insertSubmittedSubmission(fixture.student, await insertAssignment(fixture), { text }),
  ],
])('opens the record of a tapped %s push', async (kind, recipientName, insertRecord) => {
  const fixture = await createFixture();
  const recipient = fixture[recipientName];
  await registerDevice(recipient);
  await insertRecord(fixture);
  const pushes = await deliverAppServerPushes(runServerCommand, recipient);
  const device = await renderSignedInApp(recipient);

  device.push.tapPush(pushes.find(push => push.data.kind === kind).data);

  await screen.findByRole('button', { name: 'Back' });
  expect(await screen.findByText(new RegExp(text))).toBeVisible();
});
