import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@components/common/Card';
import { Row, type RowProps } from '@components/common/Row';
import { PersonAvatar } from '@screens/account/PersonAvatar';
import { space } from '@theme/spacing';

export type PersonCardProps = Pick<RowProps, 'detail' | 'tag'> & {
  person: { id: string; name: string };
  /** The choice that an administrator makes for this person. */
  children?: ReactNode;
};

export function PersonCard({
  person,
  children,
  ...row
}: PersonCardProps): ReactElement {
  return (
    <Card flush testID="person">
      <Row
        {...row}
        compact
        title={person.name}
        leading={<PersonAvatar userId={person.id} size={38} />}
      />
      {children ? <View style={styles.choice}>{children}</View> : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  choice: { paddingHorizontal: space.xs, paddingBottom: space.xs },
});
