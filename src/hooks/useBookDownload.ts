import { useIsFocused } from '@react-navigation/native';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';
import type { Paper, Version } from '@domain/documents/records';
import { downloadVersions, findUnsaved } from '@services/bookDownload.service';
import { scopeOf } from '@services/scope';
import type { Live } from '@typings/live';
import { bytesOf } from '@utils/bytesOf';
import { allLive, mapLive } from '@utils/live';
import { useNoteRecords } from './useAnnotations';
import { useFetched } from './useFetched';
import { useLists } from './useLive';
import { useMeeting } from './useMeetings';
import { versionsOf } from './usePapers';
import { useServices } from './useServices';
import { useMembership } from './useSession';
import { useWatermark } from './useWatermark';

interface Transfer {
  fraction: number;
  cancel(): void;
}

export interface BookDownload {
  /** The versions that are not wholly on the device. None means ready offline. */
  missing: Live<Version[]>;
  missingBytes: number;
  transfer: Transfer | null;
  failure: unknown;
  start(): Promise<void>;
}

/** A board book's copy on this device. A download goes on after its screen has closed. */
export function useBookDownload(
  meetingId: string,
  papers: Paper[],
): BookDownload {
  const services = useServices();
  const membership = useMembership();
  const key = `${scopeOf(membership.userId, membership.boardId)}/book/${meetingId}`;
  const { queryClient } = services.saved;
  const [failure, setFailure] = useState<unknown>(null);
  const transfer =
    useQuery<Transfer | null>({
      queryKey: [key, 'transfer'],
      queryFn: skipToken,
    }).data ?? null;

  const lists = useLists(papers.map(({ id }) => versionsOf(membership, id)));
  const versions = papers.flatMap(
    (paper, index) =>
      lists.data?.[index].filter(({ id }) => id === paper.currentVersionId) ??
      [],
  );
  const unsaved = useFetched(
    [key, 'unsaved', ...versions.map(({ id }) => id)],
    () => findUnsaved(services, versions),
  );
  const lacking = versions.filter(
    ({ id }) => unsaved.data?.includes(id) ?? true,
  );
  const focused = useIsFocused();
  const recheck = useEffectEvent(unsaved.retry);
  useEffect(() => {
    if (focused) recheck();
  }, [focused]);

  // These listeners save the rest of what the viewer needs, and keep it fresh.
  const notes = useNoteRecords(
    transfer
      ? versions
      : versions.filter(version => !lacking.includes(version)),
  );
  useMeeting(meetingId);
  useWatermark();

  async function start(): Promise<void> {
    const request = new AbortController();
    const onProgress = (fraction: number): void => {
      queryClient.setQueryData([key, 'transfer'], {
        fraction,
        cancel: () => request.abort(),
      });
    };
    setFailure(null);
    onProgress(0);
    await downloadVersions(services, lacking, {
      signal: request.signal,
      onProgress,
    }).catch(error => request.signal.aborted || setFailure(error));
    await queryClient.invalidateQueries({ queryKey: [key, 'unsaved'] });
    queryClient.setQueryData([key, 'transfer'], null);
  }

  const known = allLive({ lists, unsaved, ...(lacking.length === 0 && notes) });
  const behind = known.data && versions.length < papers.length;
  return {
    missing: behind
      ? { status: 'loading', data: undefined, retry: known.retry }
      : mapLive(known, () => lacking),
    missingBytes: bytesOf(lacking),
    transfer,
    failure,
    start,
  };
}
