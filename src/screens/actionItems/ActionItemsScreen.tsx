import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AddButton } from '@components/buttons/AddButton';
import { Band } from '@components/common/Band';
import { SearchBox } from '@components/inputs/SearchBox';
import { Segments } from '@components/inputs/Segments';
import {
  useActionItems,
  useOutstandingCount,
  type ActionFilter,
} from '@hooks/useActionItems';
import { useAppNavigation } from '@hooks/useAppNavigation';
import { useIsAdmin } from '@hooks/useSession';
import { TabPage } from '@screens/shared/TabPage';
import type { TabRoutes } from '@typings/routes';
import { ActionItemList, ActionItemMatches } from './ActionItemList';

export function ActionItemsScreen({
  route,
  navigation,
}: BottomTabScreenProps<TabRoutes, 'ActionItems'>): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const isAdmin = useIsAdmin();
  const [typed, setTyped] = useState('');
  const offered: ActionFilter[] = isAdmin
    ? ['mine', 'all', 'overdue']
    : ['mine', 'overdue'];
  const filter =
    offered.find(name => name === route.params?.filter) ??
    (isAdmin ? 'all' : 'mine');
  const items = useActionItems(filter);
  const counts = {
    mine: useOutstandingCount('mine', items.list.data),
    all: useOutstandingCount('all', items.list.data),
    overdue: useOutstandingCount('overdue', items.list.data),
  };

  return (
    <TabPage title={t('common.tabs.ActionItems')}>
      <Band>
        <SearchBox
          label={t('actionItems.search')}
          value={typed}
          onChange={setTyped}
        />
        <Segments
          label={t('actionItems.filters.label')}
          value={filter}
          onChange={chosen => navigation.setParams({ filter: chosen })}
          options={offered.map(value => ({
            value,
            label: t(`actionItems.filters.${value}`),
            count: counts[value] ?? undefined,
          }))}
        />
      </Band>
      {typed.trim() ? (
        <ActionItemMatches filter={filter} typed={typed} />
      ) : (
        <ActionItemList key={filter} filter={filter} items={items} />
      )}
      {isAdmin && (
        <AddButton
          label={t('actionItems.add')}
          onPress={() => navigate('ActionItemEditor', {})}
        />
      )}
    </TabPage>
  );
}
