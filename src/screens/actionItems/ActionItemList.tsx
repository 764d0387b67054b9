import CircleCheck from 'lucide-react-native/icons/circle-check';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LiveList } from '@components/common/LiveList';
import { Section } from '@components/common/Section';
import type { StateMessageProps } from '@components/common/StateMessage';
import { isOutstanding } from '@domain/actionItems/due';
import type { ActionItem } from '@domain/actionItems/records';
import { matchesSearch } from '@domain/fold';
import {
  useActionItems,
  useBoardToday,
  type ActionFilter,
} from '@hooks/useActionItems';
import { useNameOf } from '@hooks/useDirectory';
import type { Paged } from '@hooks/useLive';
import { mapLive } from '@utils/live';
import { ActionItemCard } from './ActionItemCard';

function Cards({
  list,
  loadMore,
  empty,
}: Paged<ActionItem> & { empty: StateMessageProps }): ReactElement {
  const { t } = useTranslation();
  const today = useBoardToday();
  const firstClosed = list.data?.find(item => !isOutstanding(item));
  return (
    <LiveList
      live={list}
      empty={empty}
      onEndReached={loadMore}
      renderItem={item => (
        <>
          {item === firstClosed && <Section title={t('actionItems.closed')} />}
          <ActionItemCard item={item} today={today} withSource />
        </>
      )}
    />
  );
}

export type ActionItemListProps = {
  filter: ActionFilter;
  items: Paged<ActionItem>;
};

export function ActionItemList({
  filter,
  items,
}: ActionItemListProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Cards
      {...items}
      empty={{
        ...(filter === 'overdue'
          ? { icon: CircleCheck, tone: 'green' }
          : { icon: ListChecks }),
        ...t(`actionItems.empty.${filter}`, { returnObjects: true }),
      }}
    />
  );
}

export type ActionItemMatchesProps = { filter: ActionFilter; typed: string };

/** Mounted only during a search, since it reads whole lists and the directory. */
export function ActionItemMatches({
  filter,
  typed,
}: ActionItemMatchesProps): ReactElement {
  const { t } = useTranslation();
  const nameOf = useNameOf();
  const { list, loadMore } = useActionItems(filter, true);
  const matches = ({ title, details, ownerUserId }: ActionItem): boolean =>
    matchesSearch(
      [
        title,
        details,
        ownerUserId ? nameOf(ownerUserId) : t('actionItems.unassigned'),
      ].join(' '),
      typed,
    );
  return (
    <Cards
      list={mapLive(list, items => items.filter(matches))}
      loadMore={loadMore}
      empty={{ icon: Search, title: t('common.noMatches') }}
    />
  );
}
