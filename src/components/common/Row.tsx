import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { Tappable } from '@components/buttons/Tappable';
import type { Tone } from '@theme/colors';
import { space } from '@theme/spacing';
import { Icon, type Glyph } from './Icon';
import { IconTile } from './IconTile';
import { Inline, Stack } from './Layout';
import { Text } from './Text';

/** The room that the words keep before a tag moves under them. */
const WORDS_WIDTH = 130;
/** From this size of text, the words need the icon's room. */
const LARGE_TEXT = 1.5;

export type RowProps = {
  title: string;
  /** One line or several under the title; empty ones are left out. */
  detail?: string | null | (string | null | false | undefined)[];
  icon?: Glyph;
  tone?: Tone;
  /** In place of the icon tile, such as an avatar. */
  leading?: ReactNode;
  /** At the right, and under the text when there is no room. */
  tag?: ReactNode;
  /** A control of its own beside the row, such as a menu button. */
  control?: ReactNode;
  /** A smaller tile and a lighter title, for rows inside a group. */
  compact?: boolean;
  onPress?(): void;
  /** More under the text, such as a progress bar. */
  children?: ReactNode;
  testID?: string;
};

export function Row({
  title,
  detail,
  icon,
  tone,
  leading,
  tag,
  control,
  compact,
  onPress,
  children,
  testID,
}: RowProps): ReactElement {
  const fontScale = PixelRatio.getFontScale();
  const content = (
    <>
      {leading ??
        (icon && fontScale < LARGE_TEXT && (
          <IconTile icon={icon} tone={tone} size={compact ? 38 : undefined} />
        ))}
      <Stack grow gap="sm">
        <Inline wrap gap="xs" justify="space-between">
          <View style={[styles.words, { flexBasis: WORDS_WIDTH * fontScale }]}>
            <Text variant={compact ? 'strong' : 'title'}>{title}</Text>
            {[detail].flat().map((line, index) =>
              line ? (
                <Text key={index} variant="detail" color="secondary">
                  {line}
                </Text>
              ) : null,
            )}
          </View>
          {tag}
        </Inline>
        {children}
      </Stack>
      {onPress && !tag && !control && (
        <Icon glyph={ChevronRight} size={18} color="outline" />
      )}
    </>
  );
  const body = [
    styles.body,
    compact && styles.compact,
    control ? styles.besideControl : null,
  ];
  return (
    <Inline gap="none" testID={testID}>
      {onPress ? (
        <Tappable onPress={() => onPress()} style={body}>
          {content}
        </Tappable>
      ) : (
        <View style={body}>{content}</View>
      )}
      {control ? (
        <Inline gap="none" style={styles.control}>
          {control}
        </Inline>
      ) : null}
    </Inline>
  );
}

const styles = StyleSheet.create({
  body: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.card,
  },
  compact: { paddingVertical: 10 },
  besideControl: { paddingRight: space.xs },
  words: { flexGrow: 1, flexShrink: 1, gap: 2 },
  control: { paddingRight: space.sm },
});
