import { useQueries } from '@tanstack/react-query';
import { useEffect } from 'react';
import { canOpen } from '@domain/access';
import type { Paper } from '@domain/documents/records';
import { MINUTE } from '@domain/time';
import {
  purgeLostCopies,
  removeFiles,
  savedPaperFiles,
} from '@services/savedCopies.service';
import type { Live } from '@typings/live';
import { bytesOf } from '@utils/bytesOf';
import { mapLive } from '@utils/live';
import { useFetched } from './useFetched';
import { useInForeground } from './useInForeground';
import { useServices } from './useServices';
import { useMembership, useOnline, useSession, useUserId } from './useSession';

const CHECK_HOLDS_FOR = 10 * MINUTE;

/** Checks each board's saved copies on contact, when grants change, and on coming back to the app. */
export function useSavedCopiesCheck(): void {
  const services = useServices();
  const { userId, memberships } = useSession();
  const online = useOnline();
  const inForeground = useInForeground();
  const key = `${userId}/savedCopiesCheck`;

  useQueries({
    queries: (memberships ?? []).map(membership => ({
      queryKey: [key, membership.boardId, membership.role, membership.grants],
      queryFn: () => purgeLostCopies(services, membership).then(() => true),
      enabled: online && inForeground,
      staleTime: CHECK_HOLDS_FOR,
      gcTime: 0,
      retry: () => services.store.getState().device.online,
      networkMode: 'always' as const,
    })),
  });
  useEffect(() => {
    if (!online)
      void services.saved.queryClient.invalidateQueries({
        queryKey: [key],
        refetchType: 'none',
      });
  }, [services, key, online]);
}

/** Removes the saved contents of those of the papers that the person may no longer open. */
export function useForgetClosedPapers(papers: Paper[]): void {
  const { forgetContents } = useServices();
  const membership = useMembership();
  const closedIds = papers
    .filter(paper => !canOpen(membership, paper))
    .map(({ id }) => id)
    .join();
  useEffect(() => {
    if (closedIds)
      closedIds
        .split(',')
        .forEach(id => forgetContents(membership.boardId, id));
  }, [forgetContents, membership.boardId, closedIds]);
}

export interface SavedPapers {
  boardId: string;
  count: number;
  sizeBytes: number;
  /** Takes files and text only: notes and unsent work are kept elsewhere. */
  remove(): Promise<void>;
}

/** The space that saved papers take, board by board. */
export function useSavedPapers(): Live<SavedPapers[]> {
  const services = useServices();
  const userId = useUserId();
  const queryKey = [`${userId}/savedPapers`];
  const saved = useFetched(queryKey, () => savedPaperFiles(services, userId));
  return mapLive(saved, all =>
    [...new Set(all.map(file => file.boardId))].map(boardId => {
      const files = all.filter(file => file.boardId === boardId);
      return {
        boardId,
        count: new Set(files.map(file => file.documentId)).size,
        sizeBytes: bytesOf(files),
        remove: () =>
          removeFiles(services, files).finally(() =>
            services.saved.queryClient.invalidateQueries({ queryKey }),
          ),
      };
    }),
  );
}
