import { describe, expect, test } from 'vitest';

import { insertChildRecords, insertStudentRecords, listReadableCollections } from './familyRecords';
import { getBody } from '../../support/actors';
import { insertPhotoPost } from '../../support/factories/blog';
import { getUnreadCount, insertBroadcast, listThreads } from '../../support/factories/messages';
import { deliverPushes, registerDevice } from '../../support/factories/notifications';
import { createFixture } from '../../support/server/fixture';
import { blockGuardian } from '../../support/server/privacy';
import { server } from '../../support/server/testServer';

// A sibling keeps the guardian in the school, so each feature's own filter has to refuse them.
const SIBLINGS = {
  guardian: { guardianOf: ['child', 'otherChild'] },
  studentGuardian: { guardianOf: ['student', 'classmate'] },
};

describe('a guardian who is blocked from one of two siblings', () => {
  test('loses every record about that child', async () => {
    const fixture = await createFixture(SIBLINGS);
    const records = await insertChildRecords(fixture);
    expect(await listReadableCollections(fixture.guardian, records)).toEqual(Object.keys(records));

    await blockGuardian(fixture.guardian, fixture.child);

    expect(await listReadableCollections(fixture.guardian, records)).toEqual([]);
  });

  test('gets no push that was queued before the block', async () => {
    const fixture = await createFixture(SIBLINGS);
    await registerDevice(fixture.guardian);
    await insertChildRecords(fixture);

    await blockGuardian(fixture.guardian, fixture.child);

    expect(await deliverPushes(server, fixture.guardian)).toEqual([]);
  });

  test('has no unread count for that child', async () => {
    const fixture = await createFixture(SIBLINGS);
    await insertChildRecords(fixture);

    await blockGuardian(fixture.guardian, fixture.child);

    expect(await getUnreadCount(fixture.guardian)).toBe(0);
  });

  test("loses that child's photos in the group's posts", async () => {
    const fixture = await createFixture(SIBLINGS);
    const { post } = await insertPhotoPost(fixture, [fixture.child]);

    await blockGuardian(fixture.guardian, fixture.child);

    expect((await getBody(fixture.guardian.get(`/blog-posts/${post.id}`))).media).toEqual([]);
  });

  test('cannot start child mode for that child', async () => {
    const { guardian, child } = await createFixture(SIBLINGS);

    await blockGuardian(guardian, child);

    expect(
      (await guardian.withHeaders({ 'X-Child-Id': child.id }).get('/log-entries')).status
    ).toBe(404);
  });

  test("cannot download that child's log", async () => {
    const { guardian, child } = await createFixture(SIBLINGS);

    await blockGuardian(guardian, child);

    expect((await guardian.get(`/children/${child.id}/log-archive`)).status).toBe(404);
  });

  test.each(['child', 'otherChild'])(
    'finds no id of that child (%s) in a broadcast about both',
    async key => {
      const fixture = await createFixture(SIBLINGS);
      await insertBroadcast(fixture);

      await blockGuardian(fixture.guardian, fixture[key]);

      expect(JSON.stringify(await listThreads(fixture.guardian))).not.toContain(fixture[key].id);
    }
  );
});

test("a student's 18th birthday ends the guardian's access to every record", async () => {
  const fixture = await createFixture(SIBLINGS);
  const records = await insertStudentRecords(fixture);
  expect(await listReadableCollections(fixture.studentGuardian, records)).toEqual(
    Object.keys(records)
  );

  await fixture.changeRoster({ student: { birthDate: '2005-01-01' } });

  expect(await listReadableCollections(fixture.studentGuardian, records)).toEqual([]);
});
