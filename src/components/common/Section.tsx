import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import {
  TextButton,
  type TextButtonProps,
} from '@components/buttons/TextButton';
import { space } from '@theme/spacing';
import { Inline, Stack } from './Layout';
import { Text } from './Text';

export type SectionProps = {
  title: string;
  action?: TextButtonProps | false;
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
        {action && <TextButton {...action} />}
      </Inline>
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: space.sm },
});
