import { PassThrough } from 'node:stream';
import { buffer } from 'node:stream/consumers';

import { writeArchive } from '@kvist/server/modules/privacy/archive/writeArchive';
import { loadPersonArchive } from '@kvist/server/modules/privacy/personArchive';
import { updateGuardianBlock } from '@kvist/server/modules/roster/guardianBlocks';

import { readArchive } from '../archives';
import { server } from './testServer';

export async function exportPerson(person, guardian?) {
  const archive = await loadPersonArchive(server, person.rosterId, guardian?.rosterId);
  const output = new PassThrough();
  const [content] = await Promise.all([buffer(output), writeArchive(server, archive, output)]);
  return readArchive(content);
}

export function blockGuardian(guardian, child) {
  return updateGuardianBlock(server, {
    guardianRosterId: guardian.rosterId,
    childRosterId: child.rosterId,
    isBlocked: true,
  });
}

/** Lists every table of the database, the job queue's too. */
export async function listTableNames() {
  const { rows } = await server.db.raw(`
    select format('%I.%I', table_schema, table_name)::regclass::text as name
    from information_schema.tables
    where table_type = 'BASE TABLE' and table_schema not in ('pg_catalog', 'information_schema')
    order by name`);
  return rows.map(row => row.name);
}

/** Lists the tables in which any column of any type contains one of `values`. */
export async function listTablesContaining(values) {
  const patterns = values.map(value => `%${value}%`);
  const tableNames = [];
  for (const name of await listTableNames()) {
    const { rowCount } = await server.db.raw(
      `select from ${name} table_row where table_row::text like any(?) limit 1`,
      [patterns]
    );
    if (rowCount > 0) tableNames.push(name);
  }
  return tableNames;
}
