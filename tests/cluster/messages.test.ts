import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';

import { countBy, identity, range } from 'es-toolkit';
import { io } from 'socket.io-client';
import { afterAll, afterEach, beforeAll, expect, onTestFinished, test } from 'vitest';

import { getBody } from '../support/actors';
import { insertThread } from '../support/factories/messages';
import { startCluster } from '../support/server/cluster';

const pushedTokens = [];
const fakeRelay = createServer(async (request, response) => {
  const { notifications } = await json(request);
  pushedTokens.push(...notifications.flatMap(notification => notification.tokens));
  response.end(JSON.stringify({ success: 'ok' }));
});

let cluster, first, second;

beforeAll(async () => {
  await once(fakeRelay.listen(0, '127.0.0.1'), 'listening');
  const PUSH_RELAY_URL = `http://127.0.0.1:${fakeRelay.address().port}/api/push`;
  cluster = await startCluster({ environment: { PUSH_RELAY_URL } });
  [first, second] = cluster.replicas;
});

afterAll(async () => {
  await cluster?.stop();
  fakeRelay.close();
});

async function waitUntilJobsHaveRun() {
  await expect.poll(() => cluster.db('graphile_worker.jobs')).toEqual([]);
}

afterEach(waitUntilJobsHaveRun);

test('delivers a message live through the other replica', async () => {
  const socket = io(second.url, {
    transports: ['websocket'],
    auth: { token: second.teacher.token },
  });
  onTestFinished(() => socket.close());
  await once(socket, 'connect');

  const [[event]] = await Promise.all([
    once(socket, 'change'),
    insertThread(first, { body: 'Hej' }),
  ]);

  expect(event).toEqual({ resource: 'messages' });
});

test('sends each push once, although both replicas run jobs', async () => {
  for (const key of ['teacher', 'colleague']) {
    await getBody(first[key].put('/devices', { pushToken: `${key}Token`, platform: 'ios' }));
  }

  await Promise.all(
    range(20).map(index => insertThread(cluster.replicas[index % 2], { body: 'Hej' }))
  );
  await waitUntilJobsHaveRun();

  expect(countBy(pushedTokens, identity)).toEqual({ teacherToken: 20, colleagueToken: 20 });
});
