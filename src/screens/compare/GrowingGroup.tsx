import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@components/buttons/Button';
import { RowGroup } from '@components/common/RowGroup';

const STEP = 25;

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
  const { t } = useTranslation();
  const [count, setCount] = useState(first);
  return (
    <RowGroup>
      {head}
      {items.slice(0, count).map(children)}
      {items.length > count && (
        <Button
          compact
          variant="bare"
          label={t('common.showMore')}
          onPress={() => setCount(count + STEP)}
        />
      )}
    </RowGroup>
  );
}
