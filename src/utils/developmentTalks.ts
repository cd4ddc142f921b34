import {
  hasBeenHeld,
  type DevelopmentTalkListItem,
  type TalkStatus,
} from '@kvist/contract/developmentTalks';
import type { Role } from '@kvist/contract/roles';
import { orderBy, partition, sortBy } from 'es-toolkit/array';

/**
 * A talk stays `scheduled` after a cancellation, and after the other guardian's booking, which is
 * private. Someone who has no time is shown `preparing`.
 */
export function getDisplayedStatus({ status, scheduledAt }: DevelopmentTalkListItem): TalkStatus {
  return status === 'scheduled' && !scheduledAt ? 'preparing' : status;
}

export function countOwnAnswers({ answerCounts }: DevelopmentTalkListItem, role: Role): number {
  return role === 'student' ? answerCounts.student : answerCounts.guardian;
}

/** Scheduled talks by time, then the unscheduled by name, then the held ones, latest first. */
export function sortTalks(talks: DevelopmentTalkListItem[]): DevelopmentTalkListItem[] {
  const [held, open] = partition(talks, hasBeenHeld);
  const [scheduled, unscheduled] = partition(open, talk => talk.scheduledAt !== null);
  return [
    ...sortBy(scheduled, ['scheduledAt']),
    ...unscheduled.sort((first, second) =>
      first.studentName.localeCompare(second.studentName, 'sv')
    ),
    ...orderBy(held, ['heldAt'], ['desc']),
  ];
}

/** A student never sees a guardian's booking, so their talk can have a time that they lack. */
export function getNoTimeKey(role: Role): 'talks.askAboutTime' | 'talks.noTime' {
  return role === 'student' ? 'talks.askAboutTime' : 'talks.noTime';
}
