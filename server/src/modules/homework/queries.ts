import type { Page } from '@kvist/contract/common';
import type { Homework, HomeworkQuery } from '@kvist/contract/homework';
import { toSchoolDate } from '@kvist/contract/time';
import { getMondayOfDate } from '@kvist/contract/weeks';
import type { Knex } from 'knex';

import { homeworkAccess } from '../../access/homework';
import { buildIdentityFilter } from '../../access/people';
import { narrowContext } from '../../access/scope';
import type { RequestContext } from '../../context';
import { buildKeysetFilter, toPage } from '../../db/pagination';
import { buildSql, joinFilters, queryRows } from '../../db/query';
import { NotFoundError } from '../../http/errors';
import { buildAttachmentsColumn } from '../media/queries';
import { signRecordMedia, type WithUnsignedMedia } from '../media/signedUrls';
import { buildDeletedFilter } from '../records/deletedFilter';

export async function selectHomework(
  context: RequestContext,
  filter: Knex.Raw,
  rowLimit: number,
  order: 'asc' | 'desc' = 'asc'
): Promise<Homework[]> {
  const rows = await queryRows<WithUnsignedMedia<Homework>>(
    context.db,
    `select homework.id, homework.group_id, groups.name as group_name,
       author.id as author_id, author.display_name as author_name,
       title, subject, body, due_date, version, homework.created_at, edited_at, deleted_at,
       :attachmentsColumn as media
     from (
       select * from homework where :filter order by due_date ${order}, id ${order} limit :rowLimit
     ) homework
     join groups on groups.id = homework.group_id
     left join users author on author.id = homework.author_id and :identityFilter
     order by homework.due_date ${order}, homework.id ${order}`,
    {
      filter,
      rowLimit,
      attachmentsColumn: buildAttachmentsColumn(context, 'homework.id'),
      identityFilter: buildIdentityFilter(context, 'author'),
    }
  );
  return rows.map(row => signRecordMedia(context, row));
}

export async function listHomework(
  context: RequestContext,
  query: HomeworkQuery
): Promise<Page<Homework>> {
  const { db, clock } = context;
  const { groupId, view, cursor, limit } = query;
  const scope = narrowContext(context, query);
  const monday = getMondayOfDate(toSchoolDate(clock.getCurrentTime()));
  const order = view === 'current' ? 'asc' : 'desc';
  const filter = joinFilters(db, [
    view === 'deleted'
      ? buildDeletedFilter(scope, homeworkAccess)
      : homeworkAccess.buildReadFilter(scope),
    groupId && buildSql(db, 'group_id = :groupId', { groupId }),
    view === 'current' && buildSql(db, 'due_date >= :monday', { monday }),
    view === 'past' && buildSql(db, 'due_date < :monday', { monday }),
    buildKeysetFilter(db, { columns: 'due_date, id', order, cursor }),
  ]);
  const items = await selectHomework(context, filter, limit + 1, order);
  return toPage(items, limit, homework => homework.dueDate);
}

export async function getHomework(
  context: RequestContext,
  id: string,
  accessFilter: Knex.Raw = homeworkAccess.buildReadFilter(context)
): Promise<Homework> {
  const filter = buildSql(context.db, 'id = :id and :accessFilter', { id, accessFilter });
  const [homework] = await selectHomework(context, filter, 1);
  if (!homework) throw new NotFoundError('id', id);
  return homework;
}
