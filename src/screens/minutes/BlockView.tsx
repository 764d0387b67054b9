import type { ReactElement } from 'react';
import { Card } from '@components/common/Card';
import { Stack } from '@components/common/Layout';
import { Text } from '@components/common/Text';
import type { Block } from '@domain/minutes/printout';

export type BlockViewProps = { block: Block };

export function BlockView({ block }: BlockViewProps): ReactElement {
  const text = <Text selectable>{block.text}</Text>;
  switch (block.kind) {
    case 'note':
      return (
        <Text variant="detail" color="secondary">
          {block.text}
        </Text>
      );
    case 'fact':
      return (
        <Stack gap="xs">
          <Text variant="label" color="secondary">
            {block.label}
          </Text>
          {text}
        </Stack>
      );
    case 'decision':
      return (
        <Card tint="gold" stripe="gold">
          <Stack gap="xs">
            <Text variant="title">{block.label}</Text>
            {text}
            <Text variant="detailStrong">{block.outcome}</Text>
          </Stack>
        </Card>
      );
    default:
      return text;
  }
}
