import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '@components/common/Text';
import { Sheet } from '@components/modals/Sheet';
import { lineBeside } from '@domain/compare/notes/lineBeside';
import type { Version } from '@domain/documents/records';
import type { Annotation } from '@domain/reader/records';
import { useAppNavigation } from '@hooks/useAppNavigation';
import type { UnplacedNote } from '@hooks/useCarriedNotes';
import { usePageText } from '@hooks/usePaperFile';
import { GrowingGroup } from './GrowingGroup';
import { OwnNoteRow } from './OwnNoteRow';

type OldNoteProps = { note: Annotation; version: Version; onLeave(): void };

function OldNote({ note, version, onLeave }: OldNoteProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { documentId, versionId, page } = note;
  const { data: text } = usePageText(version, page);
  const quote = note.quote ?? (text ? lineBeside(text, note) : null);
  return (
    <OwnNoteRow
      note={{ ...note, quote }}
      where={t('common.version', { version: version.version })}
      onPress={() => {
        onLeave();
        navigation.push('Viewer', { documentId, versionId, page });
      }}
    />
  );
}

export type UnplacedNotesSheetProps = {
  notes: UnplacedNote[];
  onClose(): void;
};

export function UnplacedNotesSheet({
  notes,
  onClose,
}: UnplacedNotesSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet title={t('compare.unplaced.title')} onClose={onClose}>
      <Text color="secondary">{t('compare.unplaced.hint')}</Text>
      <GrowingGroup items={notes} first={25}>
        {({ note, version }) =>
          version ? (
            <OldNote
              key={note.id}
              note={note}
              version={version}
              onLeave={onClose}
            />
          ) : (
            <OwnNoteRow
              key={note.id}
              note={note}
              where={t('compare.unplaced.withdrawn')}
            />
          )
        }
      </GrowingGroup>
    </Sheet>
  );
}
