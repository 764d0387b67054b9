import Lock from 'lucide-react-native/icons/lock';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Loaded } from '@components/common/Loaded';
import { Scroller } from '@components/common/Scroller';
import { StateMessage } from '@components/common/StateMessage';
import { canOpen, canSee } from '@domain/access';
import type { BoardBook } from '@domain/reader/book';
import { useBoardBook } from '@hooks/useBoardBook';
import { useReadingPlace } from '@hooks/useReadingPlace';
import { useForgetClosedPapers } from '@hooks/useSavedCopies';
import { useMembership } from '@hooks/useSession';
import { Page } from '@screens/shared/Page';
import type { Routes, ScreenProps } from '@typings/routes';
import { mapLive } from '@utils/live';
import { OpenPaper } from './viewer/OpenPaper';

type ViewerProps = { params: Routes['Viewer']; book?: BoardBook };

function Viewer({ params, book }: ViewerProps): ReactNode {
  const { t } = useTranslation();
  const membership = useMembership();
  const { paper, place } = useReadingPlace(params, book?.papers ?? []);
  useForgetClosedPapers(paper.data ? [paper.data] : []);

  const visible = mapLive(paper, found =>
    found && canSee(membership, found) ? found : null,
  );
  const recused = visible.data && !canOpen(membership, visible.data);
  if (visible.data && !recused && place.data)
    return <OpenPaper place={place.data} book={book} find={params.find} />;
  return (
    <Page title={visible.data?.title ?? t('reader.viewer.title')}>
      <Scroller>
        {recused ? (
          <StateMessage
            icon={Lock}
            tone="gold"
            title={t('reader.viewer.recused')}
            hint={t('reader.viewer.recusedHint')}
          />
        ) : (
          <Loaded<unknown> live={visible.data ? place : visible}>
            {() => null}
          </Loaded>
        )}
      </Scroller>
    </Page>
  );
}

function BookViewer({
  params,
  meetingId,
}: ViewerProps & { meetingId: string }): ReactElement {
  return <Viewer params={params} book={useBoardBook(meetingId).data} />;
}

export function ViewerScreen({
  navigation,
  route: { params },
}: ScreenProps<'Viewer'>): ReactElement {
  // A swipe to the right turns a page back; iOS would take it to close the screen.
  useEffect(
    () => navigation.setOptions({ fullScreenGestureEnabled: false }),
    [navigation],
  );
  return params.meetingId ? (
    <BookViewer params={params} meetingId={params.meetingId} />
  ) : (
    <Viewer params={params} />
  );
}
