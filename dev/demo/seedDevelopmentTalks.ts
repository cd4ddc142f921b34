import { randomUUID } from 'node:crypto';

import type { DevelopmentTalk } from '@kvist/contract/developmentTalks';
import { addDaysToDate, toSchoolDate, toSchoolInstant } from '@kvist/contract/time';
import { listTimeSlotStarts, type TimeSlot } from '@kvist/contract/timeSlots';
import { getMondayOfDate } from '@kvist/contract/weeks';
import type { Dependencies, RequestContext } from '@kvist/server/context';
import { saveTalkAnswer } from '@kvist/server/modules/developmentTalks/answers';
import { bookTimeSlot } from '@kvist/server/modules/developmentTalks/bookings';
import { createDevelopmentTalk } from '@kvist/server/modules/developmentTalks/creation';
import { createTimeSlotBatch } from '@kvist/server/modules/developmentTalks/timeSlots';
import { updateDevelopmentTalk } from '@kvist/server/modules/developmentTalks/updates';
import { listLogEntries } from '@kvist/server/modules/learningLog/queries';

import { createDemoContext, getDemoGroupId, getDemoUserId } from './demoContext';
import { DEMO_TALK_ROUNDS, type DemoTalk, type DemoTalkRound } from './developmentTalks';
import { developmentTalks as translations } from '../../src/i18n/translations/developmentTalks';

const DURATION_MINUTES = 30;
const PREVIOUS_TALK_DAYS_AGO = 119;

async function createTalk(context: RequestContext, studentId: string): Promise<DevelopmentTalk> {
  const texts = Object.values(translations.sv.talks.defaultQuestions[context.principal.schoolKind]);
  const questions = texts.map(text => ({ id: randomUUID(), text }));
  return (await createDevelopmentTalk(context, { id: randomUUID(), studentId, questions })).record;
}

/** Offers the afternoons of next week's Tuesday and Thursday. */
async function seedTimeSlots(
  dependencies: Dependencies,
  round: DemoTalkRound
): Promise<TimeSlot[]> {
  const context = await createDemoContext(dependencies, { ...round, daysAgo: 3 });
  const monday = getMondayOfDate(toSchoolDate(dependencies.clock.getCurrentTime()));
  const startTimes = [addDaysToDate(monday, 8), addDaysToDate(monday, 10)].flatMap(date =>
    listTimeSlotStarts(
      toSchoolInstant(date, '14:30'),
      toSchoolInstant(date, '16:30'),
      DURATION_MINUTES
    )
  );
  const { record } = await createTimeSlotBatch(context, {
    id: randomUUID(),
    groupId: await getDemoGroupId(context, round.group),
    startTimes,
    durationMinutes: DURATION_MINUTES,
    location: round.location,
  });
  return record;
}

async function seedPreviousTalk(
  dependencies: Dependencies,
  round: DemoTalkRound,
  studentId: string,
  outcome: DemoTalk['previousTalk']
): Promise<void> {
  const context = await createDemoContext(dependencies, {
    ...round,
    daysAgo: PREVIOUS_TALK_DAYS_AGO,
    time: '15:00',
  });
  const { id } = await createTalk(context, studentId);
  const scheduledAt = context.clock.getCurrentTime().toISOString();
  await updateDevelopmentTalk(context, id, {
    ...outcome,
    version: 1,
    status: 'held',
    scheduledAt,
    location: round.location,
  });
  await updateDevelopmentTalk(context, id, { version: 2, status: 'closed' });
}

async function seedOpenTalk(
  dependencies: Dependencies,
  round: DemoTalkRound,
  studentId: string
): Promise<DevelopmentTalk> {
  const context = await createDemoContext(dependencies, { ...round, daysAgo: 3 });
  const { id, version } = await createTalk(context, studentId);
  const { items } = await listLogEntries(context, {
    ownerUserId: studentId,
    status: 'published',
    limit: 2,
  });
  return updateDevelopmentTalk(context, id, { version, logEntryIds: items.map(entry => entry.id) });
}

async function seedRound(dependencies: Dependencies, round: DemoTalkRound): Promise<void> {
  const timeSlots = await seedTimeSlots(dependencies, round);
  const createFamilyContext = (username: string): Promise<RequestContext> =>
    createDemoContext(dependencies, { username, daysAgo: 1, schoolKind: round.schoolKind });

  for (const [rosterId, { answers = {}, booking, previousTalk }] of Object.entries(round.talks)) {
    const studentId = await getDemoUserId(dependencies, rosterId);
    if (previousTalk) await seedPreviousTalk(dependencies, round, studentId, previousTalk);
    const { id: talkId, questions } = await seedOpenTalk(dependencies, round, studentId);
    for (const [username, texts] of Object.entries(answers)) {
      const context = await createFamilyContext(username);
      for (const [index, text] of texts.entries()) {
        await saveTalkAnswer(context, { talkId, questionId: questions[index].id, text });
      }
    }
    if (booking) {
      const context = await createFamilyContext(booking.username);
      await bookTimeSlot(context, talkId, timeSlots[booking.timeSlotIndex].id);
    }
  }
}

export async function seedDevelopmentTalks(dependencies: Dependencies): Promise<void> {
  for (const round of DEMO_TALK_ROUNDS) await seedRound(dependencies, round);
}
