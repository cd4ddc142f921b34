import { idParamsSchema, pageQuerySchema } from '@kvist/contract/common';
import { mediaPageSchema } from '@kvist/contract/media';
import { groupFilterSchema } from '@kvist/contract/people';
import {
  childPhotoPermissionPageSchema,
  photoPermissionAnswerSchema,
  photoPermissionUpdateSchema,
  photoReviewResultSchema,
} from '@kvist/contract/photoPermission';

import { listPhotoPermissions, savePhotoPermissionAnswer } from './answers';
import { completePhotoReview, listPhotosToReview } from './reviews';
import { PERMISSIONS } from '../../access/permissions';
import { narrowContext } from '../../access/scope';
import { toSinglePage } from '../../db/pagination';
import { registerRoute, type ApiRouter } from '../../http/router';

export function registerPhotoPermissionRoutes(router: ApiRouter): void {
  registerRoute(
    router,
    {
      method: 'put',
      path: '/children/:id/photo-permission',
      permission: PERMISSIONS.answerPhotoPermission,
      schemas: {
        params: idParamsSchema,
        body: photoPermissionUpdateSchema,
        response: photoPermissionAnswerSchema,
      },
    },
    (context, { params, body }) => savePhotoPermissionAnswer(context, params.id, body)
  );

  registerRoute(
    router,
    {
      method: 'get',
      path: '/photo-permissions',
      permission: PERMISSIONS.reviewPhotoPermissions,
      schemas: { query: groupFilterSchema, response: childPhotoPermissionPageSchema },
    },
    async (context, { query }) =>
      toSinglePage(await listPhotoPermissions(narrowContext(context, query)))
  );

  registerRoute(
    router,
    {
      method: 'get',
      path: '/children/:id/photo-review',
      permission: PERMISSIONS.reviewPhotoPermissions,
      schemas: { params: idParamsSchema, query: pageQuerySchema, response: mediaPageSchema },
    },
    (context, { params, query }) => listPhotosToReview(context, params.id, query)
  );

  registerRoute(
    router,
    {
      method: 'post',
      path: '/children/:id/photo-review',
      permission: PERMISSIONS.reviewPhotoPermissions,
      schemas: { params: idParamsSchema, body: photoReviewResultSchema },
    },
    (context, { params, body }) => completePhotoReview(context, params.id, body)
  );
}
