import { z } from 'zod';

import { isRichTextEmpty, type RichText } from './richText';

interface DocumentationContent {
  title: string;
  body: RichText;
  attachmentCount: number;
  childQuote?: string;
  perChildNote?: string;
}

/** The query of a delete or restore that can include the record's copies in learning logs. */
export const copyScopeQuerySchema = z.object({ applyToCopies: z.stringbool().default(false) });

export type CopyScope = z.infer<typeof copyScopeQuerySchema>;

/** A post or log entry needs a title, text or an attachment. */
export function hasContent(content: DocumentationContent): boolean {
  const { title, body, attachmentCount, childQuote, perChildNote } = content;
  const hasPlainText = [title, childQuote, perChildNote].some(text => text?.trim());
  return hasPlainText || !isRichTextEmpty(body) || attachmentCount > 0;
}

/** A child's copy gets the photos that the child is tagged in, and every untagged attachment. */
export function isAttachmentForChild(
  { taggedChildIds }: { taggedChildIds: (string | null)[] },
  childId: string
): boolean {
  return taggedChildIds.length === 0 || taggedChildIds.includes(childId);
}
