export interface ImportIssue {
  /** Where the value came from, such as `row 12`. */
  location: string;
  column: string;
  message: string;
}

export function throwIfIssues(
  issues: ImportIssue[],
  columnLabel: 'column' | 'field' = 'column'
): void {
  if (issues.length === 0) return;
  const collator = new Intl.Collator('en', { numeric: true });
  const lines = issues
    .toSorted((left, right) => collator.compare(left.location, right.location))
    .map(({ location, column, message }) => `  ${location}, ${columnLabel} ${column}: ${message}`);
  throw new Error([`Nothing was imported. Errors: ${issues.length}`, ...lines].join('\n'));
}
