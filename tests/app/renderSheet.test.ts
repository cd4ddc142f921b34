import { renderSheet } from '../../src/screens/documents/renderer/renderSheet';

function renderRows(data) {
  return renderSheet({ sheet: 'Blad 1', data }, { locale: 'sv', truncationNotice: 'Avkortat' });
}

test.each([
  ['<b>', '&lt;b&gt;'],
  [0.1 + 0.2, '0,3'],
  [new Date('2027-01-11T00:00Z'), '2027-01-11'],
  [new Date('2027-01-11T08:30Z'), '2027-01-11 08:30'],
  [new Date('1899-12-30T08:30Z'), '08:30'],
])('shows the cell %p as %p', (value, expectedText) => {
  expect(renderRows([[value]])).toContain(`>${expectedText}</td>`);
});

test('omits an empty row and keeps the numbers of the others', () => {
  expect(renderRows([['a'], [null], ['b']]).match(/(?<=scope="row">)\d+/g)).toEqual(['1', '3']);
});

test.each([
  [20_000, false],
  [20_001, true],
])('marks a sheet of %i cells as truncated: %s', (rowCount, expectedIsTruncated) => {
  expect(renderRows(Array(rowCount).fill(['a'])).includes('Avkortat')).toBe(expectedIsTruncated);
});
