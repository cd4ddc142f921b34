import { toFixture } from '../actors';
import { importFixture } from './importFixture';
import { server } from './testServer';

/** Resets the clock and creates the schools of one test. See importFixture for `changes`. */
export async function createFixture(changes = {}) {
  server.clock.setTime(new Date());
  const data = await importFixture(server, changes);
  return toFixture(server.url, data, laterChanges =>
    importFixture(server, { ...changes, ...laterChanges }, data.prefix)
  );
}
