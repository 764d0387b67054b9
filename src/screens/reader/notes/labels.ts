import Highlighter from 'lucide-react-native/icons/highlighter';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import PenLine from 'lucide-react-native/icons/pen-line';
import type { Annotation } from '@domain/reader/records';
import { t } from '@domain/text';
import { dotted } from '@utils/dotted';

export const KIND_ICONS = {
  highlight: Highlighter,
  note: MessageSquareText,
  ink: PenLine,
};

export const titleOf = ({ kind, page }: Annotation): string =>
  dotted(t(`reader.notes.kinds.${kind}`), t('reader.page', { page }));
