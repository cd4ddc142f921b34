import { z } from 'zod';

import { MAX_RICH_TEXT_DEPTH, MAX_RICH_TEXT_LENGTH } from './limits';

export type RichTextMark =
  { type: 'bold' } | { type: 'italic' } | { type: 'link'; attrs: { href: string } };

export type RichTextInline =
  { type: 'text'; text: string; marks?: RichTextMark[] } | { type: 'hardBreak' };

export interface RichTextListItem {
  type: 'listItem';
  content: RichTextBlock[];
}

export type RichTextBlock =
  | { type: 'paragraph'; content?: RichTextInline[] }
  | { type: 'heading'; attrs?: { level: number }; content?: RichTextInline[] }
  | { type: 'blockquote'; content: RichTextBlock[] }
  | { type: 'bulletList'; content: RichTextListItem[] }
  | { type: 'orderedList'; attrs?: { start: number }; content: RichTextListItem[] };

export interface RichText {
  type: 'doc';
  content: RichTextBlock[];
}

type RichTextNode = RichText | RichTextBlock | RichTextListItem | RichTextInline;

export function isAllowedLink(href: string): boolean {
  return /^(https?:\/\/|mailto:|tel:)\S{1,2000}$/i.test(href);
}

/** Returns the text of `node`, with one line per paragraph, heading and list item. */
export function extractPlainText(node: RichTextNode): string {
  switch (node.type) {
    case 'text':
      return node.text;
    case 'hardBreak':
      return '\n';
    case 'paragraph':
    case 'heading':
      return (node.content ?? []).map(extractPlainText).join('');
    default:
      return node.content.map(extractPlainText).join('\n');
  }
}

export function isRichTextEmpty(document: RichText): boolean {
  return extractPlainText(document).trim() === '';
}

/** Converts plain text to a document with one paragraph per line. */
export function createRichText(text: string): RichText {
  return {
    type: 'doc',
    content: text
      .split(/\r?\n/)
      .map(line =>
        line
          ? { type: 'paragraph', content: [{ type: 'text', text: line }] }
          : { type: 'paragraph' }
      ),
  };
}

export function createHeading(text: string): RichTextBlock {
  return { type: 'heading', attrs: { level: 2 }, content: [{ type: 'text', text }] };
}

function getBlockDepth(node: RichTextBlock | RichTextListItem): number {
  if (node.type === 'paragraph' || node.type === 'heading') return 1;
  const childDepths = node.content.map(getBlockDepth);
  return 1 + childDepths.reduce((maxDepth, depth) => Math.max(maxDepth, depth), 0);
}

const markSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('bold') }),
  z.object({ type: z.literal('italic') }),
  z.object({
    type: z.literal('link'),
    attrs: z.object({
      href: z.string().refine(isAllowedLink, 'href must be an http, https, mailto or tel URL'),
    }),
  }),
]);

const inlineContentSchema = z
  .array(
    z.discriminatedUnion('type', [
      z.object({
        type: z.literal('text'),
        text: z.string().min(1),
        marks: z.array(markSchema).max(3).optional(),
      }),
      z.object({ type: z.literal('hardBreak') }),
    ])
  )
  .optional();

const blockContentSchema = z.array(z.lazy(() => blockSchema)).min(1);

const listContentSchema = z
  .array(z.object({ type: z.literal('listItem'), content: blockContentSchema }))
  .min(1);

const blockSchema: z.ZodType<RichTextBlock, RichTextBlock> = z
  .discriminatedUnion('type', [
    z.object({ type: z.literal('paragraph'), content: inlineContentSchema }),
    z.object({
      type: z.literal('heading'),
      attrs: z.object({ level: z.int().min(1).max(6) }).optional(),
      content: inlineContentSchema,
    }),
    z.object({ type: z.literal('blockquote'), content: blockContentSchema }),
    z.object({ type: z.literal('bulletList'), content: listContentSchema }),
    z.object({
      type: z.literal('orderedList'),
      attrs: z.object({ start: z.int() }).optional(),
      content: listContentSchema,
    }),
  ])
  .meta({ id: 'RichTextBlock' });

/** The structure alone, for responses. Requests use `richTextInputSchema`, which adds limits. */
export const richTextSchema: z.ZodType<RichText, RichText> = z.object({
  type: z.literal('doc'),
  content: z.array(blockSchema),
});

export const richTextInputSchema = richTextSchema.superRefine((document, context) => {
  const textLength = extractPlainText(document).length;
  if (textLength > MAX_RICH_TEXT_LENGTH) {
    context.addIssue({
      code: 'too_big',
      origin: 'string',
      maximum: MAX_RICH_TEXT_LENGTH,
      message: `Text length (${textLength}) exceeds ${MAX_RICH_TEXT_LENGTH} characters`,
    });
  }
  if (document.content.some(block => getBlockDepth(block) > MAX_RICH_TEXT_DEPTH)) {
    context.addIssue({
      code: 'custom',
      params: { errorCode: 'rich_text_too_deep' },
      message: `Nesting depth exceeds ${MAX_RICH_TEXT_DEPTH} levels`,
    });
  }
});
