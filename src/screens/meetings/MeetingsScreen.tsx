import { useIsFocused } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Search from 'lucide-react-native/icons/search';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AddButton } from '@components/buttons/AddButton';
import { Band } from '@components/common/Band';
import { LiveList } from '@components/common/LiveList';
import { SearchBox } from '@components/inputs/SearchBox';
import { Segments } from '@components/inputs/Segments';
import { matchesSearch } from '@domain/fold';
import type { Meeting } from '@domain/meetings/records';
import { formatInstant } from '@domain/time';
import { useAppNavigation } from '@hooks/useAppNavigation';
import { useBoardTimeZone } from '@hooks/useBoard';
import { useMeetingList, type MeetingPeriod } from '@hooks/useMeetings';
import { useReadWhileShown } from '@hooks/useNotifications';
import { useIsAdmin } from '@hooks/useSession';
import { TabPage } from '@screens/shared/TabPage';
import { TwoPanes, useTwoPanes } from '@screens/shared/TwoPanes';
import { mapLive } from '@utils/live';
import { MeetingDetail } from './MeetingDetail';
import { MeetingRow } from './MeetingRow';
import { MyRsvpTag } from './rsvp/MyRsvpTag';

const PERIODS: MeetingPeriod[] = ['upcoming', 'past'];

const searchTextOf = ({ title, location, startAt }: Meeting): string =>
  [title, location, formatInstant(startAt, 'longDate')].join(' ');

export function MeetingsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isAdmin = useIsAdmin();
  const boardZone = useBoardTimeZone();
  const twoPanes = useTwoPanes();
  const [period, setPeriod] = useState<MeetingPeriod>('upcoming');
  const [typed, setTyped] = useState('');
  const [chosenId, setChosenId] = useState<string | null>(null);
  const { list, loadMore } = useMeetingList(period);
  // The first meeting is chosen once, so that it stays in view when it leaves the list.
  if (!chosenId && list.data?.length) setChosenId(list.data[0].id);
  const shownId = twoPanes ? chosenId : null;
  useReadWhileShown(
    useIsFocused() && shownId ? { linkType: 'meeting', linkId: shownId } : null,
  );

  // A search covers every page.
  useEffect(() => {
    if (typed) loadMore?.();
  }, [typed, loadMore]);

  const noMeetings = {
    icon: CalendarDays,
    title: t(`meetings.list.${period}.empty`),
    hint: t(
      isAdmin && period === 'upcoming'
        ? 'meetings.list.adminHint'
        : `meetings.list.${period}.hint`,
    ),
  };

  return (
    <TabPage title={t('common.tabs.Meetings')}>
      <TwoPanes
        detail={shownId && <MeetingDetail key={shownId} meetingId={shownId} />}
        prompt={{ icon: CalendarDays, title: t('meetings.list.choose') }}
      >
        <Band>
          <SearchBox
            label={t('meetings.list.search')}
            value={typed}
            onChange={setTyped}
          />
          <Segments
            label={t('meetings.list.show')}
            options={PERIODS.map(value => ({
              value,
              label: t(`meetings.list.${value}.label`),
            }))}
            value={period}
            onChange={setPeriod}
          />
        </Band>
        <LiveList
          key={period}
          live={mapLive(list, all =>
            all.filter(meeting => matchesSearch(searchTextOf(meeting), typed)),
          )}
          empty={
            typed ? { icon: Search, title: t('common.noMatches') } : noMeetings
          }
          onEndReached={loadMore}
          renderItem={meeting => (
            <MeetingRow
              meeting={meeting}
              boardZone={boardZone}
              note={
                meeting.location ?? (meeting.videoUrl && t('meetings.byVideo'))
              }
              stripe={meeting.id === shownId ? 'gold' : undefined}
              onPress={() =>
                twoPanes
                  ? setChosenId(meeting.id)
                  : navigation.navigate('Meeting', { meetingId: meeting.id })
              }
            >
              {meeting.status === 'scheduled' && (
                <MyRsvpTag meeting={meeting} />
              )}
            </MeetingRow>
          )}
        />
        {isAdmin && (
          <AddButton
            label={t('meetings.editor.new')}
            onPress={() => navigation.navigate('MeetingEditor', {})}
          />
        )}
      </TwoPanes>
    </TabPage>
  );
}
