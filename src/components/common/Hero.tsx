import type { ReactElement, ReactNode } from 'react';
import { PixelRatio, View } from 'react-native';
import { corners } from '@theme/radius';
import { space } from '@theme/spacing';
import { themedStyles } from '@theme/ThemeProvider';
import { Card } from './Card';
import { Figures, type Figure } from './Figures';
import { Icon, type Glyph } from './Icon';
import { Inline, Stack } from './Layout';
import { NavyBackdrop } from './NavyBackdrop';
import { Tag } from './Tag';
import { Text } from './Text';

const FIGURES_OVERLAP = 30;
const LETTER_WIDTH = 13;

/** A title moves under the avatar sooner than break its longest word. */
const roomFor = (title: string): number =>
  Math.max(...title.split(/[\s-]/).map(word => word.length)) *
  LETTER_WIDTH *
  PixelRatio.getFontScale();

export type HeroProps = {
  title: string;
  subtitle?: string | null;
  status?: string;
  /** Beside the title, such as an avatar. */
  leading?: ReactNode;
  /** Lines with an icon each; those without text are left out. */
  facts?: { icon: Glyph; text: string | null | undefined }[];
  /** A card that overlaps the lower edge. */
  figures?: Figure[];
  onPress?(): void;
  children?: ReactNode;
  testID?: string;
};

export function Hero({
  title,
  subtitle,
  status,
  leading,
  facts = [],
  figures,
  onPress,
  children,
  testID,
}: HeroProps): ReactElement {
  const styles = useStyles();
  const lines = facts.filter(({ text }) => text);
  return (
    <View testID={testID}>
      <Card
        onPress={onPress}
        style={[styles.hero, figures && styles.underFigures]}
      >
        <NavyBackdrop />
        {status ? <Tag tone="capsule" label={status} /> : null}
        <Inline wrap gap="md">
          {leading}
          <Stack gap="xs" style={[styles.words, { flexBasis: roomFor(title) }]}>
            <Text variant="heading" color="onNavy">
              {title}
            </Text>
            {subtitle ? (
              <Text variant="detail" color="onNavyMuted">
                {subtitle}
              </Text>
            ) : null}
          </Stack>
        </Inline>
        {lines.length > 0 && (
          <Stack gap="sm">
            {lines.map(({ icon, text }) => (
              <Inline key={text}>
                <Icon glyph={icon} size={16} color="gold" />
                <Text variant="detail" color="onNavy">
                  {text}
                </Text>
              </Inline>
            ))}
          </Stack>
        )}
        {children ? <Stack gap="sm">{children}</Stack> : null}
      </Card>
      {figures && (
        <View style={styles.figures}>
          <Figures figures={figures} />
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  hero: {
    backgroundColor: colors.navy,
    borderRadius: corners.hero,
    padding: 18,
  },
  words: { flexGrow: 1, flexShrink: 1 },
  underFigures: { paddingBottom: FIGURES_OVERLAP + space.page },
  figures: { marginTop: -FIGURES_OVERLAP, marginHorizontal: space.md },
}));
