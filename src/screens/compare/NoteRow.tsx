import Highlighter from 'lucide-react-native/icons/highlighter';
import PenLine from 'lucide-react-native/icons/pen-line';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '@components/common/Row';
import { Text } from '@components/common/Text';
import type { Annotation } from '@domain/reader/records';

const ICONS = { highlight: Highlighter, note: StickyNote, ink: PenLine };

export type NoteRowProps = {
  note: Annotation;
  /** Where the note is. */
  title: string;
  onPress?(): void;
};

export function NoteRow({ note, title, onPress }: NoteRowProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Row
      compact
      tone="gold"
      icon={ICONS[note.kind]}
      title={title}
      detail={
        !note.text && !note.quote ? t(`compare.kinds.${note.kind}`) : null
      }
      onPress={onPress}
    >
      {note.quote ? (
        <Text variant="detail" color="secondary" numberOfLines={6}>
          {t('compare.quotation', { text: note.quote })}
        </Text>
      ) : null}
      {note.text ? <Text>{note.text}</Text> : null}
    </Row>
  );
}
