import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { TONES, type Tone } from '@theme/colors';
import { corners } from '@theme/radius';
import { space } from '@theme/spacing';
import { useColors } from '@theme/ThemeProvider';
import { Icon, type Glyph } from './Icon';
import { Inline } from './Layout';
import { Text } from './Text';

const LOOKS = { ...TONES, capsule: { tint: 'gold', ink: 'onGold' } } as const;

export type TagProps = {
  label: string;
  /** "capsule" is the gold one that stands on a hero. */
  tone?: Tone | 'capsule';
  icon?: Glyph;
};

export function Tag({ label, tone = 'navy', icon }: TagProps): ReactElement {
  const { tint, ink } = LOOKS[tone];
  const colors = useColors();
  return (
    <Inline style={styles.holder}>
      <Inline
        gap="xs"
        style={[
          styles.tag,
          tone === 'capsule' && styles.capsule,
          { backgroundColor: colors[tint] },
        ]}
      >
        {icon && <Icon glyph={icon} size={13} color={ink} />}
        <Text variant="label" color={ink}>
          {label}
        </Text>
      </Inline>
    </Inline>
  );
}

const styles = StyleSheet.create({
  holder: { maxWidth: '100%' },
  tag: {
    flexShrink: 1,
    paddingHorizontal: space.sm,
    paddingVertical: 3,
    borderRadius: corners.tag,
  },
  capsule: { paddingHorizontal: 10, borderRadius: corners.round },
});
