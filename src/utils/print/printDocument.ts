import { html, type Html } from '@kvist/contract/html';
import type { Media } from '@kvist/contract/media';

import { COLORS } from '../../theme/tokens';

/** Renders the photos among `media` as a grid. They must be listed in `PrintDocument.media`. */
export type RenderPhotos = (media: Media[]) => Html;

export interface PrintDocument {
  /** The document's title and the PDF's file name. */
  title: string;
  /** Every photo that the body shows. Its thumbnail is downloaded, if it has one. */
  media: Media[];
  renderBody: (renderPhotos: RenderPhotos) => Html;
}

const { text, muted, border, primary } = COLORS.light;

const STYLES = `
  @page { size: A4; margin: 16mm; }
  body { margin: 0; color: ${text}; font: 11pt/1.45 -apple-system, Roboto, Arial, sans-serif;
    overflow-wrap: anywhere; -webkit-print-color-adjust: exact; }
  h1, h2, h3 { margin: 14pt 0 4pt; line-height: 1.2; break-after: avoid; }
  h1 { margin-top: 0; font-size: 24pt; }
  h2 { font-size: 15pt; }
  h3 { font-size: 12pt; }
  p, ul, ol { margin: 0 0 6pt; }
  li p { margin: 0; }
  a { color: ${primary}; }
  blockquote { margin: 6pt 0; padding: 8pt 12pt; border-radius: 8pt; break-inside: avoid;
    background: ${COLORS.light['accent-tint']}; }
  table { width: 100%; border-collapse: collapse; }
  th, td { padding: 4pt 6pt; border-bottom: 0.5pt solid ${border}; text-align: left; }
  figure { display: inline-block; width: 48%; margin: 4pt 2% 4pt 0; vertical-align: top;
    break-inside: avoid; }
  .photos { orphans: 1; widows: 1; }
  figure img { max-width: 100%; max-height: 70mm; border-radius: 6pt; }
  .full-page figure { width: 100%; margin: 0; }
  .full-page img { width: 100%; max-height: 250mm; object-fit: contain; }
  figcaption, .muted { color: ${muted}; font-size: 9.5pt; }
  .tag { display: inline-block; margin: 0 4pt 4pt 0; padding: 2pt 7pt; border-radius: 6pt;
    font-size: 9pt; color: ${primary}; background: ${COLORS.light['primary-tint']}; }
  .cover { padding-top: 60mm; text-align: center; break-after: page; }
  .section { margin-top: 12pt; border-top: 0.5pt solid ${border}; break-inside: avoid; }
`;

export function renderPrintDocument(
  { title, renderBody }: PrintDocument,
  dataUriByMediaId: Map<string, string>
): string {
  const renderPhotos: RenderPhotos = media => {
    const figures = media
      .filter(({ id }) => dataUriByMediaId.has(id))
      .map(
        ({ id, caption }) =>
          html`<figure>
            <img alt="" src="${dataUriByMediaId.get(id)}" />
            <figcaption>${caption}</figcaption>
          </figure>`
      );
    return html`<div class="photos">${figures}</div>`;
  };
  return html`<!doctype html>
    <html>
      <head>
        <meta charset="utf-8" />
        <title>${title}</title>
        <style>
          ${{ markup: STYLES }}
        </style>
      </head>
      <body>
        ${renderBody(renderPhotos)}
      </body>
    </html>`.markup;
}
