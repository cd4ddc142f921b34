import type { Knex } from 'knex';

import { getRestoreCutoff } from './deletion';
import type { EditableRecordAccess } from '../../access/recordAccess';
import type { RequestContext } from '../../context';
import { buildSql } from '../../db/query';

/** Matches the deleted records that the principal can still restore. */
export function buildDeletedFilter(
  context: RequestContext,
  access: EditableRecordAccess
): Knex.Raw {
  return buildSql(context.db, `${access.table}.deleted_at >= :restoreCutoff and :editFilter`, {
    restoreCutoff: getRestoreCutoff(context.clock),
    editFilter: access.buildEditFilter(context),
  });
}
