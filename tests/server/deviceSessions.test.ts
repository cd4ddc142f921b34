import { beforeEach, expect, test } from 'vitest';

import { getBody, listIds, TEST_PASSWORD } from '../support/actors';
import { createFixture } from '../support/server/fixture';
import { server } from '../support/server/testServer';

let phone, tablet;

beforeEach(async () => {
  ({ guardian: phone } = await createFixture());
  const credentials = { username: phone.username, password: TEST_PASSWORD };
  const { token } = await getBody(phone.post('/auth/password', credentials));
  tablet = phone.withHeaders({ Authorization: `Bearer ${token}`, 'X-Device-Name': 'iPad' });
  await tablet.get('/me');
});

test('lists the current device first, and the others by name', async () => {
  expect((await getBody(phone.get('/me/sessions'))).items).toMatchObject([
    { isCurrent: true, deviceName: null },
    { isCurrent: false, deviceName: 'iPad' },
  ]);
});

test('refuses the next request from a device that was signed out', async () => {
  const [, tabletSessionId] = await listIds(phone.get('/me/sessions'));

  await phone.delete(`/me/sessions/${tabletSessionId}`);

  expect((await tablet.get('/me')).status).toBe(401);
});

test('omits a device whose token has expired', async () => {
  server.clock.advanceDays(20);
  await phone.get('/me');
  server.clock.advanceDays(20);

  expect(await listIds(phone.get('/me/sessions'))).toHaveLength(1);
});

test('ignores a device name that is too long', async () => {
  const response = await phone.withHeaders({ 'X-Device-Name': 'a'.repeat(101) }).get('/me');

  expect(response.status).toBe(200);
});
