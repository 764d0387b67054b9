import FileText from 'lucide-react-native/icons/file-text';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Loaded } from '@components/common/Loaded';
import { Row } from '@components/common/Row';
import { RowGroup } from '@components/common/RowGroup';
import { Section } from '@components/common/Section';
import { canOpen } from '@domain/access';
import type { Resolution } from '@domain/decisions/records';
import { currentVersionOf } from '@domain/decisions/voting';
import type { Paper } from '@domain/documents/records';
import { useAppNavigation } from '@hooks/useAppNavigation';
import { usePapersById } from '@hooks/usePapers';
import { useMembership } from '@hooks/useSession';

export type AttachedPapersSectionProps = { resolution: Resolution };

/** Each paper opens at the version that was put to the vote. */
export function AttachedPapersSection({
  resolution,
}: AttachedPapersSectionProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const me = useMembership();
  const papers = usePapersById(resolution.documentIds);
  if (papers.data?.length === 0) return null;

  function rowOf(paper: Paper): ReactElement {
    const { version, ...target } =
      resolution.versions.find(({ documentId }) => documentId === paper.id) ??
      currentVersionOf(paper);
    const row = canOpen(me, paper)
      ? {
          icon: FileText,
          detail: [
            t('common.version', { version }),
            paper.currentVersion > version && t('decisions.papers.superseded'),
          ],
          onPress: () => navigation.navigate('Viewer', target),
        }
      : { icon: Lock, detail: t('decisions.papers.closed') };
    return <Row key={paper.id} compact title={paper.title} {...row} />;
  }

  return (
    <Section title={t('decisions.editor.papers')}>
      <Loaded compact live={papers}>
        {visible => <RowGroup>{visible.map(rowOf)}</RowGroup>}
      </Loaded>
    </Section>
  );
}
