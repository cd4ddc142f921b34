import type { Locale } from '@kvist/contract/auth';
import type { Media } from '@kvist/contract/media';
import type { RichText } from '@kvist/contract/richText';

export type ArchiveAttachment = Pick<Media, 'id' | 'kind' | 'fileName' | 'caption'>;

export interface ArchiveRecord {
  title?: string;
  body?: RichText;
  text?: string | null;
  attachments?: ArchiveAttachment[];
  /** Any other field is a scalar, a list of strings or a list of records, shown with its label. */
  [fieldName: string]: unknown;
}

/** The content of a ZIP file, already filtered for its reader. */
export interface Archive {
  title: string;
  locale: Locale;
  sections: Record<string, ArchiveRecord[]>;
}

export function isRecordList(value: unknown): value is ArchiveRecord[] {
  return Array.isArray(value) && typeof value[0] === 'object';
}
