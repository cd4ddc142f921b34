import { hasBeenHeld, type DevelopmentTalk } from '@kvist/contract/developmentTalks';

import { bookingCancelled, timeSlotBooked } from './notifications';
import { getDevelopmentTalk, lockDevelopmentTalk, type DevelopmentTalkRow } from './queries';
import { buildAvailableFilter } from './timeSlotQueries';
import { lockTimeSlot } from './timeSlots';
import { buildCancellableBookingFilter } from '../../access/developmentTalks';
import { narrowContext } from '../../access/scope';
import type { RequestContext } from '../../context';
import { queryRows, runInTransaction } from '../../db/query';
import { ConflictError, NotFoundError } from '../../http/errors';
import { recordAuditEvent } from '../audit/events';
import { enqueueNotification } from '../notifications/enqueueNotification';

type TalkState = Pick<DevelopmentTalkRow, 'id' | 'status'>;

function requireUnlockedBookings(talk: TalkState): void {
  if (hasBeenHeld(talk)) {
    throw new ConflictError('talk_held', `bookings of id (${talk.id}) are locked at status held`);
  }
}

async function replaceBooking(
  transaction: RequestContext,
  talk: DevelopmentTalkRow,
  timeSlotId: string
): Promise<void> {
  const { db, clock, principal } = transaction;
  requireUnlockedBookings(talk);
  await lockTimeSlot(narrowContext(transaction, { childId: talk.studentId }), timeSlotId);
  // A statement of its own, so that it sees a booking that committed while the lock was awaited.
  const isAvailable = await db('timeSlots')
    .where({ id: timeSlotId })
    .where(buildAvailableFilter(transaction))
    .first('id');
  if (!isAvailable) {
    throw new ConflictError('time_slot_taken', `timeSlotId (${timeSlotId}) is not available`);
  }

  const now = clock.getCurrentTime();
  const key = { talkId: talk.id, guardianId: principal.userId };
  await db('activeBookings').where(key).update({ cancelledAt: now });
  const [booking] = await db('timeSlotBookings')
    .insert({ ...key, timeSlotId, createdAt: now })
    .returning('id');
  // `version` stays, so that a booking never conflicts with a summary that staff are writing.
  await db('developmentTalks').where({ id: talk.id }).update({ status: 'scheduled' });
  await enqueueNotification(transaction, timeSlotBooked, booking.id);
  await recordAuditEvent(transaction, 'developmentTalk.book', talk.id);
}

/** Books a time slot for the guardian, and frees the one that they had. */
export function bookTimeSlot(
  context: RequestContext,
  talkId: string,
  timeSlotId: string
): Promise<DevelopmentTalk> {
  return runInTransaction(context, async transaction => {
    const { db, principal } = transaction;
    const talk = await lockDevelopmentTalk(transaction, talkId);
    const isRetry = await db('activeBookings')
      .where({ talkId, timeSlotId, guardianId: principal.userId })
      .first('id');
    if (!isRetry) await replaceBooking(transaction, talk, timeSlotId);
    return getDevelopmentTalk(transaction, talkId);
  });
}

export function cancelBooking(context: RequestContext, timeSlotId: string): Promise<void> {
  return runInTransaction(context, async transaction => {
    const { db, clock } = transaction;
    const [talk] = await queryRows<TalkState & { bookingId: string }>(
      db,
      `select development_talks.id, development_talks.status, booking.id as booking_id
       from active_bookings booking
       join development_talks on development_talks.id = booking.talk_id
       join time_slots on time_slots.id = booking.time_slot_id
       where time_slots.id = :timeSlotId and :accessFilter
       for update of development_talks`,
      { timeSlotId, accessFilter: buildCancellableBookingFilter(transaction) }
    );
    if (!talk) throw new NotFoundError('timeSlotId', timeSlotId);
    requireUnlockedBookings(talk);
    await db('activeBookings')
      .where({ id: talk.bookingId })
      .update({ cancelledAt: clock.getCurrentTime() });
    await enqueueNotification(transaction, bookingCancelled, talk.bookingId);
    await recordAuditEvent(transaction, 'developmentTalk.cancelBooking', talk.id);
  });
}
