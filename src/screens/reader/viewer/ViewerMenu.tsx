import ChartColumn from 'lucide-react-native/icons/chart-column';
import FileClock from 'lucide-react-native/icons/file-clock';
import GitCompare from 'lucide-react-native/icons/git-compare';
import Info from 'lucide-react-native/icons/info';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import TextInitial from 'lucide-react-native/icons/text-initial';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuSheet } from '@components/modals/MenuSheet';
import { useAppNavigation } from '@hooks/useAppNavigation';
import type { ReadingPlace } from '@hooks/useReadingPlace';
import { useIsAdmin } from '@hooks/useSession';

export type ViewerMenuProps = {
  place: ReadingPlace;
  onOpen(sheet: 'versions' | 'text'): void;
  onClose(): void;
};

export function ViewerMenu({
  place: { paper },
  onOpen,
  onClose,
}: ViewerMenuProps): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const isAdmin = useIsAdmin();
  const documentId = paper.id;
  return (
    <MenuSheet
      title={paper.title}
      onClose={onClose}
      items={[
        {
          icon: GitCompare,
          label: t('reader.viewer.compare'),
          onPress: () => navigate('Compare', { documentId }),
        },
        {
          icon: FileClock,
          label: t('reader.viewer.versions'),
          onPress: () => onOpen('versions'),
        },
        {
          icon: MessagesSquare,
          label: t('reader.viewer.discussion'),
          onPress: () =>
            navigate('Thread', {
              subjectType: 'document',
              subjectId: documentId,
            }),
        },
        {
          icon: TextInitial,
          label: t('reader.viewer.asText'),
          onPress: () => onOpen('text'),
        },
        {
          icon: ChartColumn,
          label: t(
            isAdmin ? 'reader.engagement.title' : 'reader.engagement.mine',
          ),
          onPress: () => navigate('Engagement', { documentId }),
        },
        {
          icon: Info,
          label: t('reader.viewer.details'),
          onPress: () => navigate('Paper', { documentId }),
        },
      ]}
    />
  );
}
