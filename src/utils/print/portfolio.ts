import type { LinkedGoal } from '@kvist/contract/goals';
import { html, type Html } from '@kvist/contract/html';
import type { LogEntry } from '@kvist/contract/learningLog';
import { renderRichTextHtml } from '@kvist/contract/richTextHtml';
import { compact, uniq } from 'es-toolkit/array';

import { isImage } from '../attachments';
import type { PrintDocument, RenderPhotos } from './printDocument';

/** The portfolio's texts, in the user's language. */
interface PortfolioText {
  heading: string;
  schoolName: string;
  formatDate(date: string): string;
  formatGoal(goal: LinkedGoal): string;
  formatAttachment(fileName: string): string;
}

function renderCover(entries: LogEntry[], text: PortfolioText, renderPhotos: RenderPhotos): Html {
  const dates = uniq([entries[0].occurredOn, entries[entries.length - 1].occurredOn]);
  const photos = entries.flatMap(entry => entry.media).filter(isImage);
  return html`<div class="cover">
    <h1>${entries[0].ownerName}</h1>
    <h2>${text.heading}</h2>
    <p>${text.schoolName}</p>
    <p class="muted">${dates.map(text.formatDate).join(' – ')}</p>
    ${renderPhotos(photos.slice(-1))}
  </div>`;
}

function renderEntry(entry: LogEntry, text: PortfolioText, renderPhotos: RenderPhotos): Html {
  const { title, perChildNote, childQuote, goals, media } = entry;
  const documents = media.filter(item => !isImage(item));
  return html`<div class="section">
    <h2>${title || text.formatDate(entry.occurredOn)}</h2>
    <p class="muted">
      ${compact([title && text.formatDate(entry.occurredOn), entry.authorName]).join(' · ')}
    </p>
    ${renderRichTextHtml(entry.body)} ${perChildNote && html`<p>${perChildNote}</p>`}
    ${childQuote && html`<blockquote>”${childQuote}”</blockquote>`} ${renderPhotos(media)}
    ${documents.map(({ fileName }) => html`<p class="muted">${text.formatAttachment(fileName)}</p>`)}
    <div>${goals.map(goal => html`<span class="tag">${text.formatGoal(goal)}</span>`)}</div>
  </div>`;
}

/** `entries` must be non-empty and oldest first. */
export function createPortfolioDocument(entries: LogEntry[], text: PortfolioText): PrintDocument {
  return {
    title: `${text.heading} ${entries[0].ownerName}`,
    media: entries.flatMap(entry => entry.media),
    renderBody: renderPhotos =>
      html`${renderCover(entries, text, renderPhotos)}
      ${entries.map(entry => renderEntry(entry, text, renderPhotos))}`,
  };
}
