import type { ReactElement, ReactNode } from 'react';
import { RowGroup } from '@components/common/RowGroup';
import { useShowMore } from '@components/common/useShowMore';

export type GrowingGroupProps<Item> = {
  items: Item[];
  /** How many show before "Show more" is tapped. */
  first: number;
  head?: ReactNode;
  children(item: Item): ReactElement;
};

/** A card of rows for a list that may be long. */
export function GrowingGroup<Item>({
  items,
  first,
  head,
  children,
}: GrowingGroupProps<Item>): ReactElement {
  const [shown, showMore] = useShowMore(items, first);
  return (
    <RowGroup>
      {head}
      {shown.map(children)}
      {showMore}
    </RowGroup>
  );
}
