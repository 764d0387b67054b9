import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ColorName } from '@theme/colors';
import { useColors } from '@theme/ThemeProvider';

/** Import each from `lucide-react-native/icons/<name>`: the package's index adds megabytes. */
export type Glyph = LucideIcon;

export type IconProps = { glyph: Glyph; size?: number; color?: ColorName };

export function Icon({
  glyph: Drawing,
  size = 20,
  color = 'text',
}: IconProps): ReactElement {
  return (
    <View aria-hidden>
      <Drawing size={size} color={useColors()[color]} />
    </View>
  );
}
