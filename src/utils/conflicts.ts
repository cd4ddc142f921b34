import { richTextSchema, type RichText } from '@kvist/contract/richText';
import { isEqual } from 'es-toolkit/predicate';

export type TextFields = Record<string, string | RichText>;

/** Every rich text field is compared too. Other strings are ids, dates and enum values. */
const PLAIN_TEXT_FIELD_NAMES = ['title', 'body', 'text', 'childQuote', 'staffNote', 'summary'];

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

function mergeText(remote: TextFields[string], local: TextFields[string]): TextFields[string] {
  if (typeof remote === 'object' && typeof local === 'object') {
    const addedBlocks = local.content.filter(
      block => !remote.content.some(other => isEqual(block, other))
    );
    return { type: 'doc', content: [...remote.content, ...addedBlocks] };
  }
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
