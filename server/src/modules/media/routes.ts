import { pipeline } from 'node:stream/promises';

import { idParamsSchema } from '@kvist/contract/common';
import { mediaSchema, mediaUploadSchema } from '@kvist/contract/media';
import contentDisposition from 'content-disposition';

import { receiveUpload } from './multipart';
import { createMedia, createRotatedCopy, getMedia, openMedia } from './service';
import { contentParamsSchema, requireValidSignature, signatureQuerySchema } from './signedUrls';
import { PERMISSIONS } from '../../access/permissions';
import { parseInput } from '../../http/input';
import { applyCreateStatus, registerRoute, type ApiRouter } from '../../http/router';

/** A list that scrolls past an image cancels its download, which is no server error. */
function ignoreClientAbort(error: NodeJS.ErrnoException): void {
  if (error.code !== 'ERR_STREAM_PREMATURE_CLOSE') throw error;
}

export function registerMediaRoutes(router: ApiRouter): void {
  registerRoute(
    router,
    {
      method: 'post',
      path: '/media',
      permission: PERMISSIONS.useMedia,
      schemas: { multipartFields: mediaUploadSchema, response: mediaSchema },
    },
    (context, { request, response }) =>
      receiveUpload(request, response, async filePath => {
        const upload = parseInput(mediaUploadSchema, request.body);
        return applyCreateStatus(response, await createMedia(context, upload, filePath));
      })
  );

  registerRoute(
    router,
    {
      method: 'get',
      path: '/media/:id',
      permission: PERMISSIONS.useMedia,
      schemas: { params: idParamsSchema, response: mediaSchema },
    },
    (context, { params }) => getMedia(context, params.id)
  );

  registerRoute(
    router,
    {
      method: 'post',
      path: '/media/:id/rotated-copy',
      permission: PERMISSIONS.useMedia,
      schemas: { params: idParamsSchema, body: idParamsSchema, response: mediaSchema },
    },
    async (context, { params, body, response }) =>
      applyCreateStatus(response, await createRotatedCopy(context, params.id, body.id))
  );

  registerRoute(
    router,
    {
      method: 'get',
      path: '/media/:id/content/:variant',
      permission: 'public',
      schemas: { params: contentParamsSchema, query: signatureQuerySchema },
    },
    async (dependencies, { params, query, response }) => {
      requireValidSignature(dependencies, params.id, query);
      const { media, stream } = await openMedia(dependencies, params.id, params.variant);
      response.set({
        'Content-Type': media.mime,
        'Content-Disposition': contentDisposition(media.fileName, {
          type: media.kind === 'image' ? 'inline' : 'attachment',
          fallback: media.fileName.replace(/[^\x20-\x7e]/g, '_'),
        }),
        'Content-Security-Policy': "default-src 'none'; sandbox",
        'Cache-Control': 'private, max-age=600',
      });
      await pipeline(stream, response).catch(ignoreClientAbort);
    }
  );
}
