import type { Paper } from '@domain/documents/records';
import type { Meeting } from '@domain/meetings/records';
import { exportMinutes } from '@domain/minutes/contracts';
import { passagesOf, type Passage } from '@domain/minutes/passages';
import {
  partId,
  type Minutes,
  type MinutesPart,
} from '@domain/minutes/records';
import type { Live } from '@typings/live';
import { allLive, mapLive } from '@utils/live';
import { useAgenda } from './useAgenda';
import { useCards } from './useDirectory';
import { useList, useRecord, useRecords } from './useLive';
import { useMeetingResolutions } from './useResolutions';
import { useRollCall } from './useRollCall';
import { useServices } from './useServices';
import { useMembership } from './useSession';

/** Null until an administrator starts them. */
export function useMinutes(meetingId: string): Live<Minutes | null> {
  const { boardId } = useMembership();
  return useRecord({ boardId, collection: 'minutes', id: meetingId });
}

/** One by one, leaving out those that the rules refuse. */
export function useMinuteParts(
  meetingId: string,
  keys: string[],
): Live<MinutesPart[]> {
  const { boardId } = useMembership();
  const found = useRecords(
    keys.map(key => ({
      boardId,
      collection: 'minuteParts',
      id: partId(meetingId, key),
    })),
  );
  return mapLive(found, parts => parts.filter(part => part !== null));
}

export function usePassages(
  meeting: Meeting,
  minutes: Minutes,
): Live<Passage[]> {
  const { boardId, id } = meeting;
  const sources = allLive({
    agenda: useAgenda(id),
    parts: useMinuteParts(id, minutes.partKeys),
    cards: useCards(),
    rollCall: useRollCall(id),
    declarations: useList({
      boardId,
      collection: 'declarations',
      where: [['meetingId', '==', id]],
    }),
    resolutions: useMeetingResolutions(id),
  });
  return mapLive(sources, loaded => passagesOf({ ...loaded, meeting }));
}

/** Nothing leaves the app until the server has logged the export. */
export function useShareMinutes(
  meetingId: string,
): (paper: Paper) => Promise<void> {
  const { call, platform } = useServices();
  return async ({ id: documentId, currentVersionId, title }) => {
    await call(exportMinutes, { meetingId, documentId });
    const file = await platform.fileStore.get(currentVersionId);
    await platform.share({
      name: `${title}.pdf`,
      mimeType: 'application/pdf',
      file,
    });
  };
}
