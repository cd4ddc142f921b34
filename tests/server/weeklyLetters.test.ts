import { createRichText, extractPlainText } from '@kvist/contract/richText';
import { addHours } from 'date-fns/addHours';
import { beforeEach, describe, expect, test } from 'vitest';

import { getBody, listIds } from '../support/actors';
import { getInstantInDays } from '../support/factories/assignments';
import { insertBlogPost, insertPhotoPost } from '../support/factories/blog';
import { insertPhoto } from '../support/factories/media';
import { deliverPushes, registerDevice } from '../support/factories/notifications';
import {
  buildWeeklyLetter,
  getRelativeWeek,
  insertWeeklyLetter,
} from '../support/factories/weeklyLetters';
import { createFixture } from '../support/server/fixture';
import { server } from '../support/server/testServer';

let fixture, teacher, guardian;

beforeEach(async () => {
  fixture = await createFixture();
  ({ teacher, guardian } = fixture);
});

const postLetter = fields => teacher.post('/weekly-letters', buildWeeklyLetter(fixture, fields));
const patchLetter = ({ id, version }, fields) =>
  teacher.patch(`/weekly-letters/${id}`, { version, ...fields });
const getLetter = (actor, { id }) => getBody(actor.get(`/weekly-letters/${id}`));

describe('writing', () => {
  test('refuses week 53 of 2027', async () => {
    expect(await postLetter({ year: 2027, week: 53 })).toMatchObject({
      status: 400,
      body: { code: 'invalid_week', fields: { week: expect.stringContaining('52 ISO weeks') } },
    });
  });

  test('accepts week 53 of 2026', async () => {
    const letter = await insertWeeklyLetter(fixture, { year: 2026, week: 53 });

    expect(letter).toMatchObject({ year: 2026, week: 53, weekStartDate: '2026-12-28' });
  });

  test('refuses to move week 53 to a year without one', async () => {
    const letter = await insertWeeklyLetter(fixture, { year: 2026, week: 53 });

    expect((await patchLetter(letter, { year: 2027 })).body.code).toBe('invalid_week');
  });

  test('refuses a letter whose text and reminders are blank', async () => {
    const { body } = await postLetter({ body: createRichText(''), reminders: [' '] });

    expect(body.code).toBe('empty_content');
  });

  test('leaves omitted fields unchanged', async () => {
    const letter = await insertWeeklyLetter(fixture, {
      reminders: ['Matsäck, "stor"'],
      status: 'draft',
    });

    expect((await patchLetter(letter, { title: 'Ny' })).body).toMatchObject({
      title: 'Ny',
      reminders: ['Matsäck, "stor"'],
      status: 'draft',
    });
  });

  test('refuses to turn a published letter into a draft', async () => {
    const letter = await insertWeeklyLetter(fixture);

    expect((await patchLetter(letter, { status: 'draft' })).body.code).toBe('already_published');
  });

  test('notifies once about a letter that is posted twice and edited', async () => {
    await registerDevice(guardian);
    const letter = await insertWeeklyLetter(fixture);
    await insertWeeklyLetter(fixture, { id: letter.id });
    await getBody(patchLetter(letter, { title: 'Ny' }));

    expect(await deliverPushes(server, guardian)).toMatchObject([
      { data: { kind: 'weeklyLetter', id: letter.id } },
    ]);
  });
});

describe('a scheduled letter', () => {
  let letter, photo;

  beforeEach(async () => {
    await registerDevice(guardian);
    photo = await insertPhoto(teacher);
    const publishAt = addHours(new Date(), 1).toISOString();
    letter = await insertWeeklyLetter(fixture, { publishAt, mediaIds: [photo.id] });
  });

  test('is hidden from families, with its photos, before publishAt', async () => {
    expect(await listIds(guardian.get('/weekly-letters'))).toEqual([]);
    expect((await guardian.get(`/media/${photo.id}`)).status).toBe(404);
  });

  test('appears at publishAt without waiting for a job', async () => {
    server.clock.advanceMinutes(61);

    expect(await listIds(guardian.get('/weekly-letters'))).toEqual([letter.id]);
  });

  test('notifies once, at publishAt', async () => {
    const pushCounts = [];
    for (const minuteCount of [0, 61, 1]) {
      server.clock.advanceMinutes(minuteCount);
      await server.runJobs('notifyAboutScheduledLetters');
      pushCounts.push((await deliverPushes(server, guardian)).length);
    }

    expect(pushCounts).toEqual([0, 1, 1]);
  });

  test('is published at once when publishAt is cleared', async () => {
    await getBody(patchLetter(letter, { publishAt: null }));

    expect(await listIds(guardian.get('/weekly-letters'))).toEqual([letter.id]);
  });
});

