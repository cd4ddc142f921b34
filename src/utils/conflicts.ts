import { richTextSchema, type RichText, type RichTextBlock } from '@kvist/contract/richText';
import { union } from 'es-toolkit/array';
import { pick, pickBy } from 'es-toolkit/object';
import { isEqual } from 'es-toolkit/predicate';
import { z } from 'zod';

export type TextFields = Record<string, string | RichText>;

/** Every rich text field is compared too. Other strings are ids, dates and enum values. */
const PLAIN_TEXT_FIELD_NAMES = ['title', 'body', 'text', 'childQuote', 'staffNote', 'summary'];

/** The choices that a conflict must not lose, for the records that have them. */
const settingsSchema = z
  .object({
    startDate: z.string(),
    endDate: z.string(),
    date: z.string(),
    goalIds: z.array(z.string()),
    matrixId: z.string().nullable(),
    planId: z.string().nullable(),
    responsibleUserId: z.string().nullable(),
    isDone: z.boolean(),
  })
  .partial();

export type RecordSettings = z.infer<typeof settingsSchema>;

export function pickSettings(
  values: Record<string, unknown>,
  fieldNames: string[]
): RecordSettings {
  return settingsSchema.safeParse(pick(values, fieldNames)).data ?? {};
}

/** Keeps the goals of both versions, and each remote choice that the local version leaves unset. */
export function mergeSettings(remote: RecordSettings, local: RecordSettings): RecordSettings {
  const merged: RecordSettings = { ...remote, ...pickBy(local, Boolean) };
  return local.goalIds
    ? { ...merged, goalIds: union(remote.goalIds ?? [], local.goalIds) }
    : merged;
}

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

function mergeText(remote: TextFields[string], local: TextFields[string]): TextFields[string] {
  if (typeof remote === 'object' && typeof local === 'object') return mergeRichText(remote, local);
  return [...new Set([remote, local])].filter(Boolean).join(' / ');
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
