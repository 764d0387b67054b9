import type { StoredRecord } from './collections';

type Comparable = string | number;

const OPERATORS = {
  '==': (value: unknown, wanted: unknown) => value === wanted,
  '<': (value: unknown, bound: unknown) =>
    value !== null && (value as Comparable) < (bound as Comparable),
  '<=': (value: unknown, bound: unknown) =>
    value !== null && (value as Comparable) <= (bound as Comparable),
  '>': (value: unknown, bound: unknown) =>
    value !== null && (value as Comparable) > (bound as Comparable),
  '>=': (value: unknown, bound: unknown) =>
    value !== null && (value as Comparable) >= (bound as Comparable),
  in: (value: unknown, choices: unknown) =>
    (choices as unknown[]).includes(value),
  'array-contains': (values: unknown, wanted: unknown) =>
    (values as unknown[]).includes(wanted),
  'array-contains-any': (values: unknown, choices: unknown) =>
    (choices as unknown[]).some(choice =>
      (values as unknown[]).includes(choice),
    ),
};

export type Filter<Field extends string = string> = readonly [
  Field,
  keyof typeof OPERATORS,
  unknown,
];

/** A Firestore query as plain data, so that it can also be judged in memory. */
export interface Selection<Field extends string = string> {
  /** The parent record of a subcollection. */
  parentId?: string;
  where?: readonly Filter<Field>[];
  orderBy?: readonly [Field, 'asc' | 'desc'];
  limit?: number;
}

export type FieldOf<Item> = Extract<keyof Item, string>;

const fieldOf = (record: object, field: string): unknown =>
  (record as Record<string, unknown>)[field];

export const isSelected = (
  record: StoredRecord,
  { where = [] }: Selection,
): boolean =>
  where.every(([field, operator, value]) =>
    OPERATORS[operator](fieldOf(record, field), value),
  );

/** What a query's results become once some records are written (null deletes one). */
export function withWrites<Item extends StoredRecord>(
  records: Item[],
  writes: ReadonlyMap<string, Item | null>,
  { where, orderBy, limit }: Selection,
): Item[] {
  if (writes.size === 0) return records;
  const result = records.filter(record => !writes.has(record.id));
  for (const record of writes.values())
    if (record && isSelected(record, { where })) result.push(record);
  if (orderBy) {
    const [field, direction] = orderBy;
    const follows = OPERATORS[direction === 'asc' ? '>' : '<'];
    result.sort(
      (a, b) =>
        Number(follows(fieldOf(a, field), fieldOf(b, field))) -
        Number(follows(fieldOf(b, field), fieldOf(a, field))),
    );
  }
  return result.slice(0, limit);
}
