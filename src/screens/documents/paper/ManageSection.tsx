import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Pencil from 'lucide-react-native/icons/pencil';
import Upload from 'lucide-react-native/icons/upload';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '@components/common/Row';
import { RowGroup } from '@components/common/RowGroup';
import { Section } from '@components/common/Section';
import { restorePaper, withdrawPaper } from '@domain/documents/contracts';
import type { Paper } from '@domain/documents/records';
import { useAction, useTask } from '@hooks/useAction';
import { useAppNavigation } from '@hooks/useAppNavigation';
import { AccessSheet } from '../access/AccessSheet';
import { PaperSheet } from './PaperSheet';

export type ManageSectionProps = { paper: Paper };

export function ManageSection({ paper }: ManageSectionProps): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const { id: documentId, withdrawn, minutesAccess } = paper;
  const [sheet, setSheet] = useState<'details' | 'access' | null>(null);
  const task = useTask();
  const change = useAction(withdrawn ? restorePaper : withdrawPaper);
  const verb = withdrawn ? 'restore' : 'withdraw';
  const ask = {
    title: t(`documents.${verb}.question`),
    message: t(`documents.${verb}.message`),
    confirmLabel: t(`documents.${verb}.label`),
    destructive: !withdrawn,
  };
  const close = (): void => setSheet(null);
  return (
    <Section title={t('documents.paper.manage')}>
      <RowGroup>
        {!minutesAccess && (
          <Row
            compact
            icon={Upload}
            title={t('documents.paper.newVersion')}
            onPress={() => navigate('Upload', { documentId })}
          />
        )}
        <Row
          compact
          icon={Pencil}
          title={t(minutesAccess ? 'documents.move' : 'documents.renameOrMove')}
          onPress={() => setSheet('details')}
        />
        {!minutesAccess && (
          <Row
            compact
            icon={Users}
            title={t('documents.access.change')}
            onPress={() => setSheet('access')}
          />
        )}
        <Row
          compact
          icon={withdrawn ? Eye : EyeOff}
          tone={withdrawn ? 'green' : 'red'}
          title={t(`documents.${verb}.paper`)}
          onPress={() => task.run(() => change({ documentId }), { ask })}
        />
      </RowGroup>
      {sheet === 'details' && <PaperSheet paper={paper} onClose={close} />}
      {sheet === 'access' && <AccessSheet paper={paper} onClose={close} />}
    </Section>
  );
}
