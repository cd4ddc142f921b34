import { randomUUID } from 'node:crypto';

import { afterAll, beforeAll, beforeEach, inject } from 'vitest';

import { getBody, toFixture } from '../../actors';
import { connectDrive } from '../../authorization';
import { PDF_CONTENT } from '../../factories/media';
import { createTestServer } from '../createTestServer';
import { importFixture } from '../importFixture';
import { startGoogleDriveServer } from './googleDriveServer';
import { startOneDriveServer } from './oneDriveServer';

const SERVER_STARTERS = { google: startGoogleDriveServer, microsoft: startOneDriveServer };

/**
 * Registers hooks that run the API with the real client of `provider` against a local drive. Each
 * test starts with a connected teacher. The hooks add `server`, `state` and `fixture` to the result.
 */
export function setUpDrive(provider) {
  let driveServer;
  const drive = {
    getFiles: query => drive.fixture.teacher.get(`/drives/${provider}/files`, query),
    listItems: async query => (await getBody(drive.getFiles(query))).items,
    listNames: async query => (await drive.listItems(query)).map(({ name }) => name),
    findItemId: async name => (await drive.listItems({ query: name }))[0].id,
    postImport: (fileId, id = randomUUID()) =>
      drive.fixture.teacher.post(`/drives/${provider}/imports`, { id, fileId }),
    importFile: async name => drive.postImport(await drive.findItemId(name)),
    getStatus: async () => (await getBody(drive.fixture.teacher.get('/drives'))).items[0].status,
  };

  beforeAll(async () => {
    driveServer = await SERVER_STARTERS[provider]();
    drive.state = driveServer.state;
    drive.server = await createTestServer(inject('templateName'), {
      driveProviders: { [provider]: driveServer.client },
    });
  });

  beforeEach(async () => {
    driveServer.reset([
      { id: 'plans', name: 'Planer', isDirectory: true },
      { id: 'menu', name: 'Matsedel.pdf', content: PDF_CONTENT },
      { id: 'spring', name: 'Vår.pdf', parentId: 'plans', content: PDF_CONTENT },
      { id: 'autumn', name: 'Höst.pdf', parentId: 'plans', content: PDF_CONTENT },
    ]);
    drive.fixture = toFixture(drive.server.url, await importFixture(drive.server));
    await connectDrive(drive.fixture.teacher, provider);
  });

  afterAll(() => Promise.all([drive.server.stop(), driveServer.stop()]));

  return drive;
}
