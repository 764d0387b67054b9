import type { ReactElement } from 'react';
import { Tappable } from '@components/buttons/Tappable';
import { Icon, type Glyph } from '@components/common/Icon';
import { Text } from '@components/common/Text';
import { corners } from '@theme/radius';
import { themedStyles } from '@theme/ThemeProvider';

export type ToolButtonProps = {
  icon: Glyph;
  label: string;
  caption?: string;
  /** Makes it a switch. */
  on?: boolean;
  onPress(): void;
};

export function ToolButton({
  icon,
  label,
  caption,
  on,
  onPress,
}: ToolButtonProps): ReactElement {
  const styles = useStyles();
  const color = on ? 'onGold' : 'onNavy';
  return (
    <Tappable
      role={on === undefined ? 'button' : 'switch'}
      aria-label={label}
      aria-checked={on}
      onPress={() => onPress()}
      style={[styles.button, on && styles.on]}
    >
      <Icon glyph={icon} color={color} />
      {caption ? (
        <Text
          variant="caption"
          color={color}
          numberOfLines={1}
          maxFontSizeMultiplier={1.2}
        >
          {caption}
        </Text>
      ) : null}
    </Tappable>
  );
}

const useStyles = themedStyles(colors => ({
  button: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    paddingHorizontal: 2,
    paddingVertical: 5,
    borderRadius: corners.hero,
  },
  on: { backgroundColor: colors.gold },
}));
