import { pptxToHtml } from '@jvmr/pptx-to-html';
import { renderAsync } from 'docx-preview';
import DOMPurify from 'dompurify';
import readXlsxFile from 'read-excel-file/universal';

import type { RenderOptions } from '../rendererBridge';
import { renderSheet } from './renderSheet';

const CONTENT_SECURITY_POLICY =
  "default-src 'none'; style-src 'unsafe-inline'; img-src data:; font-src data:";
// The width of an A4 page inside its margins, in CSS pixels.
const PRINT_WIDTH = 670;

const COMMON_STYLES = `
  @page { margin: 16mm; }
  html { -webkit-text-size-adjust: none; -webkit-print-color-adjust: exact; }
  body { margin: 0; font-family: system-ui, sans-serif; }
  @media screen {
    html { overflow: hidden; }
    body { width: max-content; padding: 0 16px; overflow: hidden; }
    body > section { margin: 16px auto; background: white; box-shadow: 0 1px 4px #0004; }
  }
  @media print { body > section + section { break-before: page; } }`;

const DOCX_STYLES = `
  @media print {
    section.docx { display: block !important; width: auto !important; min-height: 0 !important; padding: 0 !important; }
    section.docx > header, section.docx > footer { margin: 0 !important; min-height: 0 !important; }
  }`;

const XLSX_STYLES = `
  @media screen { section { padding: 16px; } }
  h2 { margin: 0 0 12px; font-size: 17px; }
  table { border-collapse: collapse; font-size: 14px; }
  th, td { max-width: 320px; padding: 6px 10px; border: 1px solid lightgray; white-space: pre-wrap; }
  th { background: whitesmoke; font-weight: normal; }
  .number { text-align: right; }
  @media print { table { font-size: 11px; } td { overflow-wrap: anywhere; } }`;

/** Uploaded files are untrusted. The result has no scripts or links, and loads nothing. */
function buildHtmlDocument(untrustedBody: string, styles: string): string {
  const body = DOMPurify.sanitize(untrustedBody, {
    // Keeps leading <style> elements, which a parser would move to the head.
    FORCE_BODY: true,
    FORBID_TAGS: ['a', 'form'],
  });
  return `<!doctype html><html><head><meta charset="utf-8">
    <meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">
    <style>${COMMON_STYLES}${styles}</style></head><body>${body}</body></html>`;
}

/** docx-preview adds a page when a page break precedes a paragraph that starts a page itself. */
function removeBlankPages(container: HTMLElement): void {
  for (const page of container.querySelectorAll('section')) {
    if (!page.textContent.trim() && !page.querySelector('img, svg, table')) page.remove();
  }
}

export async function renderDocx(data: ArrayBuffer): Promise<string> {
  const container = document.createElement('div');
  await renderAsync(data, container, container, {
    inWrapper: false,
    useBase64URL: true,
    // An alt chunk is embedded HTML.
    renderAltChunks: false,
  });
  removeBlankPages(container);
  // Word's bullets are private-use characters of Symbol and Wingdings, which phones lack.
  return buildHtmlDocument(container.innerHTML.replace(/[\uf0a7\uf0b7]/g, '•'), DOCX_STYLES);
}

export async function renderPptx(data: ArrayBuffer): Promise<string> {
  const slides = await pptxToHtml(data);
  if (slides.length === 0) throw new Error('The presentation has no slides');
  const slideWidth = Number(slides[0].match(/width: ([\d.]+)px/)?.[1] ?? PRINT_WIDTH);
  return buildHtmlDocument(
    slides.map(slide => `<section>${slide}</section>`).join(''),
    `@media print { section { zoom: ${PRINT_WIDTH / slideWidth}; } }`
  );
}

export async function renderXlsx(data: ArrayBuffer, options: RenderOptions): Promise<string> {
  const sheets = await readXlsxFile(data);
  return buildHtmlDocument(sheets.map(sheet => renderSheet(sheet, options)).join(''), XLSX_STYLES);
}
