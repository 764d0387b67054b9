import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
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
        <Inline gap="md">
          {leading}
          <Stack grow gap="xs">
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
  underFigures: { paddingBottom: FIGURES_OVERLAP + space.page },
  figures: { marginTop: -FIGURES_OVERLAP, marginHorizontal: space.md },
}));
