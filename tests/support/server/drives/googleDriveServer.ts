import { createGoogleDrive } from '@kvist/server/integrations/drives/googleDrive';

import { selectPage, startDriveServer } from './driveServer';

const QUERY_PATTERN =
  /^(?:'(?<parentId>[\w-]+)' in parents|name contains '(?<literal>(?:[^'\\]|\\.)*)'|sharedWithMe=true) and trashed=false$/;

export function buildGoogleFailure(status, reason) {
  return { status, body: { error: { code: status, errors: [{ reason }] } } };
}

function sendFailure(response, status, reason) {
  response.status(status).json(buildGoogleFailure(status, reason).body);
}

function toResource({ id, name, isDirectory, content, fields }) {
  const mimeType = isDirectory ? 'application/vnd.google-apps.folder' : 'application/pdf';
  return { id, name, mimeType, size: content && String(content.length), ...fields };
}

/** A local Google Drive API v3, and the real client for it. */
export async function startGoogleDriveServer() {
  const driveServer = await startDriveServer({
    grantsOfflineAccess: query => query.access_type === 'offline' && /consent/.test(query.prompt),
    rotatesRefreshTokens: false,
  });
  const { app, url, state, clientOptions } = driveServer;
  clientOptions.authorizationServer.revocation_endpoint = `${url}/revoke`;

  app.post('/revoke', ({ body }, response) => {
    state.refreshTokens = state.refreshTokens.filter(token => token !== body.token);
    response.json({});
  });

  app.get('/api/drives', (_request, response) => {
    response.json({ drives: [{ id: 'team', name: 'Arbetslaget' }] });
  });

  app.get('/api/files', ({ query }, response) => {
    const terms = query.q.match(QUERY_PATTERN)?.groups;
    if (!terms) return sendFailure(response, 400, 'invalid');
    const { files, nextIndex } = selectPage(state.files, {
      parentId: terms.parentId ?? 'sharedWithMe',
      searchText: terms.literal?.replace(/\\(.)/g, '$1'),
      startIndex: query.pageToken,
      pageSize: query.pageSize,
    });
    return response.json({ files: files.map(toResource), nextPageToken: nextIndex });
  });

  app.get('/api/files/:id{/:action}', (request, response) => {
    const file = state.files.find(({ id }) => id === request.params.id);
    const resourceKey = request.get('X-Goog-Drive-Resource-Keys')?.split('/')[1];
    if (!file || file.fields?.resourceKey !== resourceKey)
      return sendFailure(response, 404, 'notFound');

    const resource = toResource(file);
    const isExport = request.params.action === 'export';
    if (!isExport && request.query.alt !== 'media') return response.json(resource);
    if (isExport !== resource.mimeType.startsWith('application/vnd.google-apps.')) {
      return sendFailure(response, 403, isExport ? 'fileNotExportable' : 'fileNotDownloadable');
    }
    if (isExport && file.content.length > 10 * 1024 * 1024) {
      return sendFailure(response, 403, 'exportSizeLimitExceeded');
    }
    return response.send(file.content);
  });

  return { ...driveServer, client: createGoogleDrive(clientOptions) };
}
