import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@components/buttons/Button';

const STEP = 40;

/** The start of a list that is too long to draw at once, and the button that lengthens it. */
export function useShowMore<Item>(
  items: Item[],
  first = STEP,
): [shown: Item[], button: ReactNode] {
  const { t } = useTranslation();
  const [count, setCount] = useState(first);
  return [
    items.slice(0, count),
    items.length > count && (
      <Button
        compact
        variant="bare"
        label={t('common.showMore')}
        onPress={() => setCount(count + STEP)}
      />
    ),
  ];
}
