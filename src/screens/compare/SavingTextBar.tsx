import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@components/buttons/Button';
import { Inline, Stack } from '@components/common/Layout';
import { Loaded } from '@components/common/Loaded';
import { Meter } from '@components/common/Meter';
import { Text } from '@components/common/Text';
import { useFeedback } from '@components/modals/FeedbackProvider';
import { canOpen } from '@domain/access';
import { pathTo } from '@domain/documents/folderTree';
import type { Paper } from '@domain/documents/records';
import { useFolders, useMeetingPapers } from '@hooks/usePapers';
import { useSavingTexts } from '@hooks/useSavingTexts';
import { useSearchablePapers } from '@hooks/useSearch';
import { useMembership } from '@hooks/useSession';
import { allLive } from '@utils/live';
import type { TextSource } from './AddTextButtons';

export type SavingTextBarProps = { source: TextSource; onEnd(): void };

type ProgressProps = { papers: Paper[]; onEnd(): void };

function Progress({ papers, onEnd }: ProgressProps): ReactElement {
  const { t } = useTranslation();
  const { toast } = useFeedback();
  const membership = useMembership();
  const withText = papers.filter(
    paper => paper.chunkStarts.length > 0 && canOpen(membership, paper),
  );
  const total = withText.length;
  const done = useSavingTexts(withText, succeeded => {
    if (succeeded) toast(t('compare.search.fetched', { count: total }));
    onEnd();
  });
  const number = Math.min(total, Math.floor(done) + 1);
  const label = t('compare.search.fetching', { number, total });
  return (
    <>
      <Text variant="detailStrong">{label}</Text>
      <Meter label={label} fraction={done / total} />
    </>
  );
}

function OfMeeting({ source, onEnd }: SavingTextBarProps): ReactElement {
  return (
    <Loaded compact live={useMeetingPapers(source.id)}>
      {papers => <Progress papers={papers} onEnd={onEnd} />}
    </Loaded>
  );
}

function OfFolder({ source, onEnd }: SavingTextBarProps): ReactElement {
  const live = allLive({ folders: useFolders(), all: useSearchablePapers() });
  return (
    <Loaded compact live={live}>
      {({ folders, all }) => {
        const papers = all.filter(({ folderId }) =>
          pathTo(folders, folderId).some(({ id }) => id === source.id),
        );
        return <Progress papers={papers} onEnd={onEnd} />;
      }}
    </Loaded>
  );
}

/** Fetches and keeps the text of a meeting's or folder's papers, showing how far it is. */
export function SavingTextBar(props: SavingTextBarProps): ReactElement {
  const { t } = useTranslation();
  const Papers = props.source.kind === 'meeting' ? OfMeeting : OfFolder;
  return (
    <Inline gap="md">
      <Stack grow gap="xs">
        <Papers {...props} />
      </Stack>
      <Button
        compact
        variant="outlined"
        label={t('compare.search.stop')}
        onPress={props.onEnd}
      />
    </Inline>
  );
}
