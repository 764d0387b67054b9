import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@components/buttons/IconButton';
import { Row } from '@components/common/Row';
import { Text } from '@components/common/Text';
import type { Annotation } from '@domain/reader/records';
import { PersonAvatar } from '@screens/account/PersonAvatar';
import { corners } from '@theme/radius';
import { themedStyles } from '@theme/ThemeProvider';
import type { OutboxEntry } from '@typings/outbox';
import { KIND_ICONS, titleOf } from './labels';
import { Quotation } from './Quotation';
import { UnsentTag } from './UnsentTag';

export type NoteRowProps = {
  annotation: Annotation;
  /** Null for the person's own. */
  author: string | null;
  unsent: OutboxEntry | undefined;
  onJump(): void;
  onEdit(): void;
};

export function NoteRow({
  annotation,
  author,
  unsent,
  onJump,
  onEdit,
}: NoteRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { kind, page, shared, text, userId } = annotation;
  return (
    <View style={styles.tray}>
      <Row
        compact
        icon={KIND_ICONS[kind]}
        tone="gold"
        leading={
          author ? <PersonAvatar userId={userId} size={38} /> : undefined
        }
        title={titleOf(annotation)}
        detail={
          author ?? t(shared ? 'reader.notes.shared' : 'reader.notes.private')
        }
        tag={unsent && <UnsentTag refused={unsent.refused} />}
        onPress={onJump}
        control={
          !author && (
            <IconButton
              icon={Pencil}
              label={t('reader.notes.editOnPage', { page })}
              onPress={onEdit}
            />
          )
        }
      >
        <Quotation annotation={annotation} lines={3} />
        {text ? <Text>{text}</Text> : null}
      </Row>
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  tray: {
    borderRadius: corners.card,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.inset,
  },
}));
