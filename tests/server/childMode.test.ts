import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { getBody } from '../support/actors';
import {
  insertLogEntry,
  insertUnapprovedEntry,
  listLogEntries,
  updateLogEntry,
} from '../support/factories/learningLog';
import { insertPhoto } from '../support/factories/media';
import { createFixture } from '../support/server/fixture';

function getHomeChildMode({ guardian, child }) {
  return guardian.withHeaders({ 'X-Child-Id': child.id });
}

test('refuses every signed-in route except the log, the blog, groups and media', async () => {
  const { childMode } = await createFixture();
  const { paths } = await getBody(childMode.get('/openapi.json'));
  const signedOutCaller = childMode.withHeaders({ Authorization: '' });

  const reachableCollections = new Set();
  for (const [template, operations] of Object.entries(paths)) {
    const path = template.replace(/{\w+}/g, randomUUID());
    for (const method of Object.keys(operations)) {
      const needsSignIn = (await signedOutCaller[method](path)).body.code === 'unauthenticated';
      const isRefused = (await childMode[method](path)).status === 403;
      if (needsSignIn && !isRefused) reachableCollections.add(path.split('/')[1]);
    }
  }

  expect(reachableCollections).toEqual(new Set(['blog-posts', 'groups', 'log-entries', 'media']));
});

test('shows a photo from a staff device to guardians once staff approve it', async () => {
  const fixture = await createFixture();
  const entry = await insertUnapprovedEntry(fixture);

  await updateLogEntry(fixture.teacher, entry, { isApproved: true });

  expect(await listLogEntries(fixture.guardian, fixture.child)).toMatchObject([
    { mediaIds: entry.mediaIds, authorKind: 'owner' },
  ]);
});

test('hides an unapproved photo from child mode at home', async () => {
  const fixture = await createFixture();
  const { mediaIds } = await insertUnapprovedEntry(fixture);
  const homeChildMode = getHomeChildMode(fixture);

  expect(await listLogEntries(homeChildMode, fixture.child)).toEqual([]);
  expect((await homeChildMode.get(`/media/${mediaIds[0]}`)).status).toBe(404);
});

test('refuses an approval by the child', async () => {
  const fixture = await createFixture();
  const { id } = await insertUnapprovedEntry(fixture);

  const response = await fixture.childMode.patch(`/log-entries/${id}`, {
    version: 1,
    isApproved: true,
  });

  expect(response.status).toBe(403);
});

test('needs approval when a photo is added to a text entry', async () => {
  const { childMode, child } = await createFixture();
  const entry = await insertLogEntry(childMode, child);
  const photo = await insertPhoto(childMode);

  const edited = await updateLogEntry(childMode, entry, { mediaIds: [photo.id] });

  expect([entry.isAwaitingApproval, edited.isAwaitingApproval]).toEqual([false, true]);
});

test('needs no approval for a photo taken at home', async () => {
  const fixture = await createFixture();
  const homeChildMode = getHomeChildMode(fixture);
  const mediaIds = [(await insertPhoto(homeChildMode)).id];

  await insertLogEntry(homeChildMode, fixture.child, { mediaIds });

  expect(await listLogEntries(fixture.coGuardian, fixture.child)).toMatchObject([{ mediaIds }]);
});
