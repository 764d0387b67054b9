import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Icon, type Glyph } from '@components/common/Icon';
import { Text } from '@components/common/Text';
import type { ColorName } from '@theme/colors';
import { corners } from '@theme/radius';
import { space } from '@theme/spacing';
import { useColors } from '@theme/ThemeProvider';
import { Tappable } from './Tappable';

const LOOKS = {
  main: { fill: 'gold', ink: 'onGold', edge: 'gold' },
  navy: { fill: 'strong', ink: 'onStrong', edge: 'strong' },
  red: { fill: 'red', ink: 'white', edge: 'red' },
  outlined: { fill: 'card', ink: 'text', edge: 'outline' },
  redOutlined: { fill: 'card', ink: 'redText', edge: 'redText' },
  bare: { fill: 'clear', ink: 'text', edge: 'clear' },
  onNavy: { fill: 'glass', ink: 'onNavy', edge: 'clear' },
} satisfies Record<string, Record<'fill' | 'ink' | 'edge', ColorName>>;

export type ButtonProps = {
  label: string;
  onPress(): void;
  variant?: keyof typeof LOOKS;
  icon?: Glyph;
  compact?: boolean;
  /** Shares a row with its siblings. */
  grow?: boolean;
  busy?: boolean;
  disabled?: boolean;
  /** For screen readers, where the label alone does not say what it acts on. */
  spokenLabel?: string;
};

export function Button({
  label,
  onPress,
  variant = 'main',
  icon,
  compact,
  grow,
  busy,
  disabled,
  spokenLabel,
}: ButtonProps): ReactElement {
  const colors = useColors();
  const { fill, ink, edge } = LOOKS[variant];
  return (
    <Tappable
      onPress={() => onPress()}
      disabled={disabled || busy}
      aria-label={spokenLabel ?? label}
      aria-busy={busy}
      style={[
        styles.button,
        compact && styles.compact,
        grow && styles.grow,
        { backgroundColor: colors[fill], borderColor: colors[edge] },
      ]}
    >
      {busy ? (
        <ActivityIndicator color={colors[ink]} aria-hidden />
      ) : (
        icon && <Icon glyph={icon} size={compact ? 16 : 19} color={ink} />
      )}
      <Text
        variant={compact ? 'detailStrong' : 'button'}
        color={ink}
        align="center"
      >
        {label}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    gap: space.sm,
    paddingVertical: space.md,
    paddingHorizontal: space.card,
    borderRadius: corners.button,
    borderWidth: 1.5,
  },
  compact: { paddingVertical: space.sm, paddingHorizontal: space.md, gap: 6 },
  grow: { flexGrow: 1, flexShrink: 1 },
});
