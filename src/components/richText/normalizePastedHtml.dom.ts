function renameElement(element: Element, tagName: string): void {
  const replacement = element.ownerDocument.createElement(tagName);
  replacement.append(...Array.from(element.childNodes));
  element.replaceWith(replacement);
}

/** Word writes a list as paragraphs with an `mso-list` style and the marker as ordinary text. */
function convertWordLists(body: HTMLElement): void {
  for (const paragraph of Array.from(body.querySelectorAll('p[style*="mso-list"]'))) {
    const marker = paragraph.querySelector('[style*="Ignore"]');
    const tagName = /^\s*\w+[.)]/.test(marker?.textContent ?? '') ? 'OL' : 'UL';
    marker?.remove();
    if (paragraph.previousElementSibling?.tagName !== tagName) {
      paragraph.before(body.ownerDocument.createElement(tagName));
    }
    paragraph.previousElementSibling?.append(paragraph);
    renameElement(paragraph, 'li');
  }
}

/** Rewrites the structures that the editor's schema would otherwise flatten or run together. */
export function normalizePastedHtml(html: string): string {
  const { body } = new DOMParser().parseFromString(html, 'text/html');
  convertWordLists(body);
  body.querySelectorAll('h1, h3, h4, h5, h6').forEach(heading => renameElement(heading, 'h2'));
  body
    .querySelectorAll('table, thead, tbody, tfoot, tr, td, th, caption')
    .forEach(part => renameElement(part, 'div'));
  return body.innerHTML;
}
