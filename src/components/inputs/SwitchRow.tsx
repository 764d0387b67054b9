import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Tappable } from '@components/buttons/Tappable';
import { Inline, Stack } from '@components/common/Layout';
import { Text } from '@components/common/Text';
import { corners } from '@theme/radius';
import { themedStyles } from '@theme/ThemeProvider';

export type SwitchRowProps = {
  label: string;
  hint?: string;
  value: boolean;
  onChange(value: boolean): void;
  disabled?: boolean;
};

/** The whole row is the switch, so that it is one large target. */
export function SwitchRow({
  label,
  hint,
  value,
  onChange,
  disabled,
}: SwitchRowProps): ReactElement {
  const styles = useStyles();
  return (
    <Tappable
      role="switch"
      aria-label={label}
      accessibilityHint={hint}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
    >
      <Inline gap="md">
        <Stack grow gap="none">
          <Text variant="strong">{label}</Text>
          {hint ? (
            <Text variant="detail" color="secondary">
              {hint}
            </Text>
          ) : null}
        </Stack>
        <View style={[styles.track, value && styles.on]}>
          <View style={styles.thumb} />
        </View>
      </Inline>
    </Tappable>
  );
}

const useStyles = themedStyles(colors => ({
  track: {
    width: 50,
    padding: 3,
    borderRadius: corners.round,
    backgroundColor: colors.outline,
  },
  on: { alignItems: 'flex-end', backgroundColor: colors.goldDeep },
  thumb: {
    width: 24,
    height: 24,
    borderRadius: corners.round,
    backgroundColor: colors.white,
  },
}));
