import type { Locale } from '@kvist/contract/auth';
import ical from 'ical-generator';

import { getDevelopmentTalk } from './queries';
import type { RequestContext } from '../../context';
import { ConflictError } from '../../http/errors';

// Calendars are synced to other services, so an event names no child.
const EVENT_TITLES: Record<Locale, string> = { sv: 'Utvecklingssamtal', en: 'Development talk' };

/** Returns an iCalendar file with the talk's appointments that the principal may see. */
export async function createTalkCalendar(context: RequestContext, id: string): Promise<string> {
  const { db, clock, principal } = context;
  const talk = await getDevelopmentTalk(context, id);
  if (talk.appointments.length === 0) {
    throw new ConflictError('talk_not_scheduled', `id (${id}) has no time`);
  }
  const [user, school] = await Promise.all([
    db('users').where({ id: principal.userId }).first<{ locale: Locale }>('locale'),
    db('schools').where({ id: principal.schoolId }).first<{ name: string }>('name'),
  ]);
  return ical({
    prodId: { company: 'Kvist', product: 'Kvist' },
    events: talk.appointments.map(({ timeSlotId, startsAt, endsAt, location }) => ({
      id: timeSlotId ?? talk.id,
      sequence: talk.version,
      stamp: clock.getCurrentTime(),
      start: new Date(startsAt),
      end: new Date(endsAt),
      summary: EVENT_TITLES[user.locale],
      location: [school.name, location].filter(Boolean).join(', '),
    })),
  }).toString();
}
