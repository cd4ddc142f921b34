import { parsePersonalNumber } from '@kvist/server/modules/roster/personalNumber';
import { readRosterFile } from '@kvist/server/modules/roster/rosterFile';
import { expect, test } from 'vitest';
import writeExcelFile from 'write-excel-file/node';

import { writeTemporaryFile } from '../support/server/cli';

const HEADER = 'id,name,birth_date,role,school,school_kind,group,protected';
const ROW = 'c1,Åsa Öberg,2022-05-14,child,Ängen,preschool,Ekorren,yes';
const CSV = `${HEADER}\n${ROW}\n`;
const EXCEL_CSV = CSV.replaceAll(',', ';').replaceAll('\n', '\r\n');
const EXPECTED_ENTRY = {
  personId: 'c1',
  role: 'child',
  person: { name: 'Åsa Öberg', birthDate: '2022-05-14', isProtected: true },
  school: { name: 'Ängen', kind: 'preschool' },
  group: { name: 'Ekorren' },
};

async function readContent(content) {
  return readRosterFile(await writeTemporaryFile(content));
}

test.each([
  ['a clean file', CSV],
  ['semicolons, CRLF and a BOM', `\ufeff${EXCEL_CSV}`],
  ['Windows-1252', Buffer.from(EXCEL_CSV, 'latin1')],
  ['UTF-16 with tabs', Buffer.from(`\ufeff${CSV.replaceAll(',', '\t')}`, 'utf16le')],
  ['decomposed letters', CSV.normalize('NFD')],
  ['a title and empty rows', `Barn, våren 2027\n\n${HEADER}\n,,,\n${ROW}\n\n`],
  ['surrounding spaces', CSV.replaceAll(',', ' , ')],
  [
    'Swedish headers and values in another order',
    'Roll;ID;Namn;Skola;Skolform;Grupp;Skyddad;Födelsedatum\nBarn;c1;Åsa Öberg;Ängen;Förskola;Ekorren;Ja;2022-05-14',
  ],
])('reads %s', async (_, content) => {
  expect(await readContent(content)).toMatchObject({ entries: [EXPECTED_ENTRY], issues: [] });
});

test('keeps empty cells in a tab-separated file', async () => {
  const { entries } = await readContent(CSV.replace('2022-05-14', '').replaceAll(',', '\t'));

  expect(entries).toMatchObject([{ role: 'child', person: { birthDate: undefined } }]);
});

test('reads xlsx with a date cell', async () => {
  const cells = ROW.split(',').with(2, { value: new Date('2022-05-14'), format: 'yyyy-mm-dd' });

  const roster = await readContent(await writeExcelFile([HEADER.split(','), cells]).toBuffer());

  expect(roster.entries).toMatchObject([EXPECTED_ENTRY]);
});

test('names the ignored columns', async () => {
  expect((await readContent(`${HEADER},allergi\n${ROW},nötter`)).ignoredColumns).toEqual([
    'allergi',
  ]);
});

test('names a missing required column', async () => {
  await expect(readContent(CSV.replace('protected', 'sekretess'))).rejects.toThrow(
    'column protected: Required column is missing'
  );
});

test('lists every invalid cell with its row and column', async () => {
  const { issues } = await readContent(
    `${CSV}c2,Bo,14/5/2022,rektor,Ängen,preschool,Ekorren,\nc3,Li,,child,,preschool,Ekorren,`
  );

  expect(issues).toMatchObject([
    { location: 'row 3', column: 'birth_date' },
    { location: 'row 3', column: 'role' },
    { location: 'row 4', column: 'school' },
  ]);
});

test.each([
  ['800113-9297', { digits: '198001139297', birthDate: '1980-01-13' }],
  ['19800113 9297', { digits: '198001139297', birthDate: '1980-01-13' }],
  ['198502862397', { digits: '198502862397', birthDate: '1985-02-26' }],
  ['198000602394', { digits: '198000602394' }],
  ['20160101TF10', { birthDate: '2016-01-01' }],
  ['198001139298', undefined],
  ['1,98001E+11', undefined],
])('parses the identity number %s', (text, expected) => {
  expect(parsePersonalNumber(text)).toEqual(expected);
});
