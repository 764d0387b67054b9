import type { ReactElement } from 'react';
import { Row } from '@components/common/Row';
import { Text } from '@components/common/Text';
import type { Annotation } from '@domain/reader/records';
import { KIND_ICONS, titleOf } from '@screens/reader/notes/labels';
import { Quotation } from '@screens/reader/notes/Quotation';

export type OwnNoteRowProps = {
  note: Annotation;
  /** Its paper or version. */
  where: string;
  onPress?(): void;
};

/** One of the reader's notes, listed away from its page. */
export function OwnNoteRow({
  note,
  where,
  onPress,
}: OwnNoteRowProps): ReactElement {
  return (
    <Row
      compact
      tone="gold"
      icon={KIND_ICONS[note.kind]}
      title={titleOf(note)}
      detail={where}
      onPress={onPress}
    >
      <Quotation annotation={note} lines={6} />
      {note.text ? <Text>{note.text}</Text> : null}
    </Row>
  );
}
