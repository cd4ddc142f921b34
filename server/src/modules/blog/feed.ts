import type { ScopeQuery } from '@kvist/contract/common';
import type { Feed } from '@kvist/contract/feed';

import { countUnreadBlogPosts, listBlogPosts } from './queries';
import type { RequestContext } from '../../context';

const FEED_POST_COUNT = 5;

export async function getBlogFeed(
  context: RequestContext,
  query: ScopeQuery
): Promise<Pick<Feed, 'blogPosts' | 'unreadBlogPostCount'>> {
  const { role, schoolKind } = context.principal;
  if (schoolKind !== 'preschool') return { blogPosts: [], unreadBlogPostCount: 0 };
  const [page, unreadBlogPostCount] = await Promise.all([
    listBlogPosts(context, { ...query, status: 'published', limit: FEED_POST_COUNT }),
    role === 'parent' ? countUnreadBlogPosts(context, query) : 0,
  ]);
  return { blogPosts: page.items, unreadBlogPostCount };
}
