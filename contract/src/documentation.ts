import { isRichTextEmpty, type RichText } from './richText';

interface DocumentationContent {
  title: string;
  body: RichText;
  attachmentCount: number;
}

/** A post or log entry needs a title, text or an attachment. */
export function hasContent({ title, body, attachmentCount }: DocumentationContent): boolean {
  return title.trim() !== '' || !isRichTextEmpty(body) || attachmentCount > 0;
}
