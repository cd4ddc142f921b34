import { recordAuditEvent, recordReadEvent } from '@kvist/server/modules/audit/events';
import { beforeEach, describe, expect, test } from 'vitest';

import { getBody, TEST_PASSWORD } from '../support/actors';
import { insertBlogPost } from '../support/factories/blog';
import { answerPhotoPermission } from '../support/factories/media';
import { createFixture } from '../support/server/fixture';
import { server } from '../support/server/testServer';

let fixture;

beforeEach(async () => {
  fixture = await createFixture({
    schoolAdmin: { name: 'Ulf Ros', role: 'admin', school: 'school' },
    coGuardian: { guardianOf: ['child', 'student'] },
  });
});

async function listEvents(query, admin = fixture.admin) {
  return (await getBody(admin.get('/audit-events', query))).items;
}

function signIn(account, password = TEST_PASSWORD) {
  return account.post('/auth/password', { username: account.username, password });
}

describe('sign-ins', () => {
  test("are shown in each of the person's schools", async () => {
    await signIn(fixture.coGuardian);

    const expectedEvents = [{ action: 'session.create', actor: { displayName: 'Anders Berg' } }];
    expect(await listEvents({ category: 'signIn' })).toMatchObject(expectedEvents);
    expect(await listEvents({ category: 'signIn' }, fixture.schoolAdmin)).toMatchObject(
      expectedEvents
    );
  });

  test('are not shown in another school', async () => {
    await signIn(fixture.guardian);

    expect(await listEvents({ category: 'signIn' }, fixture.schoolAdmin)).toEqual([]);
  });

  test('with a wrong password name the account and no actor', async () => {
    await signIn(fixture.guardian, 'wrong password');

    expect(await listEvents({ category: 'refusal' })).toMatchObject([
      { action: 'session.refuse', actor: null, targetPerson: { id: fixture.guardian.id } },
    ]);
  });
});

describe('refusals', () => {
  test("record a request for a record outside the caller's scope", async () => {
    const post = await insertBlogPost(fixture);

    await fixture.otherDepartmentGuardian.get(`/blog-posts/${post.id}`);

    expect(await listEvents({ category: 'refusal' })).toMatchObject([
      { action: 'blog.refuse', actorUserId: fixture.otherDepartmentGuardian.id, targetId: post.id },
    ]);
  });

  test('outlive the rollback of a refused write', async () => {
    const post = await insertBlogPost(fixture);

    await fixture.otherDepartmentTeacher.delete(`/blog-posts/${post.id}`);

    expect(await listEvents({ category: 'refusal' })).toMatchObject([{ targetId: post.id }]);
  });

  test('record a route that the role may not use', async () => {
    await fixture.guardian.get('/users');

    expect(await listEvents({ category: 'refusal' })).toMatchObject([
      { action: 'access.refuse', actorRole: 'parent' },
    ]);
  });

  test("for a foreign X-School-Id go to the caller's own school", async () => {
    await fixture.student.withHeaders({ 'X-School-Id': fixture.schoolIds.preschool }).get('/feed');

    expect(await listEvents({ category: 'refusal' })).toEqual([]);
    expect(await listEvents({ category: 'refusal' }, fixture.schoolAdmin)).toHaveLength(1);
  });

  test('do not name a person from another school', async () => {
    await fixture.admin.get(`/roster/people/${fixture.student.id}`);

    expect(await listEvents({ category: 'refusal' })).toMatchObject([{ targetPerson: null }]);
  });
});

describe('recordReadEvent', () => {
  function recordLogRead(reader, child) {
    const principal = { schoolId: reader.schoolId, role: 'preschoolTeacher' };
    return recordReadEvent(
      { ...server, session: { userId: reader.id }, principal },
      'log.read',
      child.id
    );
  }

  test.each([
    ['teacher', 'child', 9, 1],
    ['teacher', 'child', 11, 2],
    ['teacher', 'otherChild', 0, 2],
    ['colleague', 'child', 0, 2],
  ])(
    'a second read, by %s of %s after %i minutes, leaves %i events',
    async (readerKey, childKey, minuteCount, expectedCount) => {
      await recordLogRead(fixture.teacher, fixture.child);
      server.clock.advanceMinutes(minuteCount);

      await recordLogRead(fixture[readerKey], fixture[childKey]);

      expect(await listEvents({ category: 'read' })).toHaveLength(expectedCount);
    }
  );
});

describe('filters', () => {
  test('match a person as the target', async () => {
    await answerPhotoPermission(fixture.guardian, fixture.child, 'group');

    expect(await listEvents({ userId: fixture.child.id })).toMatchObject([
      { action: 'photoPermission.update' },
    ]);
  });

  test('match whole days in Stockholm', async () => {
    const instants = [
      '2026-06-14T21:59:00Z',
      '2026-06-14T22:00:00Z',
      '2026-06-15T21:59:00Z',
      '2026-06-15T22:00:00Z',
    ].map(text => new Date(text));
    const principal = { schoolId: fixture.schoolIds.preschool };
    for (const instant of instants) {
      const clock = { getCurrentTime: () => instant };
      await recordAuditEvent({ db: server.db, clock, principal }, 'log.read', null);
    }

    const events = await listEvents({ startDate: '2026-06-15', endDate: '2026-06-15' });

    expect(events.map(event => new Date(event.createdAt))).toEqual([instants[2], instants[1]]);
  });
});

test.each([
  ['an update', `update audit_events set action = 'log.read'`],
  ['a delete', 'delete from audit_events'],
  ['a truncation', 'truncate audit_events'],
])('the database refuses %s of the log', async (_, sql) => {
  await expect(server.db.raw(sql)).rejects.toThrow('append-only');
});
