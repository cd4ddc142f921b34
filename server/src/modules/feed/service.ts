import type { ScopeQuery } from '@kvist/contract/common';
import type { Feed } from '@kvist/contract/feed';

import { narrowContext } from '../../access/scope';
import type { RequestContext } from '../../context';
import { getBlogFeed } from '../blog/feed';
import { getPhotoReviewFeed } from '../photoPermission/reviews';

type FeedSource = (context: RequestContext, query: ScopeQuery) => Promise<Partial<Feed>>;

const FEED_SOURCES: FeedSource[] = [getBlogFeed, getPhotoReviewFeed];

export async function getFeed(context: RequestContext, query: ScopeQuery): Promise<Feed> {
  // Rejects an out-of-scope groupId or childId even when no source applies to the role.
  narrowContext(context, query);
  const sections = await Promise.all(FEED_SOURCES.map(getSection => getSection(context, query)));
  return Object.assign({}, ...sections);
}
