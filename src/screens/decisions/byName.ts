/** Each person once, in the order of their names. */
export function byName(
  userIds: string[],
  nameOf: (userId: string) => string,
): { id: string; name: string }[] {
  return [...new Set(userIds)]
    .map(id => ({ id, name: nameOf(id) }))
    .sort((a, b) => a.name.localeCompare(b.name));
}
