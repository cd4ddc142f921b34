import type { Knex } from 'knex';

import type { RequestContext } from '../context';
import { queryRows } from '../db/query';
import { NotFoundError } from '../http/errors';

/** Who may read one type of record. Filters refer to columns by `table`, without an alias. */
export interface RecordAccess {
  /** The value of `records.type`, and the prefix of the audit actions. */
  type: string;
  table: string;
  buildReadFilter(context: RequestContext): Knex.Raw;
}

export interface EditableRecordAccess extends RecordAccess {
  /** Also matches soft-deleted records, so that they can be restored. */
  buildEditFilter(context: RequestContext): Knex.Raw;
}

export async function isRecordReadable(
  context: RequestContext,
  access: RecordAccess,
  id: string
): Promise<boolean> {
  const rows = await queryRows(
    context.db,
    `select id from ${access.table} where id = :id and :readFilter`,
    { id, readFilter: access.buildReadFilter(context) }
  );
  return rows.length > 0;
}

/** Locks the record's row until the transaction ends, and returns all its columns. */
export async function lockEditableRecord<Row>(
  transaction: RequestContext,
  access: EditableRecordAccess,
  id: string
): Promise<Row> {
  const row = await transaction
    .db(access.table)
    .where({ id })
    .where(access.buildEditFilter(transaction))
    .forUpdate()
    .first();
  if (!row) throw new NotFoundError('id', id);
  return row;
}
