import { useState } from 'react';
import type { Version } from '@domain/documents/records';
import { ANNOTATION_LIMITS, asDeleted } from '@domain/reader/annotations';
import type { Annotation } from '@domain/reader/records';
import { Refusal } from '@domain/Refusal';
import { t } from '@domain/text';
import { useOwnAnnotations } from './useAnnotations';
import { useServices } from './useServices';

interface Edit {
  before: Annotation;
  after: Annotation;
}

interface History {
  done: Edit[];
  undone: Edit[];
}

const NO_HISTORY: History = { done: [], undone: [] };

export interface AnnotationEditor {
  /** The annotation that the last edit touched, as it is now. */
  lastEdited: Annotation | undefined;
  save(annotation: Annotation): Promise<void>;
  /** Null when there is nothing to undo, or to redo. */
  undo: (() => Promise<void>) | null;
  redo: (() => Promise<void>) | null;
}

/** Saves the person's edits to a version, and takes them back. `onRestore` is told which page changes. */
export function useAnnotationEditor(
  version: Version,
  onRestore: (page: number) => void,
): AnnotationEditor {
  const { outbox } = useServices();
  const own = useOwnAnnotations(version.documentId).data;
  const [histories, setHistories] = useState<Record<string, History>>({});
  const { done, undone } = histories[version.id] ?? NO_HISTORY;
  const [last, next] = [done.at(-1), undone.at(-1)];

  const current = ({ id }: Annotation): Annotation | undefined =>
    own?.find(annotation => annotation.id === id);

  function write(
    annotation: Annotation,
    change: (history: History) => History,
  ): Promise<void> {
    setHistories(all => ({
      ...all,
      [version.id]: change(all[version.id] ?? NO_HISTORY),
    }));
    return outbox.put('annotations', {
      ...annotation,
      updatedAt: (current(annotation) ?? annotation).updatedAt,
    });
  }

  function restore(annotation: Annotation, history: History): Promise<void> {
    onRestore(annotation.page);
    // Only the share switch shares: undoing never shows colleagues a note again.
    const shared = annotation.shared && current(annotation)?.shared === true;
    return write({ ...annotation, shared }, () => history);
  }

  return {
    lastEdited: last && current(last.after),
    async save(after) {
      if (after.geometry.length > ANNOTATION_LIMITS.geometry)
        throw new Refusal(t('reader.notes.tooLarge'));
      const before = current(after) ?? asDeleted(after);
      await write(after, history => ({
        done: [...history.done, { before, after }],
        undone: [],
      }));
    },
    undo: last
      ? () =>
          restore(last.before, {
            done: done.slice(0, -1),
            undone: [...undone, last],
          })
      : null,
    redo: next
      ? () =>
          restore(next.after, {
            done: [...done, next],
            undone: undone.slice(0, -1),
          })
      : null,
  };
}
