import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@components/common/Banner';
import { LiveList } from '@components/common/LiveList';
import { Section } from '@components/common/Section';
import { formatDay } from '@domain/time';
import { useDiary } from '@hooks/useDiary';
import { Page } from '@screens/shared/Page';
import { DiaryCard } from './DiaryCard';

export function AllBoardsScreen(): ReactElement {
  const { t } = useTranslation();
  const diary = useDiary();
  const entries = diary.data ?? [];
  const count = entries.filter(
    entry => 'meeting' in entry && entry.clashes.length > 0,
  ).length;
  return (
    <Page
      title={t('home.allBoards.title')}
      subtitle={t('home.allBoards.subtitle')}
    >
      <LiveList
        live={diary}
        header={
          <>
            <Banner icon={Lock} text={t('home.allBoards.private')} />
            {count > 0 && (
              <Banner
                tone="gold"
                text={t('home.allBoards.clashes', { count })}
              />
            )}
          </>
        }
        empty={{
          icon: CalendarCheck,
          title: t('home.allBoards.empty'),
          hint: t('home.allBoards.emptyHint'),
        }}
        renderItem={(entry, index) => (
          <>
            {entry.day !== entries[index - 1]?.day && (
              <Section
                title={
                  entry.day
                    ? formatDay(entry.day, 'longDate')
                    : t('home.allBoards.overdue')
                }
              />
            )}
            <DiaryCard entry={entry} />
          </>
        )}
      />
    </Page>
  );
}
