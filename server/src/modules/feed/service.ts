import type { ScopeQuery } from '@kvist/contract/common';
import type { Feed } from '@kvist/contract/feed';

import { narrowContext } from '../../access/scope';
import type { RequestContext } from '../../context';
import { getAssessmentFeed } from '../assessments/feed';
import { getAssignmentFeed } from '../assignments/feed';
import { getAttendanceFeed } from '../attendance/feed';
import { getBlogFeed } from '../blog/feed';
import { getDevelopmentTalkFeed } from '../developmentTalks/feed';
import { getHomeworkFeed } from '../homework/feed';
import { getLearningLogFeed } from '../learningLog/feed';
import { getMessageFeed } from '../messages/feed';
import { getPhotoReviewFeed } from '../photoPermission/reviews';
import { getPlanFeed } from '../plans/feed';
import { getWeeklyLetterFeed } from '../weeklyLetters/feed';

type FeedSource = (context: RequestContext, query: ScopeQuery) => Promise<Partial<Feed>>;

const FEED_SOURCES: FeedSource[] = [
  getBlogFeed,
  getPhotoReviewFeed,
  getMessageFeed,
  getAttendanceFeed,
  getAssignmentFeed,
  getHomeworkFeed,
  getWeeklyLetterFeed,
  getDevelopmentTalkFeed,
  getAssessmentFeed,
  getLearningLogFeed,
  getPlanFeed,
];

export async function getFeed(context: RequestContext, query: ScopeQuery): Promise<Feed> {
  // Rejects an out-of-scope groupId or childId even when no source applies to the role.
  narrowContext(context, query);
  const sections = await Promise.all(FEED_SOURCES.map(getSection => getSection(context, query)));
  return Object.assign({}, ...sections);
}
