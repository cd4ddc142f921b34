import {
  createRichText,
  isAllowedLink,
  isRichTextEmpty,
  type RichText,
  type RichTextBlock,
} from '@kvist/contract/richText';
import { compact } from 'es-toolkit/array';

import { findDocumentFormat } from './documentFormats';

const SUPPORTED_MIME_PREFIXES = [
  'image/',
  'text/',
  'application/msword',
  'application/rtf',
  'application/vnd.ms-excel',
  'application/vnd.ms-powerpoint',
  'application/vnd.oasis.opendocument.',
];

/** True for photos, PDFs, office files and text files. */
export function isSupportedSharedFile(fileName: string, mime: string): boolean {
  if (findDocumentFormat(fileName, mime)) return true;
  return SUPPORTED_MIME_PREFIXES.some(prefix => mime.startsWith(prefix));
}

function toBlocks(text: string): RichTextBlock[] {
  if (!isAllowedLink(text)) return createRichText(text).content;
  return [
    {
      type: 'paragraph',
      content: [{ type: 'text', text, marks: [{ type: 'link', attrs: { href: text } }] }],
    },
  ];
}

/** Appends each text on a new line. */
export function appendSharedTexts(value: string | RichText, texts: string[]): string | RichText {
  if (typeof value === 'string') return compact([value, ...texts]).join('\n');
  const existingBlocks = isRichTextEmpty(value) ? [] : value.content;
  return { ...value, content: [...existingBlocks, ...texts.flatMap(toBlocks)] };
}
