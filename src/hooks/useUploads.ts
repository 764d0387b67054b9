import { useEffect, useState } from 'react';
import { describeFault, sizeFault } from '@domain/documents/fileFaults';
import type { Paper } from '@domain/documents/records';
import { titleKey } from '@domain/documents/titles';
import { newId } from '@domain/ids';
import { Refusal } from '@domain/Refusal';
import {
  createFileUpload,
  fetchPaperTitled,
  type FileUpload,
  type Published,
  type UploadDetails,
} from '@services/upload.service';
import type { PickedFile } from '@typings/files';
import { useExplain } from './useAction';
import { useServices } from './useServices';
import { useMembership } from './useSession';

const TYPING_PAUSE = 200;

export type UploadState =
  | { phase: 'waiting' }
  | { phase: 'sending'; fraction: number }
  | { phase: 'failed'; message: string }
  | ({ phase: 'published' } & Published);

export interface QueuedFile {
  file: PickedFile;
  state: UploadState;
}

export interface Uploads {
  /** Returns the key by which the other methods know the file. */
  add(file: PickedFile): string;
  get(key: string): QueuedFile | undefined;
  publish(key: string, details: UploadDetails): Promise<void>;
  fail(key: string, error: unknown): Refusal;
  remove(key: string): void;
  cancelAll(): void;
}

type Queue = Map<string, QueuedFile & { upload: FileUpload }>;

const cancelAll = (queue: Queue): void =>
  queue.forEach(
    ({ upload, state }) => state.phase !== 'published' && upload.cancel(),
  );

/** The files of one form. Those still unpublished when it closes are cancelled. */
export function useUploads(): Uploads {
  const services = useServices();
  const explain = useExplain();
  const { boardId } = useMembership();
  // Changed in place, since a batch that is under way must see what it has already published.
  const [{ queue }, show] = useState<{ queue: Queue }>({ queue: new Map() });
  useEffect(() => () => cancelAll(queue), [queue]);

  function setState(key: string, state: UploadState): void {
    const queued = queue.get(key);
    if (queued) show({ queue: queue.set(key, { ...queued, state }) });
  }

  return {
    add(file) {
      const key = newId();
      const fault = sizeFault(file.sizeBytes);
      queue.set(key, {
        file,
        upload: createFileUpload(services, boardId, file),
        state: fault
          ? { phase: 'failed', message: describeFault(fault) }
          : { phase: 'waiting' },
      });
      return key;
    },
    get: key => queue.get(key),
    async publish(key, details) {
      const queued = queue.get(key);
      if (!queued) return;
      const fault = sizeFault(queued.file.sizeBytes);
      if (fault) throw new Refusal(describeFault(fault));
      const sentWith = [...queue.values()].flatMap(({ state }) =>
        state.phase === 'published' ? [state.documentId] : [],
      );
      const onProgress = (fraction: number): void =>
        setState(key, { phase: 'sending', fraction });
      onProgress(0);
      const published = await queued.upload.publish(
        { ...details, sentWith },
        onProgress,
      );
      setState(key, { phase: 'published', ...published });
    },
    fail(key, error) {
      const refusal = explain(error);
      setState(key, { phase: 'failed', message: refusal.message });
      return refusal;
    },
    remove(key) {
      queue.get(key)?.upload.cancel();
      queue.delete(key);
    },
    cancelAll: () => cancelAll(queue),
  };
}

export interface Namesakes {
  /** Undefined until it has been looked up. */
  known(title: string): Paper | null | undefined;
  lookUp(title: string): Promise<Paper | null>;
  forget(): void;
}

/** The papers of which files with these titles would become the next versions. */
export function useNamesakes(titles: string[]): Namesakes {
  const services = useServices();
  const { boardId } = useMembership();
  const [found, setFound] = useState(new Map<string, Paper | null>());
  const unknown = titles
    .map(titleKey)
    .filter(key => key && !found.has(key))
    .join('\n');

  useEffect(() => {
    if (!unknown) return;
    async function lookUpAll(): Promise<void> {
      const papers = await Promise.all(
        unknown
          .split('\n')
          .map(
            async key =>
              [key, await fetchPaperTitled(services, boardId, key)] as const,
          ),
      );
      setFound(before => new Map([...before, ...papers]));
    }
    // A failure costs only the hint: each title is looked up again as its file is sent.
    const timer = setTimeout(
      () => lookUpAll().catch(() => undefined),
      TYPING_PAUSE,
    );
    return () => clearTimeout(timer);
  }, [services, boardId, unknown]);

  return {
    known: title => found.get(titleKey(title)),
    lookUp: title => fetchPaperTitled(services, boardId, title),
    forget: () => setFound(new Map()),
  };
}
