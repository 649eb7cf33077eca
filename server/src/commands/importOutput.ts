import type {ImportOptions, ImportResult} from '@keelmark/core';

function formatSection(title: string, lines: readonly string[]): string[] {
  return lines.length === 0 ? [] : [`${title}:`, ...lines.map(line => `  ${line}`)];
}

/** Formats `result` for a terminal. The last line has the counts. */
export function formatImportResult(result: ImportResult, options: ImportOptions): string {
  const {created, updated, unchanged, rejected, granted} = result;
  const counts = [
    `${created} created`,
    `${updated} updated`,
    `${unchanged} unchanged`,
    `${rejected.length} rejected`,
    ...(options.grantAccess ? [`${granted} grants added`] : []),
  ].join(', ');
  return [
    ...formatSection(
      'Columns',
      Object.entries(result.columns).map(([field, heading]) => `${field}: ${heading}`),
    ),
    ...formatSection('Columns not read', result.ignoredColumns),
    ...formatSection('Sheets not read', result.ignoredSheets),
    ...formatSection(
      'Notices',
      result.notices.map(({message, count, rows}) => {
        const remainder = count > rows.length ? ` and ${count - rows.length} more` : '';
        return `${message}. Rows: ${rows.join(', ')}${remainder}`;
      }),
    ),
    ...formatSection(
      'Access that ends',
      result.endedAccess.map(
        ({reader, shipName, imoNumber}) => `${reader} loses ${shipName} (${imoNumber})`,
      ),
    ),
    ...formatSection(
      'Rejected rows',
      rejected.map(
        ({row, column, message}) => `Row ${row}${column ? `, ${column}` : ''}: ${message}`,
      ),
    ),
    `${options.dryRun ? 'Dry run, nothing saved' : 'Imported'}: ${counts}`,
  ].join('\n');
}
