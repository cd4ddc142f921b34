import type { DriveItem } from '@kvist/contract/drives';
import { compact } from 'es-toolkit';
import { z } from 'zod';

const GOOGLE_MIME_PREFIX = 'application/vnd.google-apps.';
const PDF_FORMAT = { extension: 'pdf', mime: 'application/pdf' };

/** Google's own document types have no content to download, and are exported in these formats. */
export const EXPORT_FORMATS: Partial<Record<string, { extension: string; mime: string }>> = {
  [`${GOOGLE_MIME_PREFIX}document`]: PDF_FORMAT,
  [`${GOOGLE_MIME_PREFIX}presentation`]: PDF_FORMAT,
  [`${GOOGLE_MIME_PREFIX}drawing`]: PDF_FORMAT,
  [`${GOOGLE_MIME_PREFIX}spreadsheet`]: {
    extension: 'xlsx',
    mime: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  },
};

export const googleFileSchema = z.object({
  id: z.string(),
  name: z.string(),
  mimeType: z.string(),
  size: z.coerce.number().optional(),
  modifiedTime: z.string().optional(),
  resourceKey: z.string().optional(),
  shortcutDetails: z
    .object({
      targetId: z.string(),
      targetMimeType: z.string(),
      targetResourceKey: z.string().optional(),
    })
    .optional(),
});

type GoogleFile = z.infer<typeof googleFileSchema>;

function resolveShortcut(file: GoogleFile): GoogleFile {
  if (!file.shortcutDetails) return file;
  const { targetId, targetMimeType, targetResourceKey } = file.shortcutDetails;
  return {
    id: targetId,
    name: file.name,
    mimeType: targetMimeType,
    resourceKey: targetResourceKey,
  };
}

/**
 * The item's id is `<id>` or `<id>/<resourceKey>`. Returns undefined for a type that can be neither
 * downloaded nor exported, such as a form.
 */
export function toDriveItem(file: GoogleFile): DriveItem | undefined {
  const { id, resourceKey, name, mimeType, size, modifiedTime } = resolveShortcut(file);
  const item = { id: compact([id, resourceKey]).join('/'), name, modifiedAt: modifiedTime };
  if (mimeType === `${GOOGLE_MIME_PREFIX}folder`) return { ...item, kind: 'directory' };
  if (mimeType.startsWith(GOOGLE_MIME_PREFIX)) {
    return EXPORT_FORMATS[mimeType] && { ...item, kind: 'document' };
  }
  return { ...item, kind: mimeType.startsWith('image/') ? 'image' : 'document', bytes: size };
}
