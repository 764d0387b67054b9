import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement, ReactNode } from 'react';
import { TONES, type Tone } from '@theme/colors';
import { Card } from './Card';
import { Icon, type Glyph } from './Icon';
import { Inline, Stack } from './Layout';
import { Text } from './Text';

const GLYPHS: Record<Tone, Glyph> = {
  navy: Info,
  grey: Info,
  gold: TriangleAlert,
  red: CircleAlert,
  green: CircleCheck,
};

export type BannerProps = {
  text: string;
  title?: string;
  tone?: Tone;
  icon?: Glyph;
  onPress?(): void;
  children?: ReactNode;
};

/** A note, warning or failure within a page. */
export function Banner({
  text,
  title,
  tone = 'navy',
  icon = GLYPHS[tone],
  onPress,
  children,
}: BannerProps): ReactElement {
  return (
    <Card tint={tone} stripe={tone} onPress={onPress}>
      <Inline gap="md" role={tone === 'red' && !onPress ? 'alert' : undefined}>
        <Icon glyph={icon} color={TONES[tone].ink} />
        <Stack grow gap="none">
          {title ? <Text variant="title">{title}</Text> : null}
          <Text variant="detail">{text}</Text>
        </Stack>
      </Inline>
      {children}
    </Card>
  );
}
