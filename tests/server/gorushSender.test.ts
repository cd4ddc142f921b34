import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';

import { createGorushSender } from '@kvist/server/integrations/push/gorushSender';
import { expect, onTestFinished, test } from 'vitest';

const PUSH = {
  pushToken: 'token',
  platform: 'ios',
  title: 'Nytt meddelande',
  body: 'Öppna Kvist',
  data: { kind: 'thread', id: '42' },
};

async function startRelay({ status = 200, error = undefined } = {}) {
  const notifications = [];
  const relay = createServer(async (request, response) => {
    notifications.push(...(await json(request)).notifications);
    const logs = error ? [{ type: 'failed-push', error }] : [];
    response.writeHead(status).end(JSON.stringify({ success: 'ok', counts: 1, logs }));
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => relay.close());
  const relayUrl = `http://127.0.0.1:${relay.address().port}/api/push`;
  return { notifications, sender: createGorushSender(relayUrl, 'se.kvist.app') };
}

test('sends an iOS alert with the data as an object named body', async () => {
  const { sender, notifications } = await startRelay();

  await sender.sendPush(PUSH);

  expect(notifications).toMatchObject([
    {
      tokens: ['token'],
      platform: 1,
      topic: 'se.kvist.app',
      title: PUSH.title,
      message: PUSH.body,
      data: { body: PUSH.data },
    },
  ]);
});

test('sends an Android data-only message without a topic', async () => {
  const { sender, notifications } = await startRelay();

  await sender.sendPush({ ...PUSH, platform: 'android' });

  expect(notifications).toEqual([
    {
      notif_id: expect.any(String),
      tokens: ['token'],
      platform: 2,
      priority: 'high',
      data: {
        title: PUSH.title,
        message: PUSH.body,
        channelId: 'default',
        body: '{"kind":"thread","id":"42"}',
      },
    },
  ]);
});

test.each(['Unregistered', 'ExpiredToken'])(
  'reports the token as unregistered on %s',
  async error => {
    const { sender } = await startRelay({ error });

    expect(await sender.sendPush(PUSH)).toBe('unregistered');
  }
);

test.each([{ error: 'BadDeviceToken' }, { error: 'ExpiredProviderToken' }, { status: 503 }])(
  'rejects on %o so that the job is retried',
  async reply => {
    const { sender } = await startRelay(reply);

    await expect(sender.sendPush(PUSH)).rejects.toThrow('The push relay');
  }
);
