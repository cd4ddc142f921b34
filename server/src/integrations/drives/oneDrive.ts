import type { DriveItem, DriveItemQuery } from '@kvist/contract/drives';
import { compact } from 'es-toolkit';
import { z } from 'zod';

import { DriveRefusedError, DriveUnavailableError } from './driveErrors';
import { createDriveHttpClient } from './driveHttp';
import { createDriveOAuthClient, type DriveClientOptions } from './driveOAuthClient';
import type { DriveProvider } from './driveProvider';
import { ValidationError } from '../../http/errors';

const itemTargetSchema = z.object({
  id: z.string(),
  size: z.number().optional(),
  parentReference: z.object({ driveId: z.string().optional() }).optional(),
  file: z.object({ mimeType: z.string().nullish() }).optional(),
  folder: z.object({}).optional(),
});
const itemSchema = itemTargetSchema.extend({
  name: z.string(),
  lastModifiedDateTime: z.string().optional(),
  remoteItem: itemTargetSchema.optional(),
});
const itemListSchema = z.object({
  value: z.array(itemSchema),
  '@odata.nextLink': z.string().optional(),
});
const errorSchema = z.object({ error: z.object({ code: z.string() }) });

const ITEM_FIELDS = Object.keys(itemSchema.shape).join(',');

function toRefusalError(body: unknown): Error {
  const code = errorSchema.safeParse(body).data?.error.code ?? 'unknown';
  return code === 'activityLimitReached'
    ? new DriveUnavailableError()
    : new DriveRefusedError(code);
}

/** The item's id is `<driveId>/<id>`. Returns undefined for a package, such as a notebook. */
function toDriveItem(graphItem: z.infer<typeof itemSchema>): DriveItem | undefined {
  const { id, parentReference, file, folder, size } = graphItem.remoteItem ?? graphItem;
  const item = {
    id: compact([parentReference?.driveId, id]).join('/'),
    name: graphItem.name,
    modifiedAt: graphItem.lastModifiedDateTime,
  };
  if (folder) return { ...item, kind: 'directory' };
  if (!file) return undefined;
  return { ...item, kind: file.mimeType?.startsWith('image/') ? 'image' : 'document', bytes: size };
}

function buildItemPath(itemId: string): string {
  if (!itemId.includes('/')) return `/me/drive/items/${itemId}`;
  const [driveId, id] = itemId.split('/');
  return `/drives/${driveId}/items/${id}`;
}

function buildListPath({ query, parentId }: DriveItemQuery): string {
  if (query) return `/me/drive/search(q='${encodeURIComponent(query.replaceAll("'", "''"))}')`;
  return `${parentId ? buildItemPath(parentId) : '/me/drive/root'}/children`;
}

export function createOneDrive(options: DriveClientOptions): DriveProvider {
  const { apiUrl } = options;
  const http = createDriveHttpClient(toRefusalError);

  return {
    ...createDriveOAuthClient(options, {
      scope: 'offline_access Files.Read',
      prompt: 'select_account',
    }),

    async listItems(accessToken, query) {
      const { cursor, limit } = query;
      // The cursor is Graph's next link. It comes from the app, and is fetched with the token.
      if (cursor && !cursor.startsWith(`${apiUrl}/`)) {
        throw new ValidationError({ cursor: 'Expected the nextCursor of a previous page' });
      }
      const url = cursor || `${apiUrl}${buildListPath(query)}?$top=${limit}&$select=${ITEM_FIELDS}`;
      const headers = { Authorization: `Bearer ${accessToken}` };
      const page = await http.fetchJson(url, headers, itemListSchema);
      return {
        items: compact(page.value.map(toDriveItem)),
        nextCursor: page['@odata.nextLink'] ?? null,
      };
    },

    async getFile(accessToken, itemId) {
      const url = `${apiUrl}${buildItemPath(itemId)}`;
      const headers = { Authorization: `Bearer ${accessToken}` };
      const item = await http.fetchJson(`${url}?$select=${ITEM_FIELDS}`, headers, itemSchema);
      if (!item.file) throw new DriveRefusedError('notAFile');
      return {
        fileName: item.name,
        bytes: item.size,
        download: () => http.download(`${url}/content`, headers),
      };
    },
  };
}
