import Papa from 'papaparse';

export type Cell = string | number | null;

/** Spreadsheets open it as UTF-8, and never run a cell as a formula. */
export function toCsv(rows: Cell[][]): string {
  return (
    Papa.BYTE_ORDER_MARK +
    Papa.unparse(rows, { escapeFormulae: /^\s*[=+\-@]|^[\t\r]/ })
  );
}

export type Column<Entry> = [
  heading: string,
  cellOf: (entry: Entry) => Cell | undefined,
];

/** A row of headings, then a row for each entry. */
export function tableCsv<Entry>(
  columns: Column<Entry>[],
  entries: Entry[],
): string {
  return toCsv([
    columns.map(([heading]) => heading),
    ...entries.map(entry => columns.map(([, cellOf]) => cellOf(entry) ?? null)),
  ]);
}
