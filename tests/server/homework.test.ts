import { beforeEach, expect, test } from 'vitest';

import { getBody, listIds } from '../support/actors';
import { buildHomework, insertHomework } from '../support/factories/homework';
import { insertPhoto } from '../support/factories/media';
import { deliverPushes, registerDevice } from '../support/factories/notifications';
import { createFixture } from '../support/server/fixture';
import { server } from '../support/server/testServer';

let fixture, schoolTeacher, student;

beforeEach(async () => {
  fixture = await createFixture();
  ({ schoolTeacher, student } = fixture);
});

async function insertHomeworkDueIn(...dayCounts) {
  const items = await Promise.all(
    dayCounts.map(daysUntilDue => insertHomework(fixture, { daysUntilDue }))
  );
  return items.map(item => item.id);
}

test('lists current homework with the earliest first', async () => {
  const [later, , today] = await insertHomeworkDueIn(9, -8, 0);

  expect(await listIds(student.get('/homework', { view: 'current' }))).toEqual([today, later]);
});

test('lists past homework with the latest first', async () => {
  const [older, newer] = await insertHomeworkDueIn(-15, -8, 0);

  expect(await listIds(student.get('/homework', { view: 'past' }))).toEqual([newer, older]);
});

test('puts homework due within 7 days on Home', async () => {
  const [, today, lastDay] = await insertHomeworkDueIn(-1, 0, 7, 8);

  expect((await getBody(student.get('/feed'))).homework).toMatchObject([
    { id: today },
    { id: lastDay },
  ]);
});

test('shows a student who joins only the homework that is not yet due', async () => {
  await fixture.changeRoster({ student: { group: 'otherClass' } });
  const [, open] = await insertHomeworkDueIn(-1, 1);
  await fixture.changeRoster({});

  expect(await listIds(student.get('/homework'))).toEqual([open]);
});

test('keeps the attachments when the due date changes', async () => {
  const photo = await insertPhoto(schoolTeacher);
  const { id } = await insertHomework(fixture, { mediaIds: [photo.id] });

  await schoolTeacher.patch(`/homework/${id}`, { version: 1, dueDate: '2040-01-02' });

  expect(await getBody(student.get(`/homework/${id}`))).toMatchObject({
    dueDate: '2040-01-02',
    mediaIds: [photo.id],
  });
});

test.each([{ title: ' ' }, { dueDate: '2027-02-30' }, { dueDate: '0000-01-01' }])(
  'refuses %o',
  async fields => {
    const response = await schoolTeacher.post('/homework', buildHomework(fixture, fields));

    expect(response.status).toBe(400);
  }
);

test('hides deleted homework until it is restored', async () => {
  const { id } = await insertHomework(fixture);

  await schoolTeacher.delete(`/homework/${id}`);
  expect(await listIds(student.get('/homework'))).toEqual([]);

  await schoolTeacher.post(`/homework/${id}/restore`);
  expect(await listIds(student.get('/homework'))).toEqual([id]);
});

test('notifies a student once about a repeated request', async () => {
  await registerDevice(student);
  const { id } = await insertHomework(fixture);
  await insertHomework(fixture, { id });

  expect(await deliverPushes(server, student)).toMatchObject([{ data: { kind: 'homework', id } }]);
});
