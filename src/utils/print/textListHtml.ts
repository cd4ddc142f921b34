import { html, type Html } from '@kvist/contract/html';

/** Renders a heading and a bullet list, or nothing when `texts` is empty. */
export function renderTextListHtml(title: string, texts: string[]): Html {
  if (texts.length === 0) return html``;
  return html`<h2>${title}</h2>
    <ul>
      ${texts.map(text => html`<li>${text}</li>`)}
    </ul>`;
}
