import type { Page } from '@kvist/contract/common';
import { isStaffRole } from '@kvist/contract/roles';
import { toSchoolDate } from '@kvist/contract/time';
import type { WeeklyLetter, WeeklyLetterQuery } from '@kvist/contract/weeklyLetters';
import type { Knex } from 'knex';

import { buildGuardianPhotoFilter } from '../../access/media';
import { buildIdentityFilter } from '../../access/people';
import { narrowContext } from '../../access/scope';
import { WEEK_END_DATE_SQL, weeklyLetterAccess } from '../../access/weeklyLetters';
import type { RequestContext } from '../../context';
import { buildKeysetFilter, toPage } from '../../db/pagination';
import { buildSql, joinFilters, queryRows } from '../../db/query';
import { NotFoundError } from '../../http/errors';
import { buildAttachmentsColumn } from '../media/queries';
import { signRecordMedia, type WithUnsignedMedia } from '../media/signedUrls';
import { buildDeletedFilter } from '../records/deletedFilter';
import { buildAudienceQuery, buildUnreadFilter, type Publication } from '../records/readReceipts';

type WeeklyLetterRow = Omit<WithUnsignedMedia<WeeklyLetter>, 'readBy'> & { readBy?: string[] };

function buildIsCurrentColumn({ db, clock }: RequestContext): Knex.Raw {
  const now = clock.getCurrentTime();
  return buildSql(
    db,
    `coalesce(weekly_letters.published_at <= :now and ${WEEK_END_DATE_SQL} >= :today, false)`,
    { now, today: toSchoolDate(now) }
  );
}

/** Selects one row with the letter's read status, as the principal's role may see it. */
function buildReadStatusQuery(context: RequestContext): Knex.Raw {
  const { db, clock, principal } = context;
  if (!isStaffRole(principal.role)) {
    const unreadFilter = buildUnreadFilter(context, 'weekly_letters.id');
    return buildSql(db, 'select :unreadFilter as is_unread', { unreadFilter });
  }
  return buildSql(
    db,
    `select coalesce(json_agg(distinct user_id), '[]') as read_by,
       count(distinct child_id) filter (where user_id <> child_id) as read_child_count,
       (select count(*) from (:audienceQuery) audience
        where weekly_letters.published_at <= :now) as audience_child_count
     from read_receipts where record_id = weekly_letters.id and child_id = any(:childIds)`,
    {
      childIds: principal.childIds,
      now: clock.getCurrentTime(),
      audienceQuery: buildAudienceQuery(context, {
        groupIds: buildSql(db, 'array[weekly_letters.group_id]'),
        publishedAt: buildSql(db, 'weekly_letters.published_at'),
        isCurrent: buildIsCurrentColumn(context),
      }),
    }
  );
}

export async function selectWeeklyLetters(
  context: RequestContext,
  filter: Knex.Raw,
  rowLimit: number,
  photoFilter?: Knex.Raw
): Promise<WeeklyLetter[]> {
  const rows = await queryRows<WeeklyLetterRow>(
    context.db,
    `select weekly_letters.id, weekly_letters.group_id, groups.name as group_name,
       author.id as author_id, author.display_name as author_name,
       year, week, week_start_date, status, title, body, to_json(reminders) as reminders, version,
       weekly_letters.created_at, publish_at, published_at, edited_at, deleted_at,
       coalesce(published_at > :now, false) as is_scheduled,
       :attachmentsColumn as media, read_status.*
     from (
       select * from weekly_letters where :filter
       order by week_start_date desc, id desc limit :rowLimit
     ) weekly_letters
     join groups on groups.id = weekly_letters.group_id
     left join users author on author.id = weekly_letters.author_id and :identityFilter
     cross join lateral (:readStatusQuery) read_status
     order by weekly_letters.week_start_date desc, weekly_letters.id desc`,
    {
      filter,
      rowLimit,
      now: context.clock.getCurrentTime(),
      attachmentsColumn: buildAttachmentsColumn(context, 'weekly_letters.id', photoFilter),
      readStatusQuery: buildReadStatusQuery(context),
      identityFilter: buildIdentityFilter(context, 'author'),
    }
  );
  return rows.map(row => ({
    ...signRecordMedia(context, row),
    readBy: row.readBy ?? (row.isUnread ? [] : [context.principal.userId]),
  }));
}

export async function listWeeklyLetters(
  context: RequestContext,
  query: WeeklyLetterQuery
): Promise<Page<WeeklyLetter>> {
  const { db } = context;
  const { groupId, status, cursor, limit } = query;
  const scope = narrowContext(context, query);
  const filter = joinFilters(db, [
    status === 'deleted'
      ? buildDeletedFilter(scope, weeklyLetterAccess)
      : weeklyLetterAccess.buildReadFilter(scope),
    status && status !== 'deleted' && buildSql(db, 'status = :status', { status }),
    groupId && buildSql(db, 'group_id = :groupId', { groupId }),
    buildKeysetFilter(db, { columns: 'week_start_date, id', order: 'desc', cursor }),
  ]);
  const letters = await selectWeeklyLetters(context, filter, limit + 1);
  return toPage(letters, limit, letter => letter.weekStartDate);
}

interface WeeklyLetterFilters {
  accessFilter?: Knex.Raw;
  photoFilter?: Knex.Raw;
}

export async function getWeeklyLetter(
  context: RequestContext,
  id: string,
  {
    accessFilter = weeklyLetterAccess.buildReadFilter(context),
    photoFilter,
  }: WeeklyLetterFilters = {}
): Promise<WeeklyLetter> {
  const filter = buildSql(context.db, 'id = :id and :accessFilter', { id, accessFilter });
  const [letter] = await selectWeeklyLetters(context, filter, 1, photoFilter);
  if (!letter) throw new NotFoundError('id', id);
  return letter;
}

/** A PDF can be passed on, so it holds only the photos that every family may see. */
export function getWeeklyLetterForExport(
  context: RequestContext,
  id: string
): Promise<WeeklyLetter> {
  return getWeeklyLetter(context, id, { photoFilter: buildGuardianPhotoFilter(context.db, []) });
}

export async function getWeeklyLetterPublication(
  context: RequestContext,
  id: string
): Promise<Publication> {
  const [publication] = await queryRows<Publication>(
    context.db,
    `select id as record_id, array[group_id] as group_ids, published_at,
       :isCurrentColumn as is_current
     from weekly_letters where id = :id and :readFilter`,
    {
      id,
      isCurrentColumn: buildIsCurrentColumn(context),
      readFilter: weeklyLetterAccess.buildReadFilter(context),
    }
  );
  if (!publication) throw new NotFoundError('id', id);
  return publication;
}
