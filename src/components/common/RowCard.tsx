import type { ReactElement } from 'react';
import { Card, type CardProps } from './Card';
import { Row, type RowProps } from './Row';

export type RowCardProps = RowProps & Pick<CardProps, 'stripe' | 'tint'>;

/** One entry of a list. */
export function RowCard({ stripe, tint, ...row }: RowCardProps): ReactElement {
  return (
    <Card flush stripe={stripe} tint={tint}>
      <Row {...row} />
    </Card>
  );
}
