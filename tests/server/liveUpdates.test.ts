import { EventEmitter, once } from 'node:events';

import { startHttpServer } from '@kvist/server/server';
import { io } from 'socket.io-client';
import { expect, onTestFinished, test, vi } from 'vitest';

import { insertNotice } from '../support/factories/attendance';
import { insertMessage, insertThread } from '../support/factories/messages';
import { createFixture } from '../support/server/fixture';
import { server } from '../support/server/testServer';

function createSocket(token, url = server.url) {
  const socket = io(url, { transports: ['websocket'], auth: { token }, forceNew: true });
  onTestFinished(() => socket.close());
  return socket;
}

async function connectActor(actor, url?) {
  const socket = createSocket(actor.token, url);
  const events = [];
  socket.on('change', event => events.push(event));
  await once(socket, 'connect');
  return { socket, events };
}

async function startReplica() {
  const replica = await startHttpServer({ ...server, changeEvents: new EventEmitter() });
  onTestFinished(replica.stop);
  return `http://127.0.0.1:${replica.port}`;
}

test('refuses a socket with an unknown token', async () => {
  const [error] = await once(createSocket('unknown'), 'connect_error');

  expect(error.message).toMatch(/missing, revoked or expired/);
});

test('emits only the resource name, before any job has run', async () => {
  const fixture = await createFixture();
  const { events } = await connectActor(fixture.teacher);

  await insertThread(fixture, { body: 'Hej' });

  await vi.waitFor(() => expect(events).toEqual([{ resource: 'messages' }]), 10_000);
});

test('emits nothing to a user who cannot read the thread', async () => {
  const fixture = await createFixture();
  const { events } = await connectActor(fixture.departmentTeacher);

  await insertThread(fixture, { body: 'Hej' });
  // A later event that the user does get shows that the earlier one is not merely late.
  await insertNotice(fixture);

  await vi.waitFor(() => expect(events).toEqual([{ resource: 'attendance' }]), 10_000);
});

test('disconnects a revoked session instead of emitting to it', async () => {
  const fixture = await createFixture();
  const { socket, events } = await connectActor(fixture.teacher);
  await fixture.teacher.delete('/auth/session');

  await Promise.all([once(socket, 'disconnect'), insertThread(fixture, { body: 'Hej' })]);

  expect(events).toEqual([]);
});

test('reaches a socket on another replica', async () => {
  const fixture = await createFixture();
  const { events } = await connectActor(fixture.teacher, await startReplica());

  await insertThread(fixture, { body: 'Hej' });

  await vi.waitFor(() => expect(events).toEqual([{ resource: 'messages' }]), 10_000);
});

test("reaches another replica again after the adapter's database connections are lost", async () => {
  const fixture = await createFixture();
  const thread = await insertThread(fixture);
  const { events } = await connectActor(fixture.teacher, await startReplica());

  await server.db.raw(
    `select pg_terminate_backend(pid, 5000) from pg_stat_activity
     where datname = current_database() and application_name = 'kvist-socket-adapter'`
  );

  await vi.waitFor(
    async () => {
      await insertMessage(fixture.guardian, thread);
      expect(events).toContainEqual({ resource: 'messages' });
    },
    { timeout: 20_000, interval: 500 }
  );
});
