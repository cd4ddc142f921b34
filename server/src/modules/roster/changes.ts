import { chunk, isEqual, keyBy, snakeCase, mapKeys, memoize } from 'es-toolkit';
import type { Knex } from 'knex';

import type { TableChanges } from './types';

const BATCH_ROW_COUNT = 5000;
const toColumnName = memoize(snakeCase);

export function diffRows<Row extends { id: string }>(
  storedRows: Row[],
  importedRows: Row[]
): TableChanges<Row> {
  const storedById = keyBy(storedRows, row => row.id);
  return {
    added: importedRows.filter(row => !storedById[row.id]),
    changed: importedRows.filter(row => storedById[row.id] && !isEqual(storedById[row.id], row)),
    ended: [],
  };
}

/** Upserts by id. Each batch travels as one JSON binding, which avoids the limit on bindings. */
export async function writeChanges(
  db: Knex,
  table: string,
  { added, changed, ended }: TableChanges<object>
): Promise<void> {
  for (const batch of chunk([...changed, ...ended, ...added], BATCH_ROW_COUNT)) {
    const rows = batch.map(row => mapKeys(row, (_, key) => toColumnName(key)));
    const columns = Object.keys(rows[0]);
    await db.raw(
      `insert into ${table} (${columns.join()})
       select ${columns.join()} from json_populate_recordset(null::${table}, ?)
       on conflict (id) do update
       set ${columns.map(column => `${column} = excluded.${column}`).join()}`,
      [JSON.stringify(rows)]
    );
  }
}
