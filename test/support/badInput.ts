type Path = string[];

const isObject = value => typeof value === 'object' && value !== null;
const isId = value =>
  typeof value === 'string' && /^[\w-]*[0-9a-f]{10}$/.test(value);

/** Every field of an input, at any depth. */
export const fieldsOf = (input: object, above: Path = []) =>
  Object.entries(input).flatMap(([key, value]) => {
    const path = [...above, key];
    const isEntry = Array.isArray(input) || isId(key);
    return [
      { path, value, isEntry },
      ...(isObject(value) ? fieldsOf(value, path) : []),
    ];
  });

/** A copy with one field replaced, or left out when the value is undefined. */
export function withField(input: object, path: Path, value: unknown) {
  const copy = JSON.parse(JSON.stringify(input));
  const parent = path.slice(0, -1).reduce((outer, key) => outer[key], copy);
  if (value === undefined) delete parent[path.at(-1)];
  else parent[path.at(-1)] = value;
  return copy;
}

export const ofAnotherType = (value: unknown) =>
  isObject(value) ? true : { unexpected: 1 };

/** One copy for each id in an input, with the id that has the same place in another. */
export function withEachIdFrom(input: object, other: object) {
  const [ours, theirs] = [input, other].map(one =>
    JSON.stringify(one).split('"'),
  );
  return ours.flatMap((text, place) =>
    isId(text) ? [JSON.parse(ours.with(place, theirs[place]).join('"'))] : [],
  );
}
