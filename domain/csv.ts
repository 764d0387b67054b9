import Papa from 'papaparse';

export type Cell = string | number | null;

/** Spreadsheets open it as UTF-8, and never run a cell as a formula. */
export function toCsv(rows: Cell[][]): string {
  return (
    Papa.BYTE_ORDER_MARK +
    Papa.unparse(rows, { escapeFormulae: /^\s*[=+\-@]|^[\t\r]/ })
  );
}
