import { expect, test } from 'vitest';

import { readPaths } from './familyRecords';
import { getBody } from '../../support/actors';
import { downloadLog } from '../../support/archives';
import { insertNotice, PICKUP } from '../../support/factories/attendance';
import { insertBlogPost, insertComment } from '../../support/factories/blog';
import {
  insertTalk,
  insertTimeSlots,
  putAnswer,
  putBooking,
  updateTalk,
} from '../../support/factories/developmentTalks';
import { insertLogComment, insertLogEntry } from '../../support/factories/learningLog';
import { insertThread } from '../../support/factories/messages';
import { deliverPushes, registerDevice } from '../../support/factories/notifications';
import { createFixture } from '../../support/server/fixture';
import { server } from '../../support/server/testServer';

/** The protected guardian uses every feature. `pattern` matches their name, id and texts. */
async function createProtectedGuardianScenario() {
  const fixture = await createFixture({ guardian: { isProtected: true } });
  const { teacher, guardian, coGuardian, child } = fixture;
  const post = await insertBlogPost(fixture);
  const entry = await insertLogEntry(teacher, child);
  const talk = await insertTalk(teacher, child);
  const [timeSlot] = await insertTimeSlots(fixture);
  await server.runJobs();
  await registerDevice(coGuardian);

  const ownEntry = await insertLogEntry(guardian, child, { title: 'Secret' });
  await updateTalk(teacher, talk, { logEntryIds: [entry.id, ownEntry.id] });
  await insertLogComment(teacher, ownEntry, { body: 'Secret' });
  await insertLogComment(guardian, entry, { body: 'Secret' });
  await insertComment(guardian, post, { body: 'Secret' });
  await insertThread(fixture, { body: 'Secret' });
  await insertNotice(fixture);
  await insertNotice(fixture, { ...PICKUP, pickupName: 'Secret' });
  await getBody(putAnswer(guardian, talk, 'Secret'));
  await getBody(putBooking(guardian, talk, timeSlot));

  const paths = [
    ...[
      '/feed',
      '/children',
      '/groups',
      '/blog-posts',
      '/log-entries',
      '/threads',
      '/attendance-notices',
      '/development-talks',
    ],
    ...['', '/export', '/log-entries', '/calendar'].map(
      suffix => `/development-talks/${talk.id}${suffix}`
    ),
    `/comments?parentType=blog&parentId=${post.id}`,
    `/comments?parentType=log&parentId=${entry.id}`,
    `/message-contacts?childId=${child.id}`,
    `/portfolio?ownerUserId=${child.id}`,
    '/search?query=Secret',
  ];
  return { ...fixture, talk, paths, pattern: new RegExp(`Secret|Maria|${guardian.id}`) };
}

test.each(['coGuardian', 'otherGuardian', 'childMode'])(
  'no response to %s reveals a protected guardian',
  async key => {
    const { teacher, paths, pattern, [key]: actor } = await createProtectedGuardianScenario();

    expect(await readPaths(teacher, paths)).toMatch(pattern);
    expect(await readPaths(actor, paths)).not.toMatch(pattern);
  }
);

test("the other guardian's download does not reveal them", async () => {
  const { coGuardian, child, pattern } = await createProtectedGuardianScenario();

  expect((await downloadLog(coGuardian, child)).text).not.toMatch(pattern);
});

test('the documents that staff print for the family do not reveal them', async () => {
  const { teacher, child, talk, pattern } = await createProtectedGuardianScenario();

  const documents = await Promise.all([
    getBody(teacher.get('/portfolio', { ownerUserId: child.id })),
    getBody(teacher.get(`/development-talks/${talk.id}/export`)),
  ]);

  expect(JSON.stringify(documents)).not.toMatch(pattern);
});

test('their activity sends the other guardian no push', async () => {
  const { coGuardian } = await createProtectedGuardianScenario();

  expect(await deliverPushes(server, coGuardian)).toEqual([]);
});
