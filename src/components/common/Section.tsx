import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Tappable } from '@components/buttons/Tappable';
import { space } from '@theme/spacing';
import { Inline, Stack } from './Layout';
import { Text } from './Text';

export type SectionProps = {
  title: string;
  action?: { label: string; onPress(): void } | false;
  children?: ReactNode;
  testID?: string;
};

export function Section({
  title,
  action,
  children,
  testID,
}: SectionProps): ReactElement {
  return (
    <Stack style={styles.section} testID={testID}>
      <Inline justify="space-between">
        <Text variant="section" color="redText" role="heading">
          {title}
        </Text>
        {action && (
          <Tappable onPress={() => action.onPress()} style={styles.action}>
            <Text variant="detailStrong" color="goldText" align="right">
              {action.label}
            </Text>
          </Tappable>
        )}
      </Inline>
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: space.sm },
  // The target overlaps the gaps around the label, so that it does not widen them.
  action: { marginVertical: -space.md, flexShrink: 1 },
});
