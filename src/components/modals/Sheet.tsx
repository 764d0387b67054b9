import X from 'lucide-react-native/icons/x';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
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

const RISE = { duration: 180 };
const CLOSES_AFTER_PULL = 80;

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
  useEffect(() => drop.set(withTiming(0, RISE)), [drop]);
  const pull = usePanGesture({
    onUpdate: ({ translationY }) => drop.set(Math.max(0, translationY)),
    onDeactivate: ({ translationY, canceled }) => {
      // A form may ask first, and stay.
      drop.set(withTiming(0, RISE));
      if (!canceled && translationY > CLOSES_AFTER_PULL) scheduleOnRN(onClose);
    },
  });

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
        <GestureDetector gesture={pull}>
          <View
            aria-hidden
            collapsable={false}
            testID="sheet-grip"
            style={styles.grip}
          />
        </GestureDetector>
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
  grip: { position: 'absolute', top: 0, left: 0, right: 56, height: 56 },
  head: { paddingLeft: 20, paddingRight: space.sm, paddingVertical: space.xs },
  body: {
    paddingHorizontal: 20,
    paddingTop: space.xs,
    paddingBottom: space.page,
  },
}));
