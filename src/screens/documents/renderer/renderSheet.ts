import { html, type Html } from '@kvist/contract/html';
import { range } from 'es-toolkit/math';
import type { Row, Sheet } from 'read-excel-file/universal';

import type { RenderOptions } from '../rendererBridge';

const MAX_COLUMN_COUNT = 100;
const MAX_CELL_COUNT = 20_000;

/** Returns A for index 0, Z for 25 and AA for 26. */
function getColumnName(index: number): string {
  const letter = String.fromCharCode('A'.charCodeAt(0) + (index % 26));
  return index < 26 ? letter : getColumnName(Math.floor(index / 26) - 1) + letter;
}

/** Cells have no time zone and are read as UTC. A time without a date falls before 1900. */
function formatDate(value: Date): string {
  const [date, time] = value.toISOString().slice(0, 16).split('T');
  if (value.getUTCFullYear() < 1900) return time;
  return time === '00:00' ? date : `${date} ${time}`;
}

function renderCell(value: Row[number], locale: string): Html {
  if (typeof value === 'number') {
    const text = value.toLocaleString(locale, { useGrouping: false, maximumFractionDigits: 6 });
    return html`<td class="number">${text}</td>`;
  }
  const text = value instanceof Date ? formatDate(value) : String(value ?? '');
  return html`<td>${text}</td>`;
}

export function renderSheet(
  { sheet: name, data }: Sheet,
  { locale, truncationNotice }: Pick<RenderOptions, 'locale' | 'truncationNotice'>
): string {
  const fullColumnCount = data[0]?.length ?? 0;
  const columnCount = Math.min(fullColumnCount, MAX_COLUMN_COUNT);
  const filledRows = [...data.entries()].filter(([, row]) => row.some(value => value !== null));
  const rows = filledRows.slice(0, MAX_CELL_COUNT / columnCount).map(([index, row]) => {
    const cells = row.slice(0, columnCount).map(value => renderCell(value, locale));
    return html`<tr>
      <th scope="row">${index + 1}</th>
      ${cells}
    </tr>`;
  });
  const columnHeaders = range(columnCount).map(index => html`<th>${getColumnName(index)}</th>`);
  const isTruncated = rows.length < filledRows.length || columnCount < fullColumnCount;
  return html`<section>
    <h2>${name}</h2>
    ${isTruncated && html`<p>${truncationNotice}</p>`}
    <table>
      <tr>
        <td></td>
        ${columnHeaders}
      </tr>
      ${rows}
    </table>
  </section>`.markup;
}
