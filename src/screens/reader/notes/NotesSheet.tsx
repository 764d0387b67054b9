import MessageSquarePlus from 'lucide-react-native/icons/message-square-plus';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@components/buttons/Button';
import { Loaded } from '@components/common/Loaded';
import { StateMessage } from '@components/common/StateMessage';
import { useShowMore } from '@components/common/useShowMore';
import { Segments } from '@components/inputs/Segments';
import { Sheet } from '@components/modals/Sheet';
import { newAnnotation } from '@domain/reader/annotations';
import { firstInReadingOrder } from '@domain/reader/marks';
import type { Annotation } from '@domain/reader/records';
import type { VersionNotes } from '@hooks/useAnnotations';
import { useUnsent } from '@hooks/useOutbox';
import type { Leaf } from '@hooks/useReadingPlace';
import { useUserId } from '@hooks/useSession';
import { NoteRow } from './NoteRow';

/** Notes that are added without a tap line up down the page's right margin. */
const MARGIN = { x: 0.95, step: 0.05, places: 19 };

export type NotesSheetProps = {
  leaf: Leaf;
  notes: VersionNotes;
  onJump(annotation: Annotation): void;
  onEdit(annotation: Annotation): void;
  onClose(): void;
};

export function NotesSheet({
  leaf: { version, page },
  notes,
  onJump,
  onEdit,
  onClose,
}: NotesSheetProps): ReactElement {
  const { t } = useTranslation();
  const userId = useUserId();
  const unsent = useUnsent('annotations');
  const groups = {
    all: notes.all,
    mine: notes.all.filter(note => note.userId === userId),
    others: notes.all.filter(note => note.userId !== userId),
  };
  const [filter, setFilter] = useState<keyof typeof groups>('all');
  const listed = groups[filter];
  const [shown, showMore] = useShowMore(listed);

  function addNote(): void {
    const place = 1 + ((notes.byPage.get(page)?.length ?? 0) % MARGIN.places);
    onEdit(
      newAnnotation(version, userId, page, {
        kind: 'note',
        x: MARGIN.x,
        y: place * MARGIN.step,
      }),
    );
  }

  return (
    <Sheet
      title={t('reader.notes.title')}
      onClose={onClose}
      footer={
        <Button
          icon={MessageSquarePlus}
          label={t('reader.notes.addToPage', { page })}
          onPress={addNote}
        />
      }
    >
      <Segments
        label={t('reader.notes.filter')}
        value={filter}
        onChange={setFilter}
        options={(['all', 'mine', 'others'] as const).map(value => ({
          value,
          label: t(`reader.notes.${value}`),
          count: groups[value].length,
        }))}
      />
      {firstInReadingOrder(listed, shown.length).map(note => (
        <NoteRow
          key={note.id}
          annotation={note}
          author={note.userId === userId ? null : notes.nameOf(note.userId)}
          unsent={unsent.find(({ record }) => record.id === note.id)}
          onJump={() => onJump(note)}
          onEdit={() => onEdit(note)}
        />
      ))}
      {showMore}
      {listed.length === 0 && (
        <Loaded live={notes.loaded}>
          {() => (
            <StateMessage
              icon={NotebookText}
              title={t('reader.notes.empty')}
              hint={t('reader.notes.emptyHint')}
            />
          )}
        </Loaded>
      )}
    </Sheet>
  );
}
