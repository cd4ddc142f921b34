import {
  commentCreateSchema,
  commentPageSchema,
  commentQuerySchema,
  commentSchema,
  commentUpdateSchema,
} from '@kvist/contract/comments';
import { idParamsSchema } from '@kvist/contract/common';

import { getComment, listComments } from './queries';
import { createComment, deleteComment, updateComment } from './service';
import { PERMISSIONS } from '../../access/permissions';
import { applyCreateStatus, registerRoute, type ApiRouter } from '../../http/router';

export function registerCommentRoutes(router: ApiRouter): void {
  const permission = PERMISSIONS.useComments;

  registerRoute(
    router,
    {
      method: 'get',
      path: '/comments',
      permission,
      schemas: { query: commentQuerySchema, response: commentPageSchema },
    },
    (context, { query }) => listComments(context, query)
  );

  registerRoute(
    router,
    {
      method: 'post',
      path: '/comments',
      permission,
      schemas: { body: commentCreateSchema, response: commentSchema },
    },
    async (context, { body, response }) =>
      applyCreateStatus(response, await createComment(context, body))
  );

  registerRoute(
    router,
    {
      method: 'get',
      path: '/comments/:id',
      permission,
      schemas: { params: idParamsSchema, response: commentSchema },
    },
    (context, { params }) => getComment(context, params.id)
  );

  registerRoute(
    router,
    {
      method: 'patch',
      path: '/comments/:id',
      permission,
      schemas: { params: idParamsSchema, body: commentUpdateSchema, response: commentSchema },
    },
    (context, { params, body }) => updateComment(context, params.id, body)
  );

  registerRoute(
    router,
    { method: 'delete', path: '/comments/:id', permission, schemas: { params: idParamsSchema } },
    (context, { params }) => deleteComment(context, params.id)
  );
}
