import type { ReactElement } from 'react';
import { Text } from './Text';

export type ErrorTextProps = { message: string | false | null | undefined };

/** Why the field or row above it failed. */
export function ErrorText({ message }: ErrorTextProps): ReactElement | null {
  return message ? (
    <Text variant="detail" color="redText" role="alert">
      {message}
    </Text>
  ) : null;
}
