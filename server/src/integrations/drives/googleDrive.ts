import type { DriveItem } from '@kvist/contract/drives';
import { compact } from 'es-toolkit';
import { z } from 'zod';

import { DriveRefusedError, DriveUnavailableError, ReconnectRequiredError } from './driveErrors';
import { createDriveHttpClient } from './driveHttp';
import { createDriveOAuthClient, type DriveClientOptions } from './driveOAuthClient';
import type { DriveProvider } from './driveProvider';
import { EXPORT_FORMATS, googleFileSchema, toDriveItem } from './googleDriveFiles';
import { HttpError } from '../../http/errors';

const ROOT_ID = 'root';
const SHARED_WITH_ME: DriveItem = { id: 'sharedWithMe', kind: 'sharedWithMe', name: '' };
const FILE_FIELDS = Object.keys(googleFileSchema.shape).join(',');

const fileListSchema = z.object({
  files: z.array(googleFileSchema),
  nextPageToken: z.string().optional(),
});
const driveListSchema = z.object({
  drives: z.array(z.object({ id: z.string(), name: z.string() })),
});
const errorSchema = z.object({
  error: z.object({ errors: z.array(z.object({ reason: z.string() })) }),
});

function toRefusalError(body: unknown): Error {
  const reason = errorSchema.safeParse(body).data?.error.errors[0]?.reason ?? 'unknown';
  switch (reason) {
    case 'rateLimitExceeded':
    case 'userRateLimitExceeded':
      return new DriveUnavailableError();
    case 'insufficientPermissions':
      return new ReconnectRequiredError();
    case 'exportSizeLimitExceeded':
      return new HttpError(413, 'drive_export_too_large', 'Google exports at most 10 MB');
    default:
      return new DriveRefusedError(reason);
  }
}

function getFileId(itemId: string): string {
  return itemId.split('/')[0];
}

function buildHeaders(accessToken: string, itemId: string): Record<string, string> {
  return {
    Authorization: `Bearer ${accessToken}`,
    ...(itemId.includes('/') && { 'X-Goog-Drive-Resource-Keys': itemId }),
  };
}

function buildSearchTerm(parentId: string, query: string | undefined): string {
  if (query) return `name contains '${query.replace(/[\\']/g, '\\$&')}'`;
  if (parentId === SHARED_WITH_ME.id) return 'sharedWithMe=true';
  return `'${getFileId(parentId)}' in parents`;
}

export function createGoogleDrive(options: DriveClientOptions): DriveProvider {
  const http = createDriveHttpClient(toRefusalError);

  function buildUrl(path: string, parameters: Record<string, string>): string {
    return `${options.apiUrl}${path}?${new URLSearchParams(parameters)}`;
  }

  async function listSharedDirectories(accessToken: string): Promise<DriveItem[]> {
    const url = buildUrl('/drives', { pageSize: '100' });
    const { drives } = await http.fetchJson(
      url,
      buildHeaders(accessToken, ROOT_ID),
      driveListSchema
    );
    return [SHARED_WITH_ME, ...drives.map(drive => ({ ...drive, kind: 'directory' as const }))];
  }

  return {
    ...createDriveOAuthClient(options, {
      scope: 'https://www.googleapis.com/auth/drive.readonly',
      access_type: 'offline',
      // Google issues a refresh token only when it has shown the consent page.
      prompt: 'select_account consent',
    }),

    async listItems(accessToken, { parentId = ROOT_ID, query, cursor, limit }) {
      const url = buildUrl('/files', {
        q: `${buildSearchTerm(parentId, query)} and trashed=false`,
        fields: `nextPageToken,files(${FILE_FIELDS})`,
        orderBy: 'folder,name_natural',
        pageSize: String(limit),
        corpora: 'allDrives',
        supportsAllDrives: 'true',
        includeItemsFromAllDrives: 'true',
        ...(cursor && { pageToken: cursor }),
      });
      const isFirstRootPage = parentId === ROOT_ID && !query && !cursor;
      const page = await http.fetchJson(url, buildHeaders(accessToken, parentId), fileListSchema);
      const sharedDirectories = isFirstRootPage ? await listSharedDirectories(accessToken) : [];
      return {
        items: [...sharedDirectories, ...compact(page.files.map(toDriveItem))],
        nextCursor: page.nextPageToken ?? null,
      };
    },

    async getFile(accessToken, itemId) {
      const path = `/files/${getFileId(itemId)}`;
      const headers = buildHeaders(accessToken, itemId);
      const metadataUrl = buildUrl(path, { fields: FILE_FIELDS, supportsAllDrives: 'true' });
      const { name, mimeType, size } = await http.fetchJson(metadataUrl, headers, googleFileSchema);

      const exportFormat = EXPORT_FORMATS[mimeType];
      if (exportFormat) {
        const exportUrl = buildUrl(`${path}/export`, { mimeType: exportFormat.mime });
        return {
          fileName: `${name}.${exportFormat.extension}`,
          download: () => http.download(exportUrl, headers),
        };
      }
      const contentUrl = buildUrl(path, { alt: 'media', supportsAllDrives: 'true' });
      return { fileName: name, bytes: size, download: () => http.download(contentUrl, headers) };
    },
  };
}
