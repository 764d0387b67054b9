import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Button } from '@components/buttons/Button';
import { IconTile } from '@components/common/IconTile';
import { Inline, Stack } from '@components/common/Layout';
import { NavyBackdrop } from '@components/common/NavyBackdrop';
import { Text } from '@components/common/Text';
import { sizes } from '@theme/metrics';
import { corners } from '@theme/radius';
import { themedStyles } from '@theme/ThemeProvider';
import { Overlay } from './Overlay';

export type Question = {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
};

export type QuestionDialogProps = Question & {
  onAnswer(confirmed: boolean): void;
};

export function QuestionDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  destructive,
  onAnswer,
}: QuestionDialogProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Overlay label={title} placement="center" onClose={() => onAnswer(false)}>
      <View style={styles.dialog}>
        <ScrollView>
          <Stack align="center" padding="lg" style={styles.head}>
            <NavyBackdrop />
            <IconTile
              icon={destructive ? TriangleAlert : CircleQuestionMark}
              tone={destructive ? 'red' : 'gold'}
              size={56}
            />
            <Text variant="bar" color="onNavy" align="center" role="heading">
              {title}
            </Text>
          </Stack>
          <Stack padding="lg" gap="lg">
            <Text color="secondary" align="center">
              {message}
            </Text>
            <Inline wrap>
              <Button
                grow
                variant="outlined"
                label={cancelLabel ?? t('common.cancel')}
                onPress={() => onAnswer(false)}
              />
              <Button
                grow
                variant={destructive ? 'red' : 'main'}
                label={confirmLabel}
                onPress={() => onAnswer(true)}
              />
            </Inline>
          </Stack>
        </ScrollView>
      </View>
    </Overlay>
  );
}

const useStyles = themedStyles(colors => ({
  dialog: {
    width: '90%',
    maxWidth: sizes.dialog,
    maxHeight: '86%',
    alignSelf: 'center',
    overflow: 'hidden',
    borderRadius: corners.sheet,
    backgroundColor: colors.card,
  },
  head: { backgroundColor: colors.navy },
}));
