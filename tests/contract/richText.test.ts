import { createRichText, extractPlainText, richTextInputSchema } from '@kvist/contract/richText';
import fc from 'fast-check';
import { expect, test } from 'vitest';

function createLinkDocument(href) {
  const text = { type: 'text', text: 'länk', marks: [{ type: 'link', attrs: { href } }] };
  return { type: 'doc', content: [{ type: 'paragraph', content: [text] }] };
}

function createNestedDocument(depth) {
  let block = { type: 'paragraph' };
  for (let level = 1; level < depth; level += 1) block = { type: 'blockquote', content: [block] };
  return { type: 'doc', content: [block] };
}

test('converts any plain text to a valid document and back', () => {
  const property = fc.property(fc.array(fc.string({ unit: 'grapheme' })), lines => {
    const text = lines.join('\n');
    expect(extractPlainText(richTextInputSchema.parse(createRichText(text)))).toBe(text);
  });
  fc.assert(property, { seed: 1 });
});

test.each([
  ['https://example.se/a', true],
  ['mailto:sara@example.se', true],
  ['tel:+46701234567', true],
  ['javascript:alert(1)', false],
  ['data:text/html,x', false],
  ['file:///etc/hosts', false],
])('validates href %s as %s', (href, expected) => {
  expect(richTextInputSchema.safeParse(createLinkDocument(href)).success).toBe(expected);
});

test.each([
  [50_000, true],
  [50_001, false],
])('validates a text of %i characters as %s', (length, expected) => {
  expect(richTextInputSchema.safeParse(createRichText('a'.repeat(length))).success).toBe(expected);
});

test.each([
  [10, true],
  [11, false],
])('validates a nesting depth of %i as %s', (depth, expected) => {
  expect(richTextInputSchema.safeParse(createNestedDocument(depth)).success).toBe(expected);
});

test('rejects a node type outside the schema', () => {
  expect(richTextInputSchema.safeParse({ type: 'doc', content: [{ type: 'image' }] }).success).toBe(
    false
  );
});
