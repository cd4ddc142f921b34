import type { ComponentType } from 'react';

import type { ScreenDefinitions } from './screenDefinition';
import type { ScreenName } from '../types/navigation';
import { ADMIN_SCREENS } from './screens/admin';
import { ASSESSMENT_SCREENS } from './screens/assessments';
import { ASSIGNMENT_SCREENS } from './screens/assignments';
import { ATTENDANCE_SCREENS } from './screens/attendance';
import { BLOG_SCREENS } from './screens/blog';
import { CORE_SCREENS } from './screens/core';
import { DEVELOPMENT_TALK_SCREENS } from './screens/developmentTalks';
import { DOCUMENT_SCREENS } from './screens/documents';
import { HOMEWORK_SCREENS } from './screens/homework';
import { LEARNING_LOG_SCREENS } from './screens/learningLog';
import { MESSAGE_SCREENS } from './screens/messages';
import { NOTIFICATION_SCREENS } from './screens/notifications';
import { PLAN_SCREENS } from './screens/plans';
import { SEARCH_SCREENS } from './screens/search';
import { SHARE_SCREENS } from './screens/shares';
import { WEEKLY_LETTER_SCREENS } from './screens/weeklyLetters';

export const SCREENS: ScreenDefinitions = {
  ...ADMIN_SCREENS,
  ...BLOG_SCREENS,
  ...CORE_SCREENS,
  ...MESSAGE_SCREENS,
  ...ATTENDANCE_SCREENS,
  ...ASSIGNMENT_SCREENS,
  ...HOMEWORK_SCREENS,
  ...WEEKLY_LETTER_SCREENS,
  ...DEVELOPMENT_TALK_SCREENS,
  ...ASSESSMENT_SCREENS,
  ...LEARNING_LOG_SCREENS,
  ...NOTIFICATION_SCREENS,
  ...DOCUMENT_SCREENS,
  ...PLAN_SCREENS,
  ...SEARCH_SCREENS,
  ...SHARE_SCREENS,
};

export const SCREEN_NAMES = Object.keys(SCREENS) as ScreenName[];

/** `ScreenDefinitions` has already checked each component against its own params. */
export function getScreenComponent(name: ScreenName): ComponentType {
  return SCREENS[name].component as ComponentType;
}
