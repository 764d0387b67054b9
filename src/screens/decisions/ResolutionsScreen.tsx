import Gavel from 'lucide-react-native/icons/gavel';
import SearchX from 'lucide-react-native/icons/search-x';
import Share2 from 'lucide-react-native/icons/share-2';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AddButton } from '@components/buttons/AddButton';
import { Band } from '@components/common/Band';
import { LiveList } from '@components/common/LiveList';
import { Section } from '@components/common/Section';
import { SearchBox } from '@components/inputs/SearchBox';
import { Segments } from '@components/inputs/Segments';
import type { Resolution } from '@domain/decisions/records';
import { searchResolutions } from '@domain/decisions/register';
import { useTask } from '@hooks/useAction';
import { useAppNavigation } from '@hooks/useAppNavigation';
import { usePendingResolutions, useRegister } from '@hooks/useResolutions';
import { useIsAdmin } from '@hooks/useSession';
import { BoardPage } from '@screens/shared/BoardPage';
import { allLive, mapLive } from '@utils/live';
import { RegisterExportSheet } from './RegisterExportSheet';
import { ResolutionCard } from './ResolutionCard';

const GROUPS = {
  draft: 'drafts',
  open: 'open',
  decided: 'register',
  withdrawn: 'register',
} as const;

export function ResolutionsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isAdmin = useIsAdmin();
  const [typed, setTyped] = useState('');
  const [shelf, setShelf] = useState<'issued' | 'drafts'>('issued');
  const [exporting, setExporting] = useState(false);
  const exportTask = useTask();
  const searching = typed.trim() !== '';
  const pending = usePendingResolutions();
  const { list: register, loadMore } = useRegister(searching);

  const isDraft = ({ status }: Resolution): boolean => status === 'draft';
  const shown = mapLive(allLive({ pending, register }), lists =>
    searchResolutions(
      [
        // For a moment after a close, both listeners hold the same resolution.
        ...lists.pending.filter(
          ({ id }) => !lists.register.some(closed => closed.id === id),
        ),
        ...lists.register,
      ].filter(resolution => isDraft(resolution) === (shelf === 'drafts')),
      typed,
    ),
  );
  const groups = shown.data?.map(({ status }) => GROUPS[status]) ?? [];

  return (
    <BoardPage
      title={t('decisions.list.title')}
      actions={[
        isAdmin && {
          icon: Share2,
          label: t('decisions.export.action'),
          disabled: exportTask.busy,
          onPress: () => setExporting(true),
        },
      ]}
    >
      <Band>
        <SearchBox
          label={t('decisions.list.search')}
          value={typed}
          onChange={setTyped}
        />
        {isAdmin && (
          <Segments<typeof shelf>
            label={t('decisions.list.filter')}
            value={shelf}
            onChange={setShelf}
            options={[
              { value: 'issued', label: t('decisions.list.issued') },
              {
                value: 'drafts',
                label: t('decisions.list.drafts'),
                count: pending.data?.filter(isDraft).length,
              },
            ]}
          />
        )}
      </Band>
      <LiveList
        live={shown}
        onEndReached={shelf === 'issued' ? loadMore : undefined}
        empty={
          searching
            ? { icon: SearchX, title: t('common.noMatches') }
            : {
                icon: Gavel,
                title: t(`decisions.list.empty.${shelf}`),
                hint: t('decisions.list.emptyHint'),
              }
        }
        renderItem={(resolution, index) => (
          <>
            {groups[index] !== groups[index - 1] && (
              <Section
                title={t(`decisions.list.${GROUPS[resolution.status]}`)}
              />
            )}
            <ResolutionCard resolution={resolution} />
          </>
        )}
      />
      {isAdmin && (
        <AddButton
          label={t('decisions.written')}
          onPress={() => navigation.navigate('ResolutionEditor', {})}
        />
      )}
      {exporting && (
        <RegisterExportSheet
          task={exportTask}
          onClose={() => setExporting(false)}
        />
      )}
    </BoardPage>
  );
}
