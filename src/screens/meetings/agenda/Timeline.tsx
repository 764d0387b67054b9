import type { ReactElement } from 'react';
import { View } from 'react-native';
import { TimelineRow, type TimelineRowProps } from './TimelineRow';

export type TimelineProps = Pick<TimelineRowProps, 'meeting' | 'items'>;

export function Timeline({ meeting, items }: TimelineProps): ReactElement {
  return (
    <View>
      {items.map(item => (
        <TimelineRow
          key={item.id}
          meeting={meeting}
          items={items}
          item={item}
        />
      ))}
    </View>
  );
}
