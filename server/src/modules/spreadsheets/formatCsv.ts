import { stringify } from 'csv-stringify/sync';

/** Values that a spreadsheet would run as a formula are escaped. */
export function formatCsv(columns: string[], rows: unknown[][]): string {
  return stringify([columns, ...rows], { escape_formulas: true });
}
