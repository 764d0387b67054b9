import type { ReactElement, ReactNode } from 'react';
import { Inline, Stack } from '@components/common/Layout';
import { Text } from '@components/common/Text';
import { useNamesOf } from '@hooks/useCard';
import { PersonAvatar } from '@screens/account/PersonAvatar';

export type BylineProps = {
  userId: string;
  when: string;
  /** A control at the right. */
  children?: ReactNode;
};

export function Byline({ userId, when, children }: BylineProps): ReactElement {
  const nameOf = useNamesOf([userId]);
  return (
    <Inline gap="md">
      <PersonAvatar userId={userId} size={38} />
      <Stack grow gap="none">
        <Text variant="title">{nameOf(userId)}</Text>
        <Text variant="caption" color="secondary">
          {when}
        </Text>
      </Stack>
      {children}
    </Inline>
  );
}
