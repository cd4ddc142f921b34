import type { Page, PageQuery, ScopeQuery } from '@kvist/contract/common';
import type { TimeSlot } from '@kvist/contract/timeSlots';
import type { Knex } from 'knex';

import { buildTimeSlotFilter } from '../../access/developmentTalks';
import { buildIdentityFilter } from '../../access/people';
import { narrowContext } from '../../access/scope';
import type { DatabaseContext, RequestContext } from '../../context';
import { buildKeysetFilter, toPage } from '../../db/pagination';
import { buildSql, joinFilters, queryRows } from '../../db/query';

const IS_BOOKED_SQL = 'exists (select from active_bookings where time_slot_id = time_slots.id)';

/** Matches future time slots that neither a booking nor a time set for their teacher occupies. */
export function buildAvailableFilter({ db, clock }: DatabaseContext): Knex.Raw {
  return buildSql(
    db,
    `(time_slots.starts_at > :now and not ${IS_BOOKED_SQL} and not exists (
        select from development_talks other
        where other.teacher_id = time_slots.teacher_id and other.held_at is null
          and other.scheduled_at < time_slots.ends_at
          and other.scheduled_at + other.duration_minutes * interval '1 minute'
            > time_slots.starts_at))`,
    { now: clock.getCurrentTime() }
  );
}

/** Lists the time slots that match `filter` and that the principal may see, earliest first. */
export function selectTimeSlots(
  context: RequestContext,
  filter: Knex.Raw,
  rowLimit: number
): Promise<TimeSlot[]> {
  return queryRows<TimeSlot>(
    context.db,
    `select time_slots.id, time_slots.starts_at, time_slots.ends_at, time_slots.location,
       teacher.display_name as teacher_name,
       (select json_build_object('talkId', talk.id,
           'studentName', student.display_name, 'guardianName', guardian.display_name)
        from active_bookings booking
        join development_talks talk on talk.id = booking.talk_id
        join users student on student.id = talk.student_id
        join users guardian on guardian.id = booking.guardian_id
        where booking.time_slot_id = time_slots.id) as booking
     from time_slots
     left join users teacher on teacher.id = time_slots.teacher_id and :identityFilter
     where :accessFilter and :filter
     order by time_slots.starts_at, time_slots.id limit :rowLimit`,
    {
      filter,
      rowLimit,
      accessFilter: buildTimeSlotFilter(context),
      identityFilter: buildIdentityFilter(context, 'teacher'),
    }
  );
}

/** Lists the available time slots and, for staff, the booked ones that have not ended. */
export async function listTimeSlots(
  context: RequestContext,
  query: PageQuery & ScopeQuery
): Promise<Page<TimeSlot>> {
  const { db, clock } = context;
  const { cursor, limit } = query;
  const filter = joinFilters(db, [
    buildSql(db, `time_slots.ends_at > :now and (${IS_BOOKED_SQL} or :availableFilter)`, {
      now: clock.getCurrentTime(),
      availableFilter: buildAvailableFilter(context),
    }),
    buildKeysetFilter(db, { columns: 'time_slots.starts_at, time_slots.id', order: 'asc', cursor }),
  ]);
  const timeSlots = await selectTimeSlots(narrowContext(context, query), filter, limit + 1);
  return toPage(timeSlots, limit, timeSlot => timeSlot.startsAt);
}
