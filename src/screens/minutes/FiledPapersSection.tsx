import FileCheck from 'lucide-react-native/icons/file-check';
import FileLock from 'lucide-react-native/icons/file-lock';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@components/buttons/IconButton';
import { Loaded } from '@components/common/Loaded';
import { RowCard } from '@components/common/RowCard';
import { Section } from '@components/common/Section';
import { Text } from '@components/common/Text';
import { canOpen } from '@domain/access';
import type { Minutes } from '@domain/minutes/records';
import { useTask } from '@hooks/useAction';
import { useAppNavigation } from '@hooks/useAppNavigation';
import { useShareMinutes } from '@hooks/useMinutes';
import { usePapersById } from '@hooks/usePapers';
import { useMembership } from '@hooks/useSession';
import { mapLive } from '@utils/live';

export type FiledPapersSectionProps = { minutes: Minutes };

export function FiledPapersSection({
  minutes: { id, documentIds },
}: FiledPapersSectionProps): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const me = useMembership();
  const share = useShareMinutes(id);
  const { busy, run } = useTask();
  const papers = mapLive(usePapersById(documentIds), found =>
    found.filter(paper => canOpen(me, paper)),
  );
  return (
    <Section title={t('minutes.filed')}>
      <Loaded
        compact
        live={papers}
        empty={{ icon: FileLock, ...t('common.gone', { returnObjects: true }) }}
      >
        {filed =>
          filed.map(paper => (
            <RowCard
              key={paper.id}
              {...(paper.id === documentIds[0]
                ? { icon: FileCheck, tone: 'green' }
                : { icon: FileLock })}
              title={paper.title}
              detail={t('common.pages', { count: paper.pageCount })}
              onPress={() => navigate('Viewer', { documentId: paper.id })}
              control={
                me.role === 'admin' && (
                  <IconButton
                    variant="tinted"
                    icon={Share2}
                    label={t('minutes.share', { title: paper.title })}
                    disabled={busy}
                    onPress={() => run(() => share(paper))}
                  />
                )
              }
            />
          ))
        }
      </Loaded>
      {me.role === 'admin' && (
        <Text variant="detail" color="secondary">
          {t('minutes.shareLogged')}
        </Text>
      )}
    </Section>
  );
}
