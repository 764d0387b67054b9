import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@components/buttons/Button';
import { Loaded } from '@components/common/Loaded';
import { Row } from '@components/common/Row';
import { RowGroup } from '@components/common/RowGroup';
import { Section } from '@components/common/Section';
import { Tag } from '@components/common/Tag';
import { restoreVersion, withdrawVersion } from '@domain/documents/contracts';
import type { Paper, Version } from '@domain/documents/records';
import { formatInstant } from '@domain/time';
import { useAction, useTask } from '@hooks/useAction';
import { useAppNavigation } from '@hooks/useAppNavigation';
import { useVersions } from '@hooks/usePapers';
import { useIsAdmin } from '@hooks/useSession';
import { dotted } from '@utils/dotted';
import { formatFileSize } from '@utils/fileSize';

export type VersionsSectionProps = { paper: Paper };

export function VersionsSection({ paper }: VersionsSectionProps): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const canManage = useIsAdmin() && paper.versionCount > 1;
  return (
    <Section title={t('documents.paper.versions')}>
      <Loaded compact live={useVersions(paper.id)}>
        {versions => (
          <RowGroup testID="versions">
            {versions.map(version => (
              <Row
                key={version.id}
                compact
                title={t('common.version', { version: version.version })}
                detail={[
                  formatInstant(version.uploadedAt, 'dateTime'),
                  dotted(
                    t('common.pages', { count: version.pageCount }),
                    formatFileSize(version.sizeBytes),
                  ),
                  !version.hasText && t('documents.paper.scan'),
                ]}
                tag={
                  version.withdrawn ? (
                    <Tag tone="red" label={t('documents.status.withdrawn')} />
                  ) : (
                    version.id === paper.currentVersionId &&
                    !paper.withdrawn && (
                      <Tag tone="green" label={t('documents.status.current')} />
                    )
                  )
                }
                control={canManage && <WithdrawButton version={version} />}
                onPress={() =>
                  navigate('Viewer', {
                    documentId: paper.id,
                    versionId: version.id,
                  })
                }
              />
            ))}
          </RowGroup>
        )}
      </Loaded>
    </Section>
  );
}

function WithdrawButton({
  version: { id, version, withdrawn },
}: {
  version: Version;
}): ReactElement {
  const { t } = useTranslation();
  const task = useTask();
  const change = useAction(withdrawn ? restoreVersion : withdrawVersion);
  const verb = withdrawn ? 'restore' : 'withdraw';
  const ask = {
    title: t(`documents.${verb}.versionQuestion`, { version }),
    message: t(`documents.${verb}.versionMessage`),
    confirmLabel: t(`documents.${verb}.label`),
    destructive: !withdrawn,
  };
  return (
    <Button
      compact
      variant="outlined"
      label={ask.confirmLabel}
      spokenLabel={t(`documents.${verb}.version`, { version })}
      busy={task.busy}
      onPress={() => task.run(() => change({ versionId: id }), { ask })}
    />
  );
}
