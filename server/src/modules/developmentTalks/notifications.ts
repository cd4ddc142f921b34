import { STAFF_ROLES } from '@kvist/contract/roles';

import { listChildRecipients } from '../../access/recipients';
import type { Dependencies } from '../../context';
import { queryRows } from '../../db/query';
import type { NotificationAudience, NotificationType } from '../notifications/notificationType';

const TARGET_KIND = 'developmentTalk';

async function findFamilyAudience(
  dependencies: Dependencies,
  id: string
): Promise<NotificationAudience | undefined> {
  const talk = await dependencies
    .db('developmentTalks')
    .where({ id })
    .first('schoolId', 'studentId');
  if (!talk) return undefined;
  const { schoolId, studentId } = talk;
  const recipients = await listChildRecipients(dependencies, {
    schoolId,
    childIds: [studentId],
    roles: ['parent', 'student'],
  });
  return { schoolId, target: { kind: TARGET_KIND, id }, recipients };
}

interface BookingParties {
  talkId: string;
  schoolId: string;
  studentId: string;
  guardianId: string;
  teacherId: string | null;
}

/** The guardian who booked and the teacher who offered the time; never the other guardian. */
async function findBookingAudience(
  dependencies: Dependencies,
  bookingId: string
): Promise<NotificationAudience | undefined> {
  const [booking] = await queryRows<BookingParties>(
    dependencies.db,
    `select talk.id as talk_id, talk.school_id, talk.student_id, booking.guardian_id,
       time_slots.teacher_id
     from time_slot_bookings booking
     join development_talks talk on talk.id = booking.talk_id
     left join time_slots on time_slots.id = booking.time_slot_id
     where booking.id = :bookingId`,
    { bookingId }
  );
  if (!booking) return undefined;
  const { talkId, schoolId, studentId, guardianId, teacherId } = booking;
  const candidates = await listChildRecipients(dependencies, {
    schoolId,
    childIds: [studentId],
    roles: ['parent', ...STAFF_ROLES],
  });
  const recipients = candidates.filter(
    ({ role, userId }) => userId === (role === 'parent' ? guardianId : teacherId)
  );
  return { schoolId, target: { kind: TARGET_KIND, id: talkId }, recipients };
}

export const talkCreated: NotificationType = {
  name: 'developmentTalkCreated',
  category: 'developmentTalks',
  titles: { sv: 'Dags att förbereda utvecklingssamtal', en: 'Time to prepare a development talk' },
  findAudience: findFamilyAudience,
};

export const talkScheduled: NotificationType = {
  name: 'developmentTalkScheduled',
  category: 'developmentTalks',
  titles: {
    sv: 'Tiden för utvecklingssamtalet har uppdaterats',
    en: 'The time of the development talk was updated',
  },
  findAudience: findFamilyAudience,
};

export const talkSummarized: NotificationType = {
  name: 'developmentTalkSummarized',
  category: 'developmentTalks',
  titles: { sv: 'Utvecklingssamtalet är sammanfattat', en: 'The development talk has a summary' },
  findAudience: findFamilyAudience,
};

export const timeSlotBooked: NotificationType = {
  name: 'timeSlotBooked',
  category: 'developmentTalks',
  titles: { sv: 'En samtalstid har bokats', en: 'A time for a talk was booked' },
  findAudience: findBookingAudience,
};

export const bookingCancelled: NotificationType = {
  name: 'timeSlotBookingCancelled',
  category: 'developmentTalks',
  titles: { sv: 'En samtalstid har avbokats', en: 'A time for a talk was cancelled' },
  findAudience: findBookingAudience,
};

export const DEVELOPMENT_TALK_NOTIFICATIONS: NotificationType[] = [
  talkCreated,
  talkScheduled,
  talkSummarized,
  timeSlotBooked,
  bookingCancelled,
];
