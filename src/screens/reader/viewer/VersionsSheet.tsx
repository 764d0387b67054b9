import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OptionSheet } from '@components/modals/OptionSheet';
import { formatInstant } from '@domain/time';
import type { ReadingPlace } from '@hooks/useReadingPlace';
import { dotted } from '@utils/dotted';

export type VersionsSheetProps = { place: ReadingPlace; onClose(): void };

export function VersionsSheet({
  place,
  onClose,
}: VersionsSheetProps): ReactElement {
  const { t } = useTranslation();
  const options = place.versions.map(
    ({ id, version, withdrawn, uploadedAt, pageCount }) => ({
      value: id,
      label: t('common.version', { version }),
      detail: dotted(
        withdrawn && t('reader.viewer.withdrawn'),
        id === place.paper.currentVersionId && t('reader.viewer.current'),
        formatInstant(uploadedAt, 'dateTime'),
        t('common.pages', { count: pageCount }),
      ),
    }),
  );
  return (
    <OptionSheet
      title={t('reader.viewer.versions')}
      options={options}
      chosen={[place.version.id]}
      onPress={versionId =>
        versionId !== place.version.id &&
        place.goTo({ documentId: place.paper.id, versionId })
      }
      onClose={onClose}
    />
  );
}
