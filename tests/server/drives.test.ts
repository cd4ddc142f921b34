import { readFile } from 'node:fs/promises';

import { MAX_ATTACHMENT_BYTES } from '@kvist/contract/limits';
import { describe, expect, test } from 'vitest';

import { connectDrive } from '../support/authorization';
import { PDF_CONTENT } from '../support/factories/media';
import { setUpDrive } from '../support/server/drives/setUpDrive';

describe.each(['google', 'microsoft'])('%s', provider => {
  const drive = setUpDrive(provider);
  const revokeGrant = () => Object.assign(drive.state, { accessTokens: [], refreshTokens: [] });

  test('lists the root', async () => {
    expect((await drive.listItems()).slice(-2)).toMatchObject([
      { kind: 'directory', name: 'Planer' },
      { kind: 'document', name: 'Matsedel.pdf', bytes: PDF_CONTENT.length },
    ]);
  });

  test('pages through a directory', async () => {
    const query = { parentId: await drive.findItemId('Planer'), limit: 1 };

    const { body: firstPage } = await drive.getFiles(query);
    const { body: lastPage } = await drive.getFiles({ ...query, cursor: firstPage.nextCursor });

    expect([firstPage, lastPage]).toMatchObject([
      { items: [{ name: 'Vår.pdf' }] },
      { items: [{ name: 'Höst.pdf' }], nextCursor: null },
    ]);
  });

  test('searches for text with quotes and URL syntax', async () => {
    const name = "Elsa's \\ #1 & 50%?.pdf";
    drive.state.files.push({ id: 'drawing', name, parentId: 'plans' });

    expect(await drive.listNames({ query: name })).toEqual([name]);
  });

  test('imports a copy that outlives the original', async () => {
    const { body: media } = await drive.importFile('Matsedel.pdf');
    drive.state.files = [];

    expect(Buffer.from(await (await fetch(media.url)).arrayBuffer())).toEqual(PDF_CONTENT);
  });

  test('returns 200 for a repeated import id', async () => {
    const fileId = await drive.findItemId('Matsedel.pdf');
    const { body: media } = await drive.postImport(fileId);

    expect((await drive.postImport(fileId, media.id)).status).toBe(200);
  });

  test('imports HEIC as JPEG', async () => {
    const content = await readFile('tests/support/files/teal.heic');
    drive.state.files.push({ id: 'photo', name: 'Foto.HEIC', content });

    const { body } = await drive.importFile('Foto.HEIC');

    expect(body).toMatchObject({ kind: 'image', mime: 'image/jpeg', fileName: 'Foto.jpg' });
  });

  test('refuses a file over 25 MB without downloading it', async () => {
    const fields = { size: MAX_ATTACHMENT_BYTES + 1 };
    drive.state.files.push({ id: 'film', name: 'Film.mp4', content: PDF_CONTENT, fields });

    const { status } = await drive.importFile('Film.mp4');

    expect(status).toBe(413);
    expect(drive.state.requests.at(-1).originalUrl).not.toMatch(/alt=media|\/content/);
  });

  test('stops a download that exceeds 25 MB despite its declared size', async () => {
    const content = Buffer.alloc(MAX_ATTACHMENT_BYTES + 1);
    drive.state.files.push({ id: 'film', name: 'Film.mp4', content, fields: { size: 1 } });

    expect((await drive.importFile('Film.mp4')).body.code).toBe('file_too_large');
  });

  test('returns drive_refused for a file that was deleted after the listing', async () => {
    const fileId = await drive.findItemId('Matsedel.pdf');
    drive.state.files = [];

    expect((await drive.postImport(fileId)).body.code).toBe('drive_refused');
  });

  test('returns 400 for a fileId with path syntax', async () => {
    expect((await drive.postImport('../about')).status).toBe(400);
  });

  test('stores no token in plain text', async () => {
    const storedText = JSON.stringify(await drive.server.db('driveConnections'));

    expect(storedText).toContain(drive.fixture.teacher.id);
    expect(storedText).not.toContain(drive.state.refreshTokens[0]);
    expect(storedText).not.toContain(drive.state.accessTokens[0]);
  });

  test('refreshes the access token each time it expires', async () => {
    drive.state.accessTokens = [];
    await drive.getFiles();
    drive.state.accessTokens = [];

    expect(await drive.listNames()).toContain('Matsedel.pdf');
  });

  test('returns 403 reconnect_required for a dead grant', async () => {
    revokeGrant();

    const { status, body } = await drive.getFiles();

    expect([status, body.code]).toEqual([403, 'reconnect_required']);
    expect(await drive.getStatus()).toBe('reconnectRequired');
  });

  test('works again after a reconnect', async () => {
    revokeGrant();
    await drive.getFiles();

    await connectDrive(drive.fixture.teacher, provider);

    expect(await drive.listNames()).toContain('Matsedel.pdf');
  });

  test("cannot use tokens that were moved to another user's row", async () => {
    const { teacher, colleague } = drive.fixture;
    await drive.server
      .db('driveConnections')
      .where({ userId: teacher.id })
      .update({ userId: colleague.id });

    const { body } = await colleague.get(`/drives/${provider}/files`);

    expect(body.code).toBe('reconnect_required');
  });

  test('retries a 429 and a 503', async () => {
    drive.state.failures.push({ status: 429, headers: { 'Retry-After': '0.05' } }, { status: 503 });

    expect(await drive.listNames()).toContain('Matsedel.pdf');
  });

  test('stays connected when a rate limit lasts too long to wait for', async () => {
    drive.state.failures.push({ status: 429, headers: { 'Retry-After': '3600' } });

    const { status, body } = await drive.getFiles();

    expect([status, body.code]).toEqual([503, 'drive_unavailable']);
    expect(await drive.getStatus()).toBe('connected');
  });

  test('lists nothing after a disconnect', async () => {
    await drive.fixture.teacher.delete(`/drives/${provider}/connection`);

    expect((await drive.getFiles()).status).toBe(403);
    expect(await drive.getStatus()).toBe('disconnected');
  });
});