describe('reading', () => {
  test('shows staff who has read', async () => {
    const letter = await insertWeeklyLetter(fixture);
    await guardian.post(`/weekly-letters/${letter.id}/read`);

    expect(await getLetter(teacher, letter)).toMatchObject({
      readBy: [guardian.id],
      readChildCount: 1,
      audienceChildCount: 2,
    });
  });

  test("keeps one guardian's read status from the other", async () => {
    const letter = await insertWeeklyLetter(fixture);
    await guardian.post(`/weekly-letters/${letter.id}/read`);

    expect(await getLetter(fixture.coGuardian, letter)).toMatchObject({
      isUnread: true,
      readBy: [],
    });
  });

  test("shows a family that joins this week's letter but not last week's", async () => {
    await insertWeeklyLetter(fixture, getRelativeWeek(-1));
    const current = await insertWeeklyLetter(fixture);
    await fixture.changeRoster({ departmentChild: { group: 'group' } });

    expect(await listIds(fixture.departmentGuardian.get('/weekly-letters'))).toEqual([current.id]);
  });

  test('lets a family that joined after publication mark the letter read', async () => {
    const letter = await insertWeeklyLetter(fixture);
    await fixture.changeRoster({ departmentChild: { group: 'group' } });

    await fixture.departmentGuardian.post(`/weekly-letters/${letter.id}/read`);

    expect((await getLetter(fixture.departmentGuardian, letter)).isUnread).toBe(false);
  });

  test('keeps a letter readable after the child has moved', async () => {
    const letter = await insertWeeklyLetter(fixture);
    await fixture.changeRoster({ child: { group: 'departmentGroup' } });
    await insertWeeklyLetter(fixture);

    expect(await listIds(guardian.get('/weekly-letters'))).toEqual([letter.id]);
  });

  test('pages by week, latest first', async () => {
    const older = await insertWeeklyLetter(fixture, getRelativeWeek(-1));
    await insertWeeklyLetter(fixture);

    const { nextCursor } = await getBody(guardian.get('/weekly-letters', { limit: 1 }));

    expect(await listIds(guardian.get('/weekly-letters', { cursor: nextCursor }))).toEqual([
      older.id,
    ]);
  });

  test('exports only the photos that every family may see', async () => {
    const [shared, restricted] = [await insertPhoto(teacher), await insertPhoto(teacher)];
    const { id } = await insertWeeklyLetter(fixture, {
      mediaIds: [shared.id, restricted.id],
      photoTags: { [restricted.id]: [fixture.child.id] },
    });

    expect((await getBody(teacher.get(`/weekly-letters/${id}/export`))).mediaIds).toEqual([
      shared.id,
    ]);
  });
});

describe('templates', () => {
  async function listTemplates() {
    const query = { groupId: fixture.groupIds.group, ...getRelativeWeek(1) };
    return (await getBody(teacher.get('/weekly-letter-templates', query))).items;
  }

  test("offers the previous letter's text and reminders", async () => {
    const { body } = await insertWeeklyLetter(fixture, { reminders: ['Matsäck'] });

    expect(await listTemplates()).toEqual([
      { source: 'previousLetter', body, reminders: ['Matsäck'], media: [] },
    ]);
  });

  test("summarizes only this week's posts", async () => {
    await insertBlogPost(fixture, { title: 'Förra veckan' });
    server.clock.setTime(getInstantInDays(7));
    await insertBlogPost(fixture, { title: 'Is', body: createRichText('Vi frös vatten.\nMer.') });

    const [{ body }] = await listTemplates();

    expect(extractPlainText(body)).toBe('Is\nVi frös vatten.');
  });

  test('leaves restricted photos out of the summary', async () => {
    const { photo } = await insertPhotoPost(fixture);
    await insertPhotoPost(fixture, [fixture.child]);

    expect(await listTemplates()).toMatchObject([{ media: [{ id: photo.id }] }]);
  });
});

test('keeps a published letter readable when an edit carries a future publishAt', async () => {
  const letter = await insertWeeklyLetter(fixture);

  await getBody(patchLetter(letter, { publishAt: getInstantInDays(2) }));

  expect((await getLetter(guardian, letter)).publishedAt).toBe(letter.publishedAt);
});
