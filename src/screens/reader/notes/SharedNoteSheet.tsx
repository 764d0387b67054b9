import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Inline, Stack } from '@components/common/Layout';
import { Text } from '@components/common/Text';
import { Sheet } from '@components/modals/Sheet';
import type { Annotation } from '@domain/reader/records';
import { PersonAvatar } from '@screens/account/PersonAvatar';
import { titleOf } from './labels';
import { Quotation } from './Quotation';

export type SharedNoteSheetProps = {
  /** Undefined once its author has taken it back. */
  annotation: Annotation | undefined;
  author: string;
  onClose(): void;
};

export function SharedNoteSheet({
  annotation,
  author,
  onClose,
}: SharedNoteSheetProps): ReactElement {
  const { t } = useTranslation();
  if (!annotation)
    return (
      <Sheet title={t('common.gone.title')} onClose={onClose}>
        <Text color="secondary">{t('reader.notes.takenBack')}</Text>
      </Sheet>
    );
  return (
    <Sheet title={titleOf(annotation)} onClose={onClose}>
      <Inline gap="md">
        <PersonAvatar userId={annotation.userId} size={38} />
        <Stack grow gap="none">
          <Text variant="title">{author}</Text>
          <Text variant="detail" color="secondary">
            {t('reader.notes.sharedWithReaders')}
          </Text>
        </Stack>
      </Inline>
      <Quotation annotation={annotation} />
      {annotation.text ? <Text>{annotation.text}</Text> : null}
    </Sheet>
  );
}
