import type { Locale } from '@kvist/contract/auth';
import { html, type Html } from '@kvist/contract/html';
import { renderRichTextHtml } from '@kvist/contract/richTextHtml';
import { toSchoolTime } from '@kvist/contract/time';
import { format } from 'date-fns/format';
import { omit } from 'es-toolkit';

import { FIELD_LABELS, VALUE_LABELS } from './labels';
import { isRecordList, type Archive, type ArchiveAttachment, type ArchiveRecord } from './types';

const ENUM_FIELDS = ['kind', 'level', 'role', 'status'];
const UNLABELLED_FIELDS = ['id', 'title', 'body', 'text', 'attachments'];

const STYLE = html`<style>
  body {
    font:
      16px/1.5 system-ui,
      sans-serif;
    max-width: 46rem;
    margin: 2rem auto;
    padding: 0 1rem;
    overflow-wrap: anywhere;
  }
  article {
    border-top: 1px solid #ccc;
    padding: 0.75rem 0;
  }
  article article {
    margin-left: 1.5rem;
  }
  h3,
  h4,
  p,
  dl,
  figure {
    margin: 0.5rem 0;
  }
  dl {
    display: grid;
    grid-template-columns: 9rem 1fr;
    gap: 0 1rem;
  }
  dt,
  figcaption {
    color: #555;
  }
  dd {
    margin: 0;
  }
  dd,
  .text {
    white-space: pre-wrap;
  }
  img {
    max-width: 100%;
    max-height: 32rem;
  }
</style>`;

interface PageContext {
  locale: Locale;
  pathByMediaId: Record<string, string>;
}

function formatValue(fieldName: string, value: unknown, locale: Locale): string {
  const text = Array.isArray(value) ? value.join('\n') : String(value ?? '');
  if (text && fieldName.endsWith('At')) return format(toSchoolTime(text), 'yyyy-MM-dd HH:mm');
  const isEnum = typeof value === 'boolean' || ENUM_FIELDS.includes(fieldName);
  return (isEnum && VALUE_LABELS[text]?.[locale]) || text;
}

function getFieldLabel(fieldName: string, locale: Locale): string {
  const labels = FIELD_LABELS[fieldName];
  if (!labels) throw new Error(`fieldName (${fieldName}) is missing from FIELD_LABELS`);
  return labels[locale];
}

function renderField({ locale }: PageContext, fieldName: string, value: unknown): Html | undefined {
  const label = getFieldLabel(fieldName, locale);
  const text = isRecordList(value) ? '' : formatValue(fieldName, value, locale);
  return text
    ? html`<dt>${label}</dt>
        <dd>${text}</dd>`
    : undefined;
}

function renderAttachment(context: PageContext, attachment: ArchiveAttachment): Html {
  const { id, kind, fileName, caption } = attachment;
  const url = encodeURI(context.pathByMediaId[id]);
  const image = html`<img src="${url}" alt="${caption ?? fileName}" loading="lazy" />`;
  return html`<figure>
    <a href="${url}">${kind === 'image' ? image : fileName}</a>
    ${caption && html`<figcaption>${caption}</figcaption>`}
  </figure>`;
}

function renderRecord(context: PageContext, record: ArchiveRecord): Html {
  const { title, body, text, attachments } = record;
  const fields = Object.entries(omit(record, UNLABELLED_FIELDS));
  return html`<article>
    ${title && html`<h3>${title}</h3>`}
    <dl>${fields.map(([name, value]) => renderField(context, name, value))}</dl>
    ${body && renderRichTextHtml(body)} ${text && html`<p class="text">${text}</p>`}
    ${attachments?.map(attachment => renderAttachment(context, attachment))}
    ${fields.map(
      ([name, value]) =>
        isRecordList(value) && [
          html`<h4>${getFieldLabel(name, context.locale)}</h4>`,
          value.map(item => renderRecord(context, item)),
        ]
    )}
  </article>`;
}

export function renderArchivePage(
  { title, locale, sections }: Archive,
  pathByMediaId: Record<string, string>
): string {
  const content = Object.entries(sections).map(
    ([name, records]) =>
      records.length > 0 && [
        html`<h2>${getFieldLabel(name, locale)}</h2>`,
        records.map(record => renderRecord({ locale, pathByMediaId }, record)),
      ]
  );
  return html`<!doctype html>
    <html lang="${locale}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title}</title>
        ${STYLE}
      </head>
      <body>
        <h1>${title}</h1>
        ${content}
      </body>
    </html>`.markup;
}
