import { readFile, stat } from 'node:fs/promises';

import { parse } from 'csv-parse/sync';
import { ensureString } from 'ensure-string';
import { maxBy } from 'es-toolkit';
import { fileTypeFromBuffer } from 'file-type';
import readExcelFile from 'read-excel-file/node';

import { throwIfIssues, type ImportIssue } from './importErrors';

const MAX_FILE_BYTES = 50 * 1024 * 1024;
const DELIMITERS = [',', ';', '\t', '|'];
const MAX_HEADER_ROW_NUMBER = 50;

export interface TableFormat<Column extends string> {
  /** Each column's name, with the other headers that mean the same. */
  aliases: Record<Column, string[]>;
  requiredColumns: NoInfer<Column>[];
}

export interface TableRow<Column extends string> {
  location: string;
  /** A column that the file lacks is undefined; an empty cell is ''. */
  cells: Partial<Record<Column, string>>;
}

interface Table<Column extends string> {
  rows: TableRow<Column>[];
  ignoredColumns: string[];
  issues: ImportIssue[];
}

type Grid = string[][];

function toCellText(value: unknown): string {
  if (value instanceof Date) return value.toISOString().slice(0, 10);
  return String(value ?? '')
    .normalize()
    .replace(/[\u200b\ufeff]/g, '')
    .replace(/\s+/g, ' ')
    .trim();
}

function normalizeHeader(header: string): string {
  return header.toLowerCase().replace(/[\s_-]/g, '');
}

function findColumn<Column extends string>(
  { aliases }: TableFormat<Column>,
  header: string
): Column | undefined {
  return (Object.keys(aliases) as Column[]).find(column =>
    [column, ...aliases[column]].map(normalizeHeader).includes(normalizeHeader(header))
  );
}

/** The header is the row with the most known column names; a title can stand above it. */
function findHeader(
  grid: Grid,
  format: TableFormat<string>
): { index: number; matchCount: number } {
  const candidates = grid.slice(0, MAX_HEADER_ROW_NUMBER).map((cells, index) => ({
    index,
    matchCount: cells.filter(cell => findColumn(format, cell)).length,
  }));
  return maxBy(candidates, candidate => candidate.matchCount) ?? { index: 0, matchCount: 0 };
}

function parseCsv(text: string, delimiter: string, rowLimit?: number): Grid {
  const records = parse(text, {
    delimiter,
    to: rowLimit,
    record_delimiter: ['\r\n', '\n', '\r'],
    relax_column_count: true,
    relax_quotes: true,
    ltrim: delimiter !== '\t',
  });
  return records.map(cells => cells.map(toCellText));
}

async function readGrid(content: Buffer, format: TableFormat<string>): Promise<Grid> {
  const countHeaderMatches = (grid: Grid): number => findHeader(grid, format).matchCount;
  const extension = (await fileTypeFromBuffer(content))?.ext ?? '';
  if (extension === 'xlsx') {
    const sheets = await readExcelFile(content);
    const grids = sheets.map(sheet => sheet.data.map(cells => cells.map(toCellText)));
    return maxBy(grids, countHeaderMatches) ?? [];
  }
  if (['cfb', 'ods', 'zip', 'gz', 'pdf'].includes(extension)) {
    throw new Error(`Unsupported file format (${extension}). Save the file as CSV or xlsx.`);
  }
  const text = ensureString(content);
  const delimiter = maxBy(DELIMITERS, candidate =>
    countHeaderMatches(parseCsv(text, candidate, MAX_HEADER_ROW_NUMBER))
  );
  return parseCsv(text, delimiter ?? ',');
}

/** Reads a CSV or xlsx file into rows of trimmed text, keyed by column name. */
export async function readTable<Column extends string>(
  filePath: string,
  format: TableFormat<Column>
): Promise<Table<Column>> {
  const { size } = await stat(filePath);
  if (size > MAX_FILE_BYTES)
    throw new Error(`File size (${size} bytes) exceeds the limit of 50 MB`);
  const grid = await readGrid(await readFile(filePath), format);
  if (grid.length === 0) throw new Error('The file is empty');

  const headerIndex = findHeader(grid, format).index;
  const headers = grid[headerIndex] ?? [];
  const columns = headers.map(header => findColumn(format, header));
  const headerLocation = `row ${headerIndex + 1}`;
  throwIfIssues([
    ...format.requiredColumns
      .filter(column => !columns.includes(column))
      .map(column => ({ location: headerLocation, column, message: 'Required column is missing' })),
    ...headers
      .filter((_, index) => columns[index] && columns.indexOf(columns[index]) < index)
      .map(column => ({ location: headerLocation, column, message: 'Column appears twice' })),
  ]);

  const rows: TableRow<Column>[] = [];
  const issues: ImportIssue[] = [];
  for (const [rowIndex, values] of grid.entries()) {
    if (rowIndex <= headerIndex || values.every(value => value === '')) continue;
    const row: TableRow<Column> = { location: `row ${rowIndex + 1}`, cells: {} };
    for (const [columnIndex, column] of columns.entries()) {
      if (column) row.cells[column] = values[columnIndex] ?? '';
    }
    rows.push(row);
    issues.push(...findCellIssues(row.location, headers, values));
  }
  const ignoredColumns = headers.filter((header, index) => header && !columns[index]);
  return { rows, ignoredColumns, issues };
}

function findCellIssues(location: string, headers: string[], values: string[]): ImportIssue[] {
  return values.flatMap((value, index) => {
    const column = headers[index] || String(index + 1);
    if (value && index >= headers.length) {
      return { location, column, message: 'Value has no header; check for an unquoted separator' };
    }
    if (/[\p{Cc}\ufffd]/u.test(value)) {
      return { location, column, message: 'Undecodable character; save as CSV UTF-8 or xlsx' };
    }
    return [];
  });
}
