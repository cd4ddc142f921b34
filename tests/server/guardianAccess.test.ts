import { updateGuardianBlock } from '@kvist/server/modules/roster/guardianBlocks';
import { describe, expect, test } from 'vitest';

import { getBody, listIds } from '../support/actors';
import { insertBlogPost } from '../support/factories/blog';
import { answerPhotoPermission } from '../support/factories/media';
import { runCli } from '../support/server/cli';
import { createFixture } from '../support/server/fixture';
import { server } from '../support/server/testServer';

function blockGuardian(guardian, child) {
  return updateGuardianBlock(server, {
    guardianRosterId: guardian.rosterId,
    childRosterId: child.rosterId,
    isBlocked: true,
  });
}

describe('block-guardian', () => {
  test('ends access on the next request', async () => {
    const fixture = await createFixture();
    const post = await insertBlogPost(fixture);

    await runCli('block-guardian', fixture.guardian.rosterId, fixture.child.rosterId);

    expect((await fixture.guardian.get(`/blog-posts/${post.id}`)).status).toBe(403);
  });

  test("keeps the guardian's other children", async () => {
    const { guardian, child, student } = await createFixture({
      guardian: { guardianOf: ['child', 'student'] },
    });

    await blockGuardian(guardian, child);

    expect(await listIds(guardian.get('/children'))).toEqual([student.id]);
  });

  test('survives imports that drop the link and list it again', async () => {
    const { guardian, child, changeRoster } = await createFixture();
    await blockGuardian(guardian, child);

    await changeRoster({ guardian: null });
    await changeRoster({});

    expect(await listIds(guardian.get('/children'))).toEqual([]);
  });

  test("stops counting the guardian's photo permission", async () => {
    const { otherGuardian, otherChild } = await createFixture();
    await answerPhotoPermission(otherGuardian, otherChild, 'group');

    await blockGuardian(otherGuardian, otherChild);

    expect(await server.db('users').where({ id: otherChild.id })).toMatchObject([
      { photoPermission: 'ownLog' },
    ]);
  });

  test("is not shown to the administrator of a sibling's school", async () => {
    const { admin, guardian, student } = await createFixture({
      guardian: { guardianOf: ['child', 'student'] },
    });

    await blockGuardian(guardian, student);

    expect(await listIds(admin.get('/audit-events', { userId: guardian.id }))).toEqual([]);
  });

  test("is shown to the administrator of the child's school", async () => {
    const { admin, guardian, child } = await createFixture();

    await blockGuardian(guardian, child);

    const { children } = await getBody(admin.get(`/roster/people/${guardian.id}`));
    expect(children).toMatchObject([{ id: child.id, status: 'blocked' }]);
  });

  test('fails for people who are not linked', async () => {
    const { guardian, otherChild } = await createFixture();

    const result = await runCli('block-guardian', guardian.rosterId, otherChild.rosterId);

    expect(result).toMatchObject({ exitCode: 1, stderr: expect.stringContaining('is not linked') });
  });
});

test('unblock-guardian restores access', async () => {
  const { guardian, child } = await createFixture();
  await blockGuardian(guardian, child);

  await runCli('unblock-guardian', guardian.rosterId, child.rosterId);

  expect(await listIds(guardian.get('/children'))).toEqual([child.id]);
});

test.each([
  ['a minute before', '2026-06-14T21:59:00Z', 200],
  ['at', '2026-06-14T22:00:00Z', 403],
])(
  "%s midnight in Stockholm on the student's 18th birthday (%s), a guardian gets %i",
  async (_, instant, expectedStatus) => {
    const { studentGuardian } = await createFixture({
      student: { birthDate: '2008-06-15', startDate: '2025-08-15' },
      studentGuardian: { startDate: '2025-08-15' },
    });

    server.clock.setTime(instant);

    expect((await studentGuardian.get('/feed')).status).toBe(expectedStatus);
  }
);
