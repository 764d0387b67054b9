import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from '@components/common/Text';
import { space } from '@theme/spacing';
import { Tappable } from './Tappable';

export type TextButtonProps = { label: string; onPress(): void };

/** A small action at the end of a line of text. */
export function TextButton({ label, onPress }: TextButtonProps): ReactElement {
  return (
    <Tappable onPress={() => onPress()} style={styles.button}>
      <Text variant="detailStrong" color="goldText" align="right">
        {label}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  // The target overlaps the gaps around the line, so that it does not widen them.
  button: {
    marginVertical: -space.md,
    paddingVertical: space.md,
    maxWidth: '50%',
  },
});
