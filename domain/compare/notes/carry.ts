import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import type { Version } from '../../documents/records';
import { geometryOf, storedGeometry } from '../../reader/annotations';
import type { Annotation } from '../../reader/records';
import type { Counterparts } from './Counterparts';
import { placeHighlight, type Placement } from './placeHighlight';
import { placeShape } from './placeShape';

/** A note as it stands on one version: one record, or one per page for a highlight that a page break cut. */
export type NoteParts = Annotation[];

export const originOf = ({ originId, id }: Annotation): string =>
  originId ?? id;

/** The same on every device, so that two of them never double a note. */
const carriedId = (origin: string, versionId: string, part: number): string =>
  bytesToHex(sha256(utf8ToBytes(`${origin}/${versionId}/${part}`))).slice(
    0,
    24,
  );

/** What was written, unshared or deleted on a version that is now withdrawn still holds. */
function withLaterEdits(part: Annotation, withdrawn: Annotation[]): Annotation {
  const { text, color, shared, deleted } = withdrawn
    .filter(note => note.versionId !== part.versionId)
    .reduce(
      (last, note) => (note.updatedAt > last.updatedAt ? note : last),
      part,
    );
  return { ...part, text, color, shared, deleted: deleted || part.deleted };
}

/**
 * The notes that have not reached a version, each as it last stood before it. A deleted
 * one stays deleted. `versions` lacks those that were withdrawn, which count as oldest.
 */
export function notesAwaiting(
  annotations: Annotation[],
  versions: Pick<Version, 'id' | 'version'>[],
  target: Pick<Version, 'id' | 'version'>,
): NoteParts[] {
  const numbers = new Map(
    [...versions, target].map(({ id, version }) => [id, version]),
  );
  const numberOf = ({ versionId }: Annotation): number =>
    numbers.get(versionId) ?? 0;

  const lineages = new Map<string, Annotation[]>();
  for (const annotation of annotations) {
    if (numberOf(annotation) > target.version) continue;
    const origin = originOf(annotation);
    lineages.set(origin, [...(lineages.get(origin) ?? []), annotation]);
  }
  return [...lineages.values()]
    .filter(records => records.every(note => note.versionId !== target.id))
    .map(records => {
      const [newest] = records.sort(
        (a, b) =>
          numberOf(b) - numberOf(a) ||
          a.page - b.page ||
          (a.id < b.id ? -1 : 1),
      );
      const withdrawn = records.filter(note => !numbers.has(note.versionId));
      return records
        .filter(note => note.versionId === newest.versionId)
        .map(part => withLaterEdits(part, withdrawn))
        .filter(part => !part.deleted);
    })
    .filter(parts => parts.length > 0);
}

function place(counterparts: Counterparts, note: Annotation): Placement[] {
  const geometry = geometryOf(note);
  return geometry.kind === 'highlight' && geometry.words
    ? placeHighlight(counterparts, note.page - 1, geometry.words)
    : placeShape(counterparts, note.page - 1, geometry);
}

/** A note's copy on the later version, or nothing when any part of it has no place there. */
export function carried(
  counterparts: Counterparts,
  parts: NoteParts,
  versionId: string,
): NoteParts {
  const copies = parts.map(part =>
    place(counterparts, part).map(({ geometry, ...placement }, index) => ({
      ...part,
      ...placement,
      ...storedGeometry(geometry),
      text: index === 0 ? part.text : null,
    })),
  );
  if (copies.some(({ length }) => length === 0)) return [];
  const originId = originOf(parts[0]);
  return copies.flat().map((copy, part) => ({
    ...copy,
    id: carriedId(originId, versionId, part),
    originId,
    versionId,
    updatedAt: 0,
  }));
}
