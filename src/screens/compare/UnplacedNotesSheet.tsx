import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '@components/common/Text';
import { Sheet } from '@components/modals/Sheet';
import type { Annotation } from '@domain/reader/records';
import { useAppNavigation } from '@hooks/useAppNavigation';
import type { UnplacedNote } from '@hooks/useCarriedNotes';
import { GrowingGroup } from './GrowingGroup';
import { NoteRow } from './NoteRow';

export type UnplacedNotesSheetProps = {
  notes: UnplacedNote[];
  onClose(): void;
};

export function UnplacedNotesSheet({
  notes,
  onClose,
}: UnplacedNotesSheetProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  function openOldPage({ documentId, versionId, page }: Annotation): void {
    onClose();
    navigation.push('Viewer', { documentId, versionId, page });
  }

  return (
    <Sheet title={t('compare.unplaced.title')} onClose={onClose}>
      <Text color="secondary">{t('compare.unplaced.hint')}</Text>
      <GrowingGroup items={notes} first={25}>
        {({ note, version }) => (
          <NoteRow
            key={note.id}
            note={note}
            title={t(`compare.unplaced.${version ? 'where' : 'withdrawn'}`, {
              version: version?.version,
              page: note.page,
            })}
            onPress={version && (() => openOldPage(note))}
          />
        )}
      </GrowingGroup>
    </Sheet>
  );
}
