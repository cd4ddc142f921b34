import { expect, test } from 'vitest';

import { CHILD_GUARDIANS, GROUP_GUARDIANS, GROUP_STAFF } from './accessMatrix/actorGroups';
import { insertBlogPost, insertComment } from '../support/factories/blog';
import {
  insertLogBatch,
  insertLogComment,
  insertLogEntry,
  insertUnapprovedEntry,
  updateLogEntry,
} from '../support/factories/learningLog';
import { deliverPushes, getPushToken, registerDevice } from '../support/factories/notifications';
import { createFixture } from '../support/server/fixture';
import { FIXTURE_PEOPLE } from '../support/server/fixtureRoster';
import { server } from '../support/server/testServer';

const ACTOR_KEYS = Object.keys(FIXTURE_PEOPLE).filter(key => FIXTURE_PEOPLE[key].role !== 'child');
const COLLECTION_PATHS = { blog: '/blog-posts', log: '/log-entries' };
const PROTECTED_GUARDIAN = { guardian: { isProtected: true } };

const insertStaffEntry = ({ teacher, child }) => insertLogEntry(teacher, child);

/** `prepare` runs before the devices are registered, so only `act` can cause a push. */
const CASES = [
  {
    name: 'a department post',
    act: fixture => insertBlogPost(fixture, { audience: 'department' }),
    expectedKeys: [...GROUP_GUARDIANS, 'departmentGuardian'],
  },
  {
    name: 'a post that is copied to a log',
    act: fixture => insertBlogPost(fixture, { copyToLogs: true, childIds: [fixture.child.id] }),
    expectedKeys: GROUP_GUARDIANS,
  },
  {
    name: 'a draft post',
    act: fixture => insertBlogPost(fixture, { status: 'draft' }),
    expectedKeys: [],
  },
  { name: 'a log entry', act: insertStaffEntry, expectedKeys: CHILD_GUARDIANS },
  { name: 'a batch', act: fixture => insertLogBatch(fixture), expectedKeys: GROUP_GUARDIANS },
  {
    name: "a protected student's comment",
    roster: { student: { isProtected: true } },
    prepare: ({ student }) => insertLogEntry(student, student),
    act: ({ student }, entry) => insertLogComment(student, entry),
    expectedKeys: ['schoolTeacher', 'studentGuardian'],
  },
  {
    name: "a student's entry",
    act: ({ student }) => insertLogEntry(student, student),
    expectedKeys: ['schoolTeacher', 'studentGuardian'],
  },
  {
    name: "a protected guardian's entry",
    roster: PROTECTED_GUARDIAN,
    act: ({ guardian, child }) => insertLogEntry(guardian, child),
    expectedKeys: GROUP_STAFF,
  },
  {
    name: 'an edit',
    prepare: insertStaffEntry,
    act: ({ teacher }, entry) => updateLogEntry(teacher, entry, { title: 'Ny' }),
    expectedKeys: [],
  },
  { name: 'an unapproved photo', act: insertUnapprovedEntry, expectedKeys: [] },
  {
    name: 'an approval',
    prepare: insertUnapprovedEntry,
    act: ({ teacher }, entry) => updateLogEntry(teacher, entry, { isApproved: true }),
    expectedKeys: CHILD_GUARDIANS,
  },
  {
    name: 'a log comment',
    prepare: insertStaffEntry,
    act: ({ guardian }, entry) => insertLogComment(guardian, entry),
    expectedKeys: [...GROUP_STAFF, 'coGuardian'],
  },
  {
    name: "a protected guardian's log comment",
    roster: PROTECTED_GUARDIAN,
    prepare: insertStaffEntry,
    act: ({ guardian }, entry) => insertLogComment(guardian, entry),
    expectedKeys: GROUP_STAFF,
  },
  {
    name: 'a blog comment',
    prepare: insertCommentedPost,
    act: ({ guardian }, post) => insertComment(guardian, post),
    expectedKeys: [...GROUP_STAFF, 'otherGuardian'],
  },
  {
    name: "a blog comment from a protected child's family",
    roster: { child: { isProtected: true } },
    prepare: insertCommentedPost,
    act: ({ guardian }, post) => insertComment(guardian, post),
    expectedKeys: GROUP_STAFF,
  },
];

async function insertCommentedPost(fixture) {
  const post = await insertBlogPost(fixture);
  await insertComment(fixture.otherGuardian, post);
  return post;
}

test.each(CASES)(
  '$name notifies $expectedKeys, who can all open it',
  async ({ roster, prepare, act, expectedKeys }) => {
    const fixture = await createFixture(roster);
    const record = await prepare?.(fixture);
    await server.runJobs();
    await Promise.all(ACTOR_KEYS.map(key => registerDevice(fixture[key])));

    await act(fixture, record);
    await server.runJobs();

    const readStatuses = [];
    for (const key of ACTOR_KEYS) {
      for (const { data } of server.pushSender.listPushes(getPushToken(fixture[key]))) {
        const { status } = await fixture[key].get(`${COLLECTION_PATHS[data.kind]}/${data.id}`);
        readStatuses.push([key, status]);
      }
    }
    expect(readStatuses).toEqual(expectedKeys.map(key => [key, 200]));
  }
);

test('sends nothing for an entry that is deleted before delivery', async () => {
  const fixture = await createFixture();
  await registerDevice(fixture.guardian);
  const { id } = await insertStaffEntry(fixture);

  await fixture.teacher.delete(`/log-entries/${id}`);

  expect(await deliverPushes(server, fixture.guardian)).toEqual([]);
});

test('sends one push for a batch to a guardian of siblings', async () => {
  const fixture = await createFixture({ guardian: { guardianOf: ['child', 'otherChild'] } });
  await registerDevice(fixture.guardian);

  await insertLogBatch(fixture);

  expect(await deliverPushes(server, fixture.guardian)).toHaveLength(1);
});
