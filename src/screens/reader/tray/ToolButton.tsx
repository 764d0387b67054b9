import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Tappable } from '@components/buttons/Tappable';
import { Icon, type Glyph } from '@components/common/Icon';
import { corners } from '@theme/radius';
import { themedStyles } from '@theme/ThemeProvider';

export type ToolButtonProps = {
  icon: Glyph;
  label: string;
  on: boolean;
  onPress(): void;
};

export function ToolButton({
  icon,
  label,
  on,
  onPress,
}: ToolButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Tappable
      role="switch"
      aria-label={label}
      aria-checked={on}
      onPress={() => onPress()}
    >
      <View style={[styles.disc, on && styles.on]}>
        <Icon glyph={icon} color={on ? 'onGold' : 'onNavy'} />
      </View>
    </Tappable>
  );
}

const useStyles = themedStyles(colors => ({
  disc: { alignSelf: 'center', padding: 9, borderRadius: corners.round },
  on: { backgroundColor: colors.gold },
}));
