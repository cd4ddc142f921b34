import type { Page, PageQuery } from '@kvist/contract/common';
import type { Matrix } from '@kvist/contract/matrices';
import type { Knex } from 'knex';

import { matrixAccess } from '../../access/assessments';
import type { RequestContext } from '../../context';
import { buildKeysetFilter, toPage } from '../../db/pagination';
import { buildSql, queryRows } from '../../db/query';
import { NotFoundError } from '../../http/errors';

function selectMatrices(
  context: RequestContext,
  filter: Knex.Raw,
  rowLimit: number
): Promise<Matrix[]> {
  return queryRows<Matrix>(
    context.db,
    `select id, subject, title, criteria, version, created_at, :editFilter as can_edit
     from matrices where :filter and :readFilter
     order by created_at desc, id desc limit :rowLimit`,
    {
      filter,
      rowLimit,
      readFilter: matrixAccess.buildReadFilter(context),
      editFilter: matrixAccess.buildEditFilter(context),
    }
  );
}

export async function listMatrices(
  context: RequestContext,
  { cursor, limit }: PageQuery
): Promise<Page<Matrix>> {
  const { db } = context;
  const filter = buildSql(db, 'deleted_at is null and :keysetFilter', {
    keysetFilter: buildKeysetFilter(db, { columns: 'created_at, id', order: 'desc', cursor }),
  });
  return toPage(await selectMatrices(context, filter, limit + 1), limit, row => row.createdAt);
}

export async function getMatrix(context: RequestContext, id: string): Promise<Matrix> {
  const [matrix] = await selectMatrices(context, buildSql(context.db, 'id = :id', { id }), 1);
  if (!matrix) throw new NotFoundError('matrixId', id);
  return matrix;
}
