import {
  blogPostCreateSchema,
  blogPostPageSchema,
  blogPostQuerySchema,
  blogPostSchema,
  blogPostUpdateSchema,
} from '@kvist/contract/blog';
import { idParamsSchema } from '@kvist/contract/common';
import { copyScopeQuerySchema } from '@kvist/contract/documentation';
import { readReceiptPageSchema } from '@kvist/contract/readReceipts';

import { getBlogPost, getBlogPostPublication, listBlogPosts } from './queries';
import { createBlogPost, updateBlogPost } from './service';
import { BLOG_PERMISSIONS, blogPostAccess } from '../../access/blog';
import { toSinglePage } from '../../db/pagination';
import { applyCreateStatus, registerRoute, type ApiRouter } from '../../http/router';
import { deleteDocumentation, restoreDocumentation } from '../learningLog/copies';
import { listReadReceipts, markRecordRead } from '../records/readReceipts';

export function registerBlogRoutes(router: ApiRouter): void {
  registerRoute(
    router,
    {
      method: 'get',
      path: '/blog-posts',
      permission: BLOG_PERMISSIONS.read,
      schemas: { query: blogPostQuerySchema, response: blogPostPageSchema },
    },
    (context, { query }) => listBlogPosts(context, query)
  );

  registerRoute(
    router,
    {
      method: 'post',
      path: '/blog-posts',
      permission: BLOG_PERMISSIONS.write,
      schemas: { body: blogPostCreateSchema, response: blogPostSchema },
    },
    async (context, { body, response }) =>
      applyCreateStatus(response, await createBlogPost(context, body))
  );

  registerRoute(
    router,
    {
      method: 'get',
      path: '/blog-posts/:id',
      permission: BLOG_PERMISSIONS.read,
      schemas: { params: idParamsSchema, response: blogPostSchema },
    },
    (context, { params }) => getBlogPost(context, params.id)
  );

  registerRoute(
    router,
    {
      method: 'patch',
      path: '/blog-posts/:id',
      permission: BLOG_PERMISSIONS.write,
      schemas: { params: idParamsSchema, body: blogPostUpdateSchema, response: blogPostSchema },
    },
    (context, { params, body }) => updateBlogPost(context, params.id, body)
  );

  registerRoute(
    router,
    {
      method: 'delete',
      path: '/blog-posts/:id',
      permission: BLOG_PERMISSIONS.write,
      schemas: { params: idParamsSchema, query: copyScopeQuerySchema },
    },
    (context, { params, query }) =>
      deleteDocumentation(context, blogPostAccess, { ...params, ...query })
  );

  registerRoute(
    router,
    {
      method: 'post',
      path: '/blog-posts/:id/restore',
      permission: BLOG_PERMISSIONS.write,
      schemas: { params: idParamsSchema, query: copyScopeQuerySchema, response: blogPostSchema },
    },
    async (context, { params, query }) => {
      await restoreDocumentation(context, blogPostAccess, { ...params, ...query });
      return getBlogPost(context, params.id);
    }
  );

  registerRoute(
    router,
    {
      method: 'post',
      path: '/blog-posts/:id/read',
      permission: BLOG_PERMISSIONS.markRead,
      schemas: { params: idParamsSchema },
    },
    async (context, { params }) =>
      markRecordRead(context, await getBlogPostPublication(context, params.id))
  );

  registerRoute(
    router,
    {
      method: 'get',
      path: '/blog-posts/:id/read-receipts',
      permission: BLOG_PERMISSIONS.listReadReceipts,
      schemas: { params: idParamsSchema, response: readReceiptPageSchema },
    },
    async (context, { params }) => {
      const publication = await getBlogPostPublication(context, params.id);
      return toSinglePage(await listReadReceipts(context, publication));
    }
  );
}
