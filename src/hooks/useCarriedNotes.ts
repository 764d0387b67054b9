import { useMemo } from 'react';
import { notesAwaiting } from '@domain/compare/notes/carry';
import type { Version } from '@domain/documents/records';
import type { Annotation } from '@domain/reader/records';
import { carryNotes } from '@services/comparison.service';
import type { Live } from '@typings/live';
import { useOwnAnnotations } from './useAnnotations';
import { useDeviceValue } from './useDeviceValue';
import { useDeviceWork } from './useDeviceWork';
import { useServices } from './useServices';

export interface UnplacedNote {
  note: Annotation;
  /** Undefined once that version has been withdrawn. */
  version: Version | undefined;
}

export interface CarriedNotes {
  /** Null when no note is waiting to be carried. */
  work: Live<unknown> | null;
  carriedCount: number;
  unplaced: UnplacedNote[];
}

/** Brings the person's notes from earlier versions to this one. */
export function useCarriedNotes(
  target: Version,
  versions: Version[],
): CarriedNotes {
  const services = useServices();
  const { data: annotations } = useOwnAnnotations(target.documentId);
  // Remembered, so that opening the paper again does not compare it again.
  const [unplacedIds, setUnplacedIds] = useDeviceValue<string[]>(
    `unplaced/${target.id}`,
  );

  const { waiting, ...outcome } = useMemo(() => {
    const awaiting = notesAwaiting(annotations ?? [], versions, target).map(
      parts => ({
        parts,
        version: versions.find(({ id }) => id === parts[0].versionId),
      }),
    );
    const tried = new Set(unplacedIds);
    const canTry = ({ parts, version }: (typeof awaiting)[number]): boolean =>
      version !== undefined && !tried.has(parts[0].id);
    return {
      waiting: awaiting.filter(canTry).map(({ parts }) => parts),
      unplaced: awaiting
        .filter(each => !canTry(each))
        .flatMap(({ parts, version }) => parts.map(note => ({ note, version })))
        .sort((a, b) => a.note.page - b.note.page),
      carriedCount: new Set(
        annotations
          ?.filter(
            ({ versionId, deleted }) => versionId === target.id && !deleted,
          )
          .flatMap(({ originId }) => originId ?? []),
      ).size,
    };
  }, [annotations, versions, target, unplacedIds]);

  async function carryWaiting(signal: AbortSignal): Promise<boolean> {
    const ids = [...(unplacedIds ?? [])];
    for (const before of versions) {
      const notes = waiting.filter(([note]) => note.versionId === before.id);
      if (notes.length === 0) continue;
      const pair = { before, after: target };
      const left = await carryNotes(services, pair, notes, signal);
      ids.push(...left.map(([note]) => note.id));
      setUnplacedIds([...ids]);
    }
    return true;
  }

  const work = useDeviceWork(
    ['carry', target.id, ...waiting.map(([note]) => note.id).sort()],
    waiting.length > 0 ? carryWaiting : null,
  );
  return { ...outcome, work: waiting.length > 0 ? work : null };
}
