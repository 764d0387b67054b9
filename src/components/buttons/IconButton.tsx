import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CountBubble } from '@components/common/CountBubble';
import { Icon, type Glyph } from '@components/common/Icon';
import type { ColorName } from '@theme/colors';
import { corners } from '@theme/radius';
import { useColors } from '@theme/ThemeProvider';
import { Tappable } from './Tappable';

const LOOKS = {
  bare: { fill: 'clear', ink: 'secondary' },
  tinted: { fill: 'navyTint', ink: 'text' },
  onNavy: { fill: 'glass', ink: 'onNavy' },
  bareOnNavy: { fill: 'clear', ink: 'onNavy' },
  gold: { fill: 'gold', ink: 'onGold' },
} satisfies Record<string, Record<'fill' | 'ink', ColorName>>;

export type IconButtonProps = {
  icon: Glyph;
  label: string;
  onPress(): void;
  variant?: keyof typeof LOOKS;
  unread?: number;
  disabled?: boolean;
};

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'bare',
  unread = 0,
  disabled,
}: IconButtonProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { fill, ink } = LOOKS[variant];
  return (
    <Tappable
      onPress={() => onPress()}
      disabled={disabled}
      aria-label={unread ? t('common.unread', { label, count: unread }) : label}
      style={[styles.disc, { backgroundColor: colors[fill] }]}
    >
      <Icon glyph={icon} color={ink} />
      {unread > 0 && (
        <View style={styles.corner}>
          <CountBubble count={unread} />
        </View>
      )}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  disc: {
    alignItems: 'center',
    alignSelf: 'center',
    borderRadius: corners.round,
  },
  corner: { position: 'absolute', top: -2, right: -2 },
});
