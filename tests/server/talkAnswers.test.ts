import { beforeEach, expect, test } from 'vitest';

import { getBody } from '../support/actors';
import {
  getTalk,
  holdTalk,
  insertTalk,
  patchTalk,
  putAnswer,
} from '../support/factories/developmentTalks';
import { createFixture } from '../support/server/fixture';

const RESPONDENT_KEYS = ['student', 'studentGuardian', 'secondGuardian'];

let fixture, schoolTeacher, studentGuardian, talk;

beforeEach(async () => {
  fixture = await createFixture({ secondGuardian: { name: 'Mia Dahl', guardianOf: ['student'] } });
  ({ schoolTeacher, studentGuardian } = fixture);
  talk = await insertTalk(schoolTeacher, fixture.student);
});

/** Each respondent answers with their own fixture key. */
async function answerAsEveryone() {
  for (const key of RESPONDENT_KEYS) await getBody(putAnswer(fixture[key], talk, key));
}

async function listAnswerTexts(actor) {
  return (await getTalk(actor, talk)).answers.map(answer => answer.text);
}

test.each([
  ['schoolTeacher', RESPONDENT_KEYS],
  ['student', RESPONDENT_KEYS],
  ['studentGuardian', ['student', 'studentGuardian']],
  ['secondGuardian', ['student', 'secondGuardian']],
])('shows %s the answers of %j', async (readerKey, expectedTexts) => {
  await answerAsEveryone();

  expect(await listAnswerTexts(fixture[readerKey])).toEqual(expectedTexts);
});

test.each([
  ['schoolTeacher', ['student']],
  ['student', ['student']],
  ['studentGuardian', ['student', 'studentGuardian']],
])('exports for %s the answers of %j', async (readerKey, expectedTexts) => {
  await answerAsEveryone();

  const body = await getBody(fixture[readerKey].get(`/development-talks/${talk.id}/export`));

  expect(body.talk.answers.map(answer => answer.text)).toEqual(expectedTexts);
});

test("leaves the other guardian's answers out of the counts", async () => {
  await putAnswer(fixture.secondGuardian, talk, 'Bra');

  expect((await getTalk(studentGuardian, talk)).answerCounts.guardian).toBe(0);
});

test('replaces an earlier answer', async () => {
  await putAnswer(studentGuardian, talk, 'Bra');
  await putAnswer(studentGuardian, talk, 'Mycket bra');

  expect((await getTalk(schoolTeacher, talk)).answers).toMatchObject([
    { by: 'guardian', questionId: talk.questions[0].id, text: 'Mycket bra' },
  ]);
});

test('removes an answer whose text is blank', async () => {
  await putAnswer(studentGuardian, talk, 'Bra');
  await putAnswer(studentGuardian, talk, ' ');

  expect(await listAnswerTexts(schoolTeacher)).toEqual([]);
});

test('refuses a changed answer after held and keeps the earlier one', async () => {
  await putAnswer(studentGuardian, talk, 'Bra');
  await holdTalk(schoolTeacher, talk);

  const response = await putAnswer(studentGuardian, talk, 'Ändrat');

  expect(response).toMatchObject({ status: 409, body: { code: 'answers_locked' } });
  expect(await listAnswerTexts(studentGuardian)).toEqual(['Bra']);
});

test('accepts the retry of a saved answer after held', async () => {
  await putAnswer(studentGuardian, talk, 'Bra');
  await holdTalk(schoolTeacher, talk);

  expect((await putAnswer(studentGuardian, talk, 'Bra')).status).toBe(200);
});

test('refuses an answer to an unknown question', async () => {
  const path = `/development-talks/${talk.id}/answers/unknown`;

  expect((await studentGuardian.put(path, { text: 'Bra' })).status).toBe(404);
});

test('refuses an answer over 5,000 characters', async () => {
  expect((await putAnswer(studentGuardian, talk, 'a'.repeat(5001))).status).toBe(400);
});

test('refuses to remove a question that has an answer', async () => {
  await putAnswer(studentGuardian, talk, 'Bra');

  expect((await patchTalk(schoolTeacher, talk, { questions: [] })).body.code).toBe(
    'question_answered'
  );
});
