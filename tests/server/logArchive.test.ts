import { Readable } from 'node:stream';

import { MAX_PAGE_SIZE } from '@kvist/contract/limits';
import { range } from 'es-toolkit';
import { afterEach, expect, test, vi } from 'vitest';

import { getBody } from '../support/actors';
import { downloadLog } from '../support/archives';
import { insertLogComment, insertLogEntry } from '../support/factories/learningLog';
import { createImage, insertPhoto, PDF_CONTENT, postMedia } from '../support/factories/media';
import { createFixture } from '../support/server/fixture';
import { server } from '../support/server/testServer';

afterEach(() => vi.restoreAllMocks());

/** Creates a log with one photo, whose content the media store returns as `stream`. */
async function createLogWithStream(stream) {
  const fixture = await createFixture();
  const { teacher, child } = fixture;
  await insertLogEntry(teacher, child, { mediaIds: [(await insertPhoto(teacher)).id] });
  vi.spyOn(server.mediaStorage, 'getObject').mockResolvedValue(stream);
  return fixture;
}

test('holds the full-size photo', async () => {
  const { teacher, guardian, child } = await createFixture();
  const image = await createImage({ width: 1600, height: 1200 }).jpeg().toBuffer();
  const photo = await getBody(postMedia(teacher, image));
  await insertLogEntry(teacher, child, { mediaIds: [photo.id] });

  const archive = await downloadLog(guardian, child);

  const expected = Buffer.from(await (await fetch(photo.url)).arrayBuffer());
  expect(await archive.readMedia(photo)).toEqual(expected);
});

test('holds a log of more than one page, oldest first', async () => {
  const { teacher, guardian, child } = await createFixture();
  const titles = range(MAX_PAGE_SIZE + 1).map(String);
  for (const title of titles) await insertLogEntry(teacher, child, { title });

  const { sections } = await downloadLog(guardian, child);

  expect(sections.logEntries.map(entry => entry.title)).toEqual(titles);
});

test('holds comments and no staff note', async () => {
  const { teacher, guardian, coGuardian, child } = await createFixture();
  await insertLogComment(coGuardian, await insertLogEntry(teacher, child, { staffNote: 'Secret' }));

  const { page, text } = await downloadLog(guardian, child);

  expect(page).toContain('Så fint!');
  expect(text).not.toContain('Secret');
});

test("keeps users' text out of the markup and the file paths", async () => {
  const { teacher, guardian, child } = await createFixture();
  const file = await getBody(postMedia(teacher, PDF_CONTENT, { fileName: '<b>å:#.pdf' }));
  await insertLogEntry(teacher, child, { title: '<b>Torn', mediaIds: [file.id] });

  const { page, filePaths } = await downloadLog(guardian, child);

  expect(page).not.toContain('<b>');
  expect(filePaths).toEqual(['files/0001-_b_å__.pdf']);
});

test('is audited', async () => {
  const { admin, guardian, child } = await createFixture();

  await downloadLog(guardian, child);

  const { items } = await getBody(admin.get('/audit-events', { category: 'export' }));
  expect(items).toMatchObject([
    { action: 'log.export', actorUserId: guardian.id, targetId: child.id },
  ]);
});

test('aborts the response when a photo cannot be read', async () => {
  const stream = new Readable({ read: () => stream.destroy(new Error('Read failed')) });
  const { guardian, child } = await createLogWithStream(stream);

  await expect(downloadLog(guardian, child)).rejects.toMatchObject({ code: 'ECONNRESET' });
});

test('closes the open photo when the client disconnects', async () => {
  const stream = new Readable({ read: () => request.abort() });
  const { guardian, child } = await createLogWithStream(stream);

  const request = guardian.get(`/children/${child.id}/log-archive`).responseType('blob');
  await expect(request).rejects.toThrow();

  await vi.waitFor(() => expect(stream.destroyed).toBe(true), 10_000);
});
