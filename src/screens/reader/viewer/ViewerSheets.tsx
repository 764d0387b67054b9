import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Sheet } from '@components/modals/Sheet';
import type { BoardBook } from '@domain/reader/book';
import type { Annotation } from '@domain/reader/records';
import type { AnnotationEditor } from '@hooks/useAnnotationEditor';
import type { VersionNotes } from '@hooks/useAnnotations';
import type { ReadingPlace } from '@hooks/useReadingPlace';
import { useUserId } from '@hooks/useSession';
import { Contents } from '../book/Contents';
import { AnnotationSheet } from '../notes/AnnotationSheet';
import { NotesSheet } from '../notes/NotesSheet';
import { SharedNoteSheet } from '../notes/SharedNoteSheet';
import { GoToPageSheet } from './GoToPageSheet';
import { PageTextSheet } from './PageTextSheet';
import { VersionsSheet } from './VersionsSheet';
import { ViewerMenu } from './ViewerMenu';

export type OpenSheet =
  | 'menu'
  | 'contents'
  | 'versions'
  | 'goToPage'
  | 'text'
  | 'notes'
  | Annotation
  | null;

export type ViewerSheetsProps = {
  sheet: OpenSheet;
  place: ReadingPlace;
  book: BoardBook | undefined;
  notes: VersionNotes;
  editor: AnnotationEditor;
  onOpen(sheet: OpenSheet): void;
  onSeek(annotation: Annotation): void;
};

export function ViewerSheets({
  sheet,
  place,
  book,
  notes,
  editor,
  onOpen,
  onSeek,
}: ViewerSheetsProps): ReactElement | null {
  const { t } = useTranslation();
  const userId = useUserId();
  const onClose = (): void => onOpen(null);

  switch (sheet) {
    case null:
      return null;
    case 'menu':
      return <ViewerMenu place={place} onOpen={onOpen} onClose={onClose} />;
    case 'versions':
      return <VersionsSheet place={place} onClose={onClose} />;
    case 'goToPage':
      return <GoToPageSheet place={place} onClose={onClose} />;
    case 'text':
      return <PageTextSheet place={place} onClose={onClose} />;
    case 'contents':
      return (
        <Sheet title={t('reader.book.contents')} onClose={onClose}>
          <Contents
            chapters={book?.chapters ?? []}
            openId={place.paper.id}
            onOpen={documentId => {
              onClose();
              if (documentId !== place.paper.id) place.goTo({ documentId });
            }}
          />
        </Sheet>
      );
    case 'notes':
      return (
        <NotesSheet
          leaf={place}
          notes={notes}
          onEdit={onOpen}
          onClose={onClose}
          onJump={annotation => {
            onClose();
            place.goToPage(annotation.page);
            onSeek(annotation);
          }}
        />
      );
  }
  return sheet.userId === userId ? (
    <AnnotationSheet
      annotation={sheet}
      saved={notes.all.some(({ id }) => id === sheet.id)}
      onSave={editor.save}
      onClose={onClose}
    />
  ) : (
    <SharedNoteSheet
      annotation={notes.all.find(({ id }) => id === sheet.id)}
      author={notes.nameOf(sheet.userId)}
      onClose={onClose}
    />
  );
}
