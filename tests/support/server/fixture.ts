import { toFixture } from '../actors';
import { importFixture } from './importFixture';
import { server } from './testServer';

/** Resets the clock and the job queue, and creates the schools of one test. See importFixture. */
export async function createFixture(changes = {}) {
  server.clock.setTime(new Date());
  await server.db.raw(
    'select graphile_worker.complete_jobs(array(select id from graphile_worker.jobs))'
  );
  const data = await importFixture(server, changes);
  return toFixture(server.url, data, laterChanges =>
    importFixture(server, { ...changes, ...laterChanges }, data.prefix)
  );
}
