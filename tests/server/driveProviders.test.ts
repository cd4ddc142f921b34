import { describe, expect, test } from 'vitest';

import { PDF_CONTENT } from '../support/factories/media';
import { buildGoogleFailure } from '../support/server/drives/googleDriveServer';
import { setUpDrive } from '../support/server/drives/setUpDrive';

describe('Google Drive', () => {
  const drive = setUpDrive('google');

  function addGoogleFile(type, file) {
    const fields = { mimeType: `application/vnd.google-apps.${type}`, ...file.fields };
    drive.state.files.push({ id: type, ...file, fields });
  }

  test('exports a Google document as a PDF', async () => {
    addGoogleFile('document', { name: 'Veckoplan', content: PDF_CONTENT });

    const { body } = await drive.importFile('Veckoplan');

    expect(body).toMatchObject({ fileName: 'Veckoplan.pdf', mime: 'application/pdf' });
  });

  test("names Google's export limit", async () => {
    addGoogleFile('presentation', { name: 'Bildspel', content: Buffer.alloc(11 * 1024 * 1024) });

    expect((await drive.importFile('Bildspel')).body.code).toBe('drive_export_too_large');
  });

  test('omits a form, which cannot be exported', async () => {
    addGoogleFile('form', { name: 'Enkät' });

    expect(await drive.listNames({ query: 'Enkät' })).toEqual([]);
  });

  test('follows a shortcut with its resource key', async () => {
    drive.state.files.push({
      id: 'rules',
      name: 'Regler.pdf',
      content: PDF_CONTENT,
      fields: { resourceKey: '0-key' },
    });
    const shortcutDetails = {
      targetId: 'rules',
      targetMimeType: 'application/pdf',
      targetResourceKey: '0-key',
    };
    addGoogleFile('shortcut', { name: 'Genväg', fields: { shortcutDetails } });

    expect((await drive.importFile('Genväg')).body.fileName).toBe('Regler.pdf');
  });

  test('starts the root with shared files and shared drives', async () => {
    expect((await drive.listItems()).slice(0, 2)).toMatchObject([
      { kind: 'sharedWithMe', id: 'sharedWithMe' },
      { kind: 'directory', name: 'Arbetslaget' },
    ]);
  });

  test('lists the files that are shared with the user', async () => {
    drive.state.files.push({ id: 'schedule', name: 'Schema.pdf', parentId: 'sharedWithMe' });

    expect(await drive.listNames({ parentId: 'sharedWithMe' })).toEqual(['Schema.pdf']);
  });

  test('retries a rate limit that has status 403', async () => {
    drive.state.failures.push(buildGoogleFailure(403, 'userRateLimitExceeded'));

    expect(await drive.listNames()).toContain('Matsedel.pdf');
  });

  test("does not ask for a reconnect when the school's policy blocks the app", async () => {
    drive.state.failures.push(buildGoogleFailure(403, 'domainPolicy'));

    expect((await drive.getFiles()).body.code).toBe('drive_refused');
  });

  test('revokes the refresh token on disconnect', async () => {
    await drive.fixture.teacher.delete('/drives/google/connection');

    expect(drive.state.refreshTokens).toEqual([]);
  });
});

describe('OneDrive', () => {
  const drive = setUpDrive('microsoft');

  test('stores the new refresh token from each refresh', async () => {
    drive.state.accessTokens = [];
    await drive.getFiles();
    drive.state.accessTokens = [];
    drive.state.refreshTokens.shift();

    expect(await drive.listNames()).toContain('Matsedel.pdf');
  });

  test('skips a page that holds only a notebook', async () => {
    const fields = { file: undefined, package: { type: 'oneNote' } };
    drive.state.files.unshift({ id: 'notebook', name: 'Anteckningar', fields });

    expect(await drive.listNames({ limit: 1 })).toEqual(['Planer']);
  });

  test("identifies a remote item by its owner's drive", async () => {
    const remoteItem = { id: 'team', folder: {}, parentReference: { driveId: 'b!other' } };
    drive.state.files.push({ id: 'link', name: 'Delad', fields: { file: undefined, remoteItem } });

    expect(await drive.listItems({ query: 'Delad' })).toEqual([
      { id: 'b!other/team', kind: 'directory', name: 'Delad' },
    ]);
  });

  test('refuses a cursor that points to another origin', async () => {
    const { body } = await drive.getFiles({ cursor: `${drive.server.url}/health` });

    expect(body.fields).toHaveProperty('cursor');
  });
});
