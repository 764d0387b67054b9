import type { ReactElement } from 'react';
import { TONES, type Tone } from '@theme/colors';
import { sizes } from '@theme/metrics';
import { useColors } from '@theme/ThemeProvider';
import { Icon, type Glyph } from './Icon';
import { Stack } from './Layout';

export type IconTileProps = { icon: Glyph; tone?: Tone; size?: number };

export function IconTile({
  icon,
  tone = 'navy',
  size = sizes.tile,
}: IconTileProps): ReactElement {
  const { tint, ink } = TONES[tone];
  const tile = {
    width: size,
    height: size,
    borderRadius: size * 0.28,
    backgroundColor: useColors()[tint],
  };
  return (
    <Stack align="center" justify="center" style={tile}>
      <Icon glyph={icon} size={Math.round(size * 0.46)} color={ink} />
    </Stack>
  );
}
