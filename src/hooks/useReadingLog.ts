import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';
import type { Paper, Version } from '@domain/documents/records';
import { markToContinue } from '@domain/reader/reading';
import { startSitting, type Sitting } from '@services/sitting.service';
import { useInForeground } from './useInForeground';
import { useReadMark } from './useReadMarks';
import { useServices } from './useServices';
import { useMembership } from './useSession';
import { useViewEvents } from './useViewEvents';

/** Records the pages that the person is shown. `page` is null until the present one has been drawn. */
export function useReadingLog(
  paper: Paper,
  version: Version,
  page: number | null,
  paused: boolean,
): void {
  const services = useServices();
  const { userId } = useMembership();
  const mark = useReadMark(paper.id).data ?? null;
  const events = useViewEvents(paper.id, 'mine').data ?? [];
  const focused = useIsFocused();
  const reading = useInForeground() && focused && !paused;
  const sitting = useRef<Sitting | null>(null);

  const start = useEffectEvent(() => startSitting(services, version, userId));
  useEffect(() => {
    sitting.current = reading ? start() : null;
    return sitting.current?.end;
  }, [reading, version.id]);

  const view = useEffectEvent((shown: number) =>
    sitting.current?.view(
      shown,
      markToContinue(mark, { paper, version, userId, events }),
    ),
  );
  useEffect(() => {
    if (page) view(page);
  }, [page, reading, version.id]);
}
