import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type { ReactElement } from 'react';
import { Tappable } from '@components/buttons/Tappable';
import { Icon } from '@components/common/Icon';
import { Inline, Stack } from '@components/common/Layout';
import { Text } from '@components/common/Text';
import { corners } from '@theme/radius';
import { space } from '@theme/spacing';
import { themedStyles } from '@theme/ThemeProvider';

const MARKS = { radio: [Circle, CircleCheck], checkbox: [Square, SquareCheck] };

export type OptionRowProps = {
  label: string;
  detail?: string;
  checked: boolean;
  multiple?: boolean;
  onPress(): void;
};

export function OptionRow({
  label,
  detail,
  checked,
  multiple,
  onPress,
}: OptionRowProps): ReactElement {
  const styles = useStyles();
  const role = multiple ? 'checkbox' : 'radio';
  return (
    <Tappable
      role={role}
      aria-checked={checked}
      onPress={() => onPress()}
      style={[styles.row, checked && styles.checked]}
    >
      <Inline gap="md">
        <Icon
          glyph={MARKS[role][Number(checked)]}
          color={checked ? 'goldText' : 'outline'}
        />
        <Stack grow gap="none">
          <Text variant="strong">{label}</Text>
          {detail ? (
            <Text variant="detail" color="secondary">
              {detail}
            </Text>
          ) : null}
        </Stack>
      </Inline>
    </Tappable>
  );
}

const useStyles = themedStyles(colors => ({
  row: {
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: corners.field,
  },
  checked: { backgroundColor: colors.goldTint },
}));
