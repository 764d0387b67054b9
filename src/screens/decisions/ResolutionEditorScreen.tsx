import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useBoard } from '@hooks/useBoard';
import { useRecord } from '@hooks/useLive';
import { useResolution } from '@hooks/useResolutions';
import { useMembership } from '@hooks/useSession';
import { PageWhenLoaded } from '@screens/shared/PageWhenLoaded';
import type { ScreenProps } from '@typings/routes';
import { allLive, mapLive } from '@utils/live';
import { ResolutionForm } from './ResolutionForm';

export function ResolutionEditorScreen({
  route: { params },
}: ScreenProps<'ResolutionEditor'>): ReactElement {
  const { t } = useTranslation();
  const { boardId } = useMembership();
  const { resolutionId = null, agendaItemId: id } = params;
  const parts = allLive({
    board: useBoard(),
    draft: useResolution(resolutionId),
    item: useRecord(id ? { boardId, collection: 'agendaItems', id } : null),
  });
  const found = mapLive(parts, ({ board, draft, item }) =>
    board && (draft || !resolutionId) && (item || !id)
      ? { board, draft, item }
      : null,
  );
  return (
    <PageWhenLoaded title={t('decisions.resolution')} live={found}>
      {props => <ResolutionForm {...props} />}
    </PageWhenLoaded>
  );
}
