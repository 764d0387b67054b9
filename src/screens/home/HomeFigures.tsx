import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Figures } from '@components/common/Figures';
import { useAppNavigation } from '@hooks/useAppNavigation';

/** Each is null while it is not known. */
export type HomeFiguresProps = Record<
  'daysToMeeting' | 'open' | 'overdue',
  number | null
>;

export function HomeFigures({
  daysToMeeting,
  open,
  overdue,
}: HomeFiguresProps): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const unknown = t('home.figures.unknown');
  const showItems = (filter: 'all' | 'overdue'): void =>
    navigate('Tabs', { screen: 'ActionItems', params: { filter } });
  return (
    <Figures
      figures={[
        {
          ...(daysToMeeting === 0
            ? {
                value: t('home.figures.today'),
                label: t('home.figures.nextMeeting'),
              }
            : {
                value: daysToMeeting ?? unknown,
                label: t('home.figures.daysToMeeting', {
                  count: daysToMeeting ?? 0,
                }),
              }),
          onPress: () => navigate('Tabs', { screen: 'Meetings' }),
        },
        {
          label: t('home.figures.open'),
          value: open ?? unknown,
          tone: 'gold',
          onPress: () => showItems('all'),
        },
        {
          label: t('home.figures.overdue'),
          value: overdue ?? unknown,
          tone: overdue ? 'red' : 'green',
          onPress: () => showItems('overdue'),
        },
      ]}
    />
  );
}
