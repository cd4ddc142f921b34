import {
  blogPostPageSchema,
  blogPostSchema,
  type BlogPost,
  type BlogPostQuery,
} from '@kvist/contract/blog';

import {
  useApiListQuery,
  useListedRecordQuery,
  type ListQueryResult,
  type RecordQueryResult,
} from './api';
import { useFeedQuery } from './feed';
import { useScope } from './scope';

export const BLOG_POSTS_PATH = '/blog-posts';

export type BlogPostFilter = Pick<BlogPostQuery, 'month' | 'status'>;

export function useBlogPostsQuery(filter: BlogPostFilter): ListQueryResult<BlogPost> {
  const { listParams } = useScope();
  return useApiListQuery({
    path: BLOG_POSTS_PATH,
    params: { ...listParams, ...filter },
    schema: blogPostPageSchema,
  });
}

export function useBlogPostQuery(id: string, enabled: boolean = true): RecordQueryResult<BlogPost> {
  const otherItems = useFeedQuery().data?.blogPosts;
  return useListedRecordQuery({
    collectionPath: BLOG_POSTS_PATH,
    id,
    schema: blogPostSchema,
    enabled,
    otherItems,
  });
}
