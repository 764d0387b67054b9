/** A longer copy of a column of numbers. */
export function extended(
  column: Int32Array,
  length: number,
): Int32Array<ArrayBuffer> {
  const longer = new Int32Array(length);
  longer.set(column);
  return longer;
}
