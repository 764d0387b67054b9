type Fields = Record<string, unknown>;

const isSame = (a: unknown, b: unknown): boolean =>
  JSON.stringify(a) === JSON.stringify(b);

const isFields = (value: unknown): value is Fields =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

const isIds = (value: unknown): value is string[] =>
  Array.isArray(value) && value.every(each => typeof each === 'string');

/**
 * My changes to `opened`, made to what is `current` after someone else's. A list of ids
 * keeps what either of us added or removed. Where we both changed anything else, mine stands.
 */
export function mergedEdit<Value>(
  opened: Value,
  mine: Value,
  current: Value,
): Value {
  if (isSame(opened, current)) return mine;
  if (isSame(opened, mine)) return current;
  if (isIds(opened) && isIds(mine) && isIds(current))
    return [...new Set([...mine, ...current])].filter(
      id => !opened.includes(id) || (mine.includes(id) && current.includes(id)),
    ) as Value;
  if (isFields(opened) && isFields(mine) && isFields(current))
    return Object.fromEntries(
      Object.keys(mine).map(name => [
        name,
        mergedEdit(opened[name], mine[name], current[name]),
      ]),
    ) as Value;
  return mine;
}
