import { createOneDrive } from '@kvist/server/integrations/drives/oneDrive';

import { startLocalHttpServer } from '../localHttpServer';
import { selectPage, startDriveServer } from './driveServer';

function toResource({ id, name, isDirectory, content, fields }) {
  const facet = isDirectory ? { folder: {} } : { file: { mimeType: 'application/pdf' } };
  return {
    id,
    name,
    size: content?.length,
    parentReference: { driveId: 'b!own' },
    ...facet,
    ...fields,
  };
}

/** A local Microsoft Graph with its separate download host, and the real client for it. */
export async function startOneDriveServer() {
  const downloadServer = await startLocalHttpServer();
  const driveServer = await startDriveServer({
    grantsOfflineAccess: query => query.scope.includes('offline_access'),
    rotatesRefreshTokens: true,
  });
  const { app, url, state, clientOptions } = driveServer;
  const findFile = ({ params }) => state.files.find(({ id }) => id === params.id);

  function sendPage({ path, query }, response, filter) {
    const { $top: pageSize, $skiptoken: startIndex } = query;
    const { files, nextIndex } = selectPage(state.files, { ...filter, startIndex, pageSize });
    response.json({
      value: files.map(toResource),
      '@odata.nextLink': nextIndex && `${url}${path}?$top=${pageSize}&$skiptoken=${nextIndex}`,
    });
  }

  app.get(
    ['/api/me/drive/root/children', '/api/drives/:driveId/items/:id/children'],
    (request, response) => sendPage(request, response, { parentId: request.params.id ?? 'root' })
  );

  app.get('/api/me/drive/:call', (request, response) => {
    const literal = request.params.call.match(/^search\(q='((?:[^']|'')*)'\)$/)?.[1];
    if (!literal) return response.status(400).json({ error: { code: 'invalidRequest' } });
    return sendPage(request, response, { searchText: literal.replaceAll("''", "'") });
  });

  app.get('/api/drives/:driveId/items/:id{/:action}', (request, response) => {
    const file = findFile(request);
    if (!file) return response.status(404).json({ error: { code: 'itemNotFound' } });
    if (request.params.action !== 'content') return response.json(toResource(file));
    return response.redirect(`${downloadServer.url}/${file.id}`);
  });

  downloadServer.app.get('/:id', (request, response) => {
    if (request.get('Authorization')) return response.sendStatus(400);
    return response.send(findFile(request).content);
  });

  function stop() {
    driveServer.stop();
    downloadServer.stop();
  }

  return { ...driveServer, stop, client: createOneDrive(clientOptions) };
}
