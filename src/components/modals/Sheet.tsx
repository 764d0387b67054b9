import X from 'lucide-react-native/icons/x';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '@components/buttons/IconButton';
import { Inline, Stack } from '@components/common/Layout';
import { Text } from '@components/common/Text';
import {
  FieldScroller,
  type FieldScrollerProps,
} from '@components/inputs/FieldScroller';
import { corners } from '@theme/radius';
import { space } from '@theme/spacing';
import { themedStyles } from '@theme/ThemeProvider';
import { Overlay } from './Overlay';

export type SheetProps = Pick<FieldScrollerProps, 'tries'> & {
  title: string;
  onClose(): void;
  children: ReactNode;
  footer?: ReactNode;
};

/** A bottom sheet. It is open for as long as it is mounted. */
export function Sheet({
  title,
  onClose,
  children,
  footer,
  tries,
}: SheetProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const drop = useSharedValue(60);
  const rising = useAnimatedStyle(() => ({
    transform: [{ translateY: drop.get() }],
  }));
  useEffect(() => drop.set(withTiming(0, { duration: 180 })), [drop]);

  return (
    <Overlay label={title} placement="flex-end" onClose={onClose}>
      <Animated.View
        style={[
          styles.sheet,
          { marginTop: top + space.lg, paddingBottom: bottom },
          rising,
        ]}
      >
        <View style={styles.handle} />
        <Inline justify="space-between" style={styles.head}>
          <Text variant="bar" role="heading" numberOfLines={3}>
            {title}
          </Text>
          <IconButton icon={X} label={t('common.close')} onPress={onClose} />
        </Inline>
        <FieldScroller tries={tries}>
          <Stack style={styles.body}>{children}</Stack>
        </FieldScroller>
        {footer ? (
          <Stack gap="sm" style={styles.body}>
            {footer}
          </Stack>
        ) : null}
      </Animated.View>
    </Overlay>
  );
}

const useStyles = themedStyles(colors => ({
  sheet: {
    width: '100%',
    maxWidth: 560,
    flexShrink: 1,
    alignSelf: 'center',
    backgroundColor: colors.card,
    borderTopLeftRadius: corners.sheet,
    borderTopRightRadius: corners.sheet,
  },
  handle: {
    width: 40,
    height: 4,
    marginTop: 10,
    alignSelf: 'center',
    borderRadius: corners.round,
    backgroundColor: colors.outline,
  },
  head: { paddingLeft: 20, paddingRight: space.sm, paddingVertical: space.xs },
  body: {
    paddingHorizontal: 20,
    paddingTop: space.xs,
    paddingBottom: space.page,
  },
}));
