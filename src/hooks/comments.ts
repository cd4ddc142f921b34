import { commentPageSchema, type Comment, type CommentParent } from '@kvist/contract/comments';
import { MAX_PAGE_SIZE } from '@kvist/contract/limits';

import { useApiListQuery, useApiMutation, type ApiMutation, type ListQueryResult } from './api';

export const COMMENTS_PATH = '/comments';

export function useCommentsQuery(parent: CommentParent): ListQueryResult<Comment> {
  return useApiListQuery({
    path: COMMENTS_PATH,
    params: { ...parent, limit: MAX_PAGE_SIZE },
    schema: commentPageSchema,
  });
}

export function useDeleteCommentMutation(): ApiMutation<string> {
  return useApiMutation({
    buildRequest: id => ({ method: 'delete', path: `${COMMENTS_PATH}/${id}` }),
  });
}
