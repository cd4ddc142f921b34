import { globalAgent } from 'node:http';

import { mapValues } from 'es-toolkit';
import supertest from 'supertest';

export const TEST_PASSWORD = 'correct horse battery';

/** An account with `get`, `post`, `put`, `patch` and `delete`, which return supertest requests. */
export function createActor(serverUrl, account, headers = {}) {
  function createRequest(method, path) {
    return (
      supertest(serverUrl)
        [method](path)
        // Unlike supertest's default, Node's agent reuses connections.
        .agent(globalAgent)
        .set({
          Authorization: `Bearer ${account.token}`,
          'X-School-Id': account.schoolId,
          ...headers,
        })
    );
  }
  return {
    ...account,
    get: (path, query = {}) => createRequest('get', path).query(query),
    post: (path, body?) => createRequest('post', path).send(body),
    put: (path, body?) => createRequest('put', path).send(body),
    patch: (path, body?) => createRequest('patch', path).send(body),
    delete: path => createRequest('delete', path),
    withHeaders: extraHeaders => createActor(serverUrl, account, { ...headers, ...extraHeaders }),
  };
}

export function toFixture(serverUrl, { accounts, groupIds, schoolIds }, changeRoster) {
  const actors = mapValues(accounts, account => createActor(serverUrl, account));
  const childMode = actors.child && actors.teacher?.withHeaders({ 'X-Child-Id': actors.child.id });
  return { ...actors, childMode, groupIds, schoolIds, changeRoster };
}

/** Returns the response body, and throws with it unless the status is 2xx. */
export async function getBody(request) {
  const response = await request;
  if (!response.ok) throw new Error(`Request failed with ${response.status}: ${response.text}`);
  return response.body;
}

export async function listIds(request) {
  return (await getBody(request)).items.map(item => item.id);
}
