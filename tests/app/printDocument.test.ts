import { createRichText } from '@kvist/contract/richText';
import { renderRichTextHtml } from '@kvist/contract/richTextHtml';

import { renderPrintDocument } from '../../src/utils/print/printDocument';

test('keeps markup in a title and a body as text', () => {
  const text = '<script>alert(1)</script>';

  const markup = renderPrintDocument(
    { title: text, media: [], renderBody: () => renderRichTextHtml(createRichText(text)) },
    new Map()
  );

  expect(markup).not.toContain('<script>');
  expect(markup).toContain('<p>&lt;script&gt;alert(1)&lt;/script&gt;</p>');
});
