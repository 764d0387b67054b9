import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LiveList } from '@components/common/LiveList';
import { Section } from '@components/common/Section';
import type { StateMessageProps } from '@components/common/StateMessage';
import {
  addDays,
  dayIn,
  deviceTimeZone,
  formatDay,
  MINUTE,
  type Day,
  type Instant,
} from '@domain/time';
import type { Paged } from '@hooks/useLive';
import { useNow } from '@hooks/useNow';

export type DayListProps<Item> = {
  paged: Paged<Item>;
  empty: StateMessageProps;
  timeOf(item: Item): Instant;
  renderItem(item: Item): ReactNode;
};

/** A list that runs back in time, under a heading for each day. */
export function DayList<Item extends { id: string }>({
  paged: { list, loadMore },
  empty,
  timeOf,
  renderItem,
}: DayListProps<Item>): ReactElement {
  const { t } = useTranslation();
  const zone = deviceTimeZone();
  const today = dayIn(useNow(MINUTE), zone);
  const names: Record<Day, string> = {
    [today]: t('account.inbox.today'),
    [addDays(today, -1)]: t('account.inbox.yesterday'),
  };

  return (
    <LiveList
      live={list}
      empty={empty}
      onEndReached={loadMore}
      renderItem={(item, index) => {
        const day = dayIn(timeOf(item), zone);
        const above = list.data?.[index - 1];
        const startsDay = !above || dayIn(timeOf(above), zone) !== day;
        return (
          <>
            {startsDay && (
              <Section title={names[day] ?? formatDay(day, 'weekdayDate')} />
            )}
            {renderItem(item)}
          </>
        );
      }}
    />
  );
}
