import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Loaded } from '@components/common/Loaded';
import { Section } from '@components/common/Section';
import { DUE_SOON_DAYS } from '@domain/actionItems/due';
import type { ActionItem } from '@domain/actionItems/records';
import { useBoardToday } from '@hooks/useActionItems';
import { useAppNavigation } from '@hooks/useAppNavigation';
import { ActionItemCard } from '@screens/actionItems/ActionItemCard';
import type { Live } from '@typings/live';

export type DueSoonSectionProps = { items: Live<ActionItem[]> };

export function DueSoonSection({ items }: DueSoonSectionProps): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const today = useBoardToday();
  return (
    <Section
      testID="due-soon"
      title={t('home.due.title', { count: DUE_SOON_DAYS })}
      action={{
        label: t('common.seeAll'),
        onPress: () =>
          navigate('Tabs', {
            screen: 'ActionItems',
            params: { filter: 'all' },
          }),
      }}
    >
      <Loaded
        compact
        live={items}
        empty={{ icon: CircleCheck, tone: 'green', title: t('home.due.none') }}
      >
        {due =>
          due.map(item => (
            <ActionItemCard key={item.id} item={item} today={today} />
          ))
        }
      </Loaded>
    </Section>
  );
}
