import Papa from 'papaparse';

/** Formats `rows` as CSV that Excel opens as UTF-8, and in which text never runs as a formula. */
export function formatCsv(rows: readonly (readonly unknown[])[]): string {
  // The library's own formula pattern misses text that spans lines.
  return Papa.BYTE_ORDER_MARK + Papa.unparse([...rows], {escapeFormulae: /^[=+\-@\t\r]/});
}
