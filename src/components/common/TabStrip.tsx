import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Tappable } from '@components/buttons/Tappable';
import { corners } from '@theme/radius';
import { space } from '@theme/spacing';
import { themedStyles } from '@theme/ThemeProvider';
import { CountBubble } from './CountBubble';
import { Icon, type Glyph } from './Icon';
import { Text } from './Text';

type Tab = {
  label: string;
  icon: Glyph;
  active: boolean;
  unread: number;
  onPress(): void;
};

export type TabStripProps = { tabs: Tab[] };

function TabButton({
  label,
  icon,
  active,
  unread,
  onPress,
}: Tab): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const fading = useAnimatedStyle(() => ({
    opacity: withTiming(active ? 1 : 0),
  }));
  const color = active ? 'text' : 'inactive';
  return (
    <Tappable
      role="tab"
      aria-selected={active}
      aria-label={unread ? t('common.unread', { label, count: unread }) : label}
      onPress={onPress}
      style={styles.tab}
    >
      <Animated.View style={[styles.dot, fading]} />
      <Icon glyph={icon} size={22} color={color} />
      <Text
        variant={active ? 'captionStrong' : 'caption'}
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={1.1}
      >
        {label}
      </Text>
      <View style={styles.badge}>
        <CountBubble count={unread} />
      </View>
    </Tappable>
  );
}

export function TabStrip({ tabs }: TabStripProps): ReactElement {
  const styles = useStyles();
  const { bottom, left, right } = useSafeAreaInsets();
  return (
    <View
      role="tablist"
      style={[
        styles.strip,
        {
          paddingBottom: bottom,
          paddingLeft: left + space.xs,
          paddingRight: right + space.xs,
        },
      ]}
    >
      {tabs.map(tab => (
        <TabButton key={tab.label} {...tab} />
      ))}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  strip: {
    flexDirection: 'row',
    backgroundColor: colors.card,
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
  },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    gap: 2,
    paddingTop: space.xs,
    paddingBottom: space.sm,
  },
  dot: {
    width: 5,
    height: 5,
    borderRadius: corners.round,
    backgroundColor: colors.gold,
  },
  badge: { position: 'absolute', top: 3, left: '50%', marginLeft: 3 },
}));
