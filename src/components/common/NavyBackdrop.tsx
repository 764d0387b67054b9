import { useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, {
  Circle,
  Defs,
  LinearGradient,
  RadialGradient,
  Rect,
  Stop,
} from 'react-native-svg';
import { useColors } from '@theme/ThemeProvider';

/** Fills its parent with the diagonal navy gradient and a gold glow at the top right. */
export function NavyBackdrop(): ReactElement {
  const colors = useColors();
  const id = useId().replace(/\W/g, '');
  return (
    <View style={StyleSheet.absoluteFill} aria-hidden>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={`${id}navy`} x1="0" y1="0" x2="1" y2="1">
            <Stop offset="0" stopColor={colors.navy} />
            <Stop offset="1" stopColor={colors.navyMid} />
          </LinearGradient>
          <RadialGradient id={`${id}glow`}>
            <Stop offset="0" stopColor={colors.gold} stopOpacity={0.26} />
            <Stop offset="1" stopColor={colors.gold} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${id}navy)`} />
        <Circle cx="96%" cy={6} r={130} fill={`url(#${id}glow)`} />
      </Svg>
    </View>
  );
}
