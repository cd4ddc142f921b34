import type { NotificationType } from './notificationType';
import { ASSESSMENT_NOTIFICATIONS } from '../assessments/notifications';
import { ASSIGNMENT_NOTIFICATIONS } from '../assignments/notifications';
import { ATTENDANCE_NOTIFICATIONS } from '../attendance/notifications';
import { BLOG_NOTIFICATIONS } from '../blog/notifications';
import { DEVELOPMENT_TALK_NOTIFICATIONS } from '../developmentTalks/notifications';
import { HOMEWORK_NOTIFICATIONS } from '../homework/notifications';
import { LEARNING_LOG_NOTIFICATIONS } from '../learningLog/notifications';
import { MESSAGE_NOTIFICATIONS } from '../messages/notifications';
import { PLAN_NOTIFICATIONS } from '../plans/notifications';
import { PRIVACY_NOTIFICATIONS } from '../privacy/notifications';
import { WEEKLY_LETTER_NOTIFICATIONS } from '../weeklyLetters/notifications';

const NOTIFICATION_TYPES: NotificationType[] = [
  ...BLOG_NOTIFICATIONS,
  ...MESSAGE_NOTIFICATIONS,
  ...ATTENDANCE_NOTIFICATIONS,
  ...ASSIGNMENT_NOTIFICATIONS,
  ...HOMEWORK_NOTIFICATIONS,
  ...WEEKLY_LETTER_NOTIFICATIONS,
  ...DEVELOPMENT_TALK_NOTIFICATIONS,
  ...ASSESSMENT_NOTIFICATIONS,
  ...LEARNING_LOG_NOTIFICATIONS,
  ...PLAN_NOTIFICATIONS,
  ...PRIVACY_NOTIFICATIONS,
];

export function getNotificationType(name: string): NotificationType {
  const type = NOTIFICATION_TYPES.find(candidate => candidate.name === name);
  if (!type) throw new Error(`Notification type (${name}) is missing from NOTIFICATION_TYPES`);
  return type;
}
