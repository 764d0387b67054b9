import type { Version } from '../documents/records';
import type { Both } from './spans';

/**
 * The two versions to compare, earlier first, from a list with the newest first. Unless
 * told otherwise they are the newest and the one before it. Null with fewer than two.
 */
export function versionPair<Each extends Pick<Version, 'id' | 'version'>>(
  versions: Each[],
  wanted: Partial<Both<string>>,
): Both<Each> | null {
  const first = versions.find(({ id }) => id === wanted.after) ?? versions[0];
  const others = versions.filter(version => version !== first);
  const second =
    others.find(({ id }) => id === wanted.before) ??
    others.find(({ version }) => version < first.version) ??
    others.at(-1);
  if (!second) return null;
  return second.version < first.version
    ? { before: second, after: first }
    : { before: first, after: second };
}
