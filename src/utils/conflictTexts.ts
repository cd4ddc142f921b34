import { richTextSchema, type RichText, type RichTextBlock } from '@kvist/contract/richText';
import { compact, uniq } from 'es-toolkit/array';
import { isEqual } from 'es-toolkit/predicate';

export type TextFields = Record<string, string | RichText>;

/** Every rich text field is compared too. Other strings are ids, dates and enum values. */
const PLAIN_TEXT_FIELD_NAMES = [
  'title',
  'subject',
  'body',
  'text',
  'comment',
  'childQuote',
  'staffNote',
  'summary',
];

export function pickTextFields(values: Record<string, unknown>, fieldNames: string[]): TextFields {
  const fields: TextFields = {};
  for (const name of fieldNames) {
    const value = values[name];
    const richText = richTextSchema.safeParse(value).data;
    if (richText) fields[name] = richText;
    else if (typeof value === 'string' && PLAIN_TEXT_FIELD_NAMES.includes(name))
      fields[name] = value;
  }
  return fields;
}

/** Returns the index at which the section that contains `blocks[index]` ends. */
function findSectionEnd(blocks: RichTextBlock[], index: number): number {
  const headingIndex = blocks.findIndex(
    (block, other) => other > index && block.type === 'heading'
  );
  return headingIndex === -1 ? blocks.length : headingIndex;
}

/** Adds each block that only `local` has to the end of the section in which it was written. */
function mergeRichText(remote: RichText, local: RichText): RichText {
  const content = [...remote.content];
  let sectionEnd = findSectionEnd(content, -1);
  for (const block of local.content) {
    const isSameBlock = (other: RichTextBlock): boolean => isEqual(block, other);
    const headingIndex = block.type === 'heading' ? content.findIndex(isSameBlock) : -1;
    if (headingIndex !== -1) {
      sectionEnd = findSectionEnd(content, headingIndex);
    } else if (!remote.content.some(isSameBlock)) {
      content.splice(sectionEnd, 0, block);
      sectionEnd += 1;
    }
  }
  return { type: 'doc', content };
}

export function mergePlainText(remote: string, local: string): string {
  return uniq(compact([remote, local])).join(' / ');
}

function mergeText(remote: TextFields[string], local: TextFields[string]): TextFields[string] {
  if (typeof remote === 'object' && typeof local === 'object') return mergeRichText(remote, local);
  return mergePlainText(String(remote), String(local));
}

/** Keeps the text of both versions: the remote text, then whatever only the local one has. */
export function mergeTextFields(remote: TextFields, local: TextFields): TextFields {
  return Object.fromEntries(
    Object.entries(local).map(([name, text]) => [
      name,
      name in remote ? mergeText(remote[name], text) : text,
    ])
  );
}
