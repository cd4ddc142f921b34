import { useTranslation } from 'react-i18next';

import type { HomeContext, HomeSource } from './homeSource';
import { assessmentHomeSource } from './sources/assessments';
import { assignmentHomeSource } from './sources/assignments';
import { attendanceHomeSource } from './sources/attendance';
import { blogHomeSource } from './sources/blog';
import { developmentTalkHomeSource } from './sources/developmentTalks';
import { homeworkHomeSource } from './sources/homework';
import { learningLogHomeSource } from './sources/learningLog';
import { messageHomeSource } from './sources/messages';
import { peopleHomeSource } from './sources/people';
import { photoPermissionHomeSource } from './sources/photoPermission';
import { planHomeSource } from './sources/plans';
import { privacyHomeSource } from './sources/privacy';
import { searchHomeSource } from './sources/search';
import { weeklyLetterHomeSource } from './sources/weeklyLetters';
import { useFormatters } from '../../hooks/format';
import { useOpenLink } from '../../hooks/navigation';
import { useScope } from '../../hooks/scope';

/** In display order. */
export const HOME_SOURCES: HomeSource[] = [
  messageHomeSource,
  attendanceHomeSource,
  assignmentHomeSource,
  homeworkHomeSource,
  weeklyLetterHomeSource,
  developmentTalkHomeSource,
  assessmentHomeSource,
  learningLogHomeSource,
  planHomeSource,
  blogHomeSource,
  photoPermissionHomeSource,
  peopleHomeSource,
  searchHomeSource,
  privacyHomeSource,
];

export function useHomeContext(): HomeContext {
  const { t } = useTranslation();
  return { t, scope: useScope(), formatters: useFormatters(), openLink: useOpenLink() };
}
