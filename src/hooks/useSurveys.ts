import { useQuery } from '@tanstack/react-query';
import {
  readSurveyResults,
  type SurveyResults,
} from '@domain/surveys/contracts';
import type { Survey, SurveyCompletion } from '@domain/surveys/records';
import type { Live } from '@typings/live';
import { mapLive } from '@utils/live';
import { useAction } from './useAction';
import {
  useList,
  usePages,
  useRecord,
  useRecords,
  type Paged,
} from './useLive';
import { useMembership, useOnline } from './useSession';

const PENDING_ON_HOME = 3;

export function useSurveys(status: Survey['status']): Paged<Survey> {
  const { boardId } = useMembership();
  return usePages({
    boardId,
    collection: 'surveys',
    where: [
      ['boardId', '==', boardId],
      ['status', '==', status],
    ],
    orderBy: ['opensAt', 'desc'],
    byAudience: true,
    savedAs: status,
  });
}

export function useSurvey(id: string | undefined): Live<Survey | null> {
  const { boardId } = useMembership();
  return useRecord(id ? { boardId, collection: 'surveys', id } : null);
}

/** Null when the person was not asked. */
export function useMyCompletion(
  surveyId: string,
): Live<SurveyCompletion | null> {
  const { boardId, userId } = useMembership();
  const found = useList({
    boardId,
    collection: 'surveyCompletions',
    where: [
      ['boardId', '==', boardId],
      ['userId', '==', userId],
      ['surveyId', '==', surveyId],
    ],
  });
  return mapLive(found, ([completion = null]) => completion);
}

export function usePendingSurveys(): Survey[] {
  const { boardId, userId } = useMembership();
  const waiting = useList({
    boardId,
    collection: 'surveyCompletions',
    where: [
      ['boardId', '==', boardId],
      ['userId', '==', userId],
      ['surveyOpen', '==', true],
      ['submitted', '==', false],
    ],
    limit: PENDING_ON_HOME,
  });
  const surveys = useRecords(
    (waiting.data ?? []).map(({ surveyId }) => ({
      boardId,
      collection: 'surveys',
      id: surveyId,
    })),
  );
  return surveys.data?.filter(survey => survey !== null) ?? [];
}

/** Worked out by the server each time, and never saved on the device. */
export function useSurveyResults(
  { id: surveyId, status }: Survey,
  lookNow: boolean,
): Live<SurveyResults> {
  const read = useAction(readSurveyResults);
  const online = useOnline();
  const {
    data,
    isError,
    refetch: retry,
  } = useQuery({
    queryKey: ['surveyResults', surveyId, status, lookNow],
    queryFn: () => read({ surveyId, lookNow }),
    enabled: online,
    gcTime: 0,
    retry: false,
    networkMode: 'always',
  });
  if (data) return { status: 'ready', data, retry };
  return {
    status: !online ? 'offline' : isError ? 'error' : 'loading',
    data: undefined,
    retry,
  };
}
