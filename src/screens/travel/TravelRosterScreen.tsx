import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Luggage from 'lucide-react-native/icons/luggage';
import MapPin from 'lucide-react-native/icons/map-pin';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Hero } from '@components/common/Hero';
import { LiveList } from '@components/common/LiveList';
import { formatMeetingTime } from '@domain/meetings/meetingTime';
import type { Meeting } from '@domain/meetings/records';
import { dayIn } from '@domain/time';
import { rosterCsv, type RosterEntry } from '@domain/travel/roster';
import { useTask } from '@hooks/useAction';
import { useMeeting } from '@hooks/useMeetings';
import { usePlatform } from '@hooks/usePlatform';
import { useTravelRoster } from '@hooks/useTravel';
import { Page } from '@screens/shared/Page';
import { PageWhenLoaded } from '@screens/shared/PageWhenLoaded';
import type { ScreenProps } from '@typings/routes';
import { RosterCard } from './RosterCard';

function RosterHero({
  meeting,
  entries,
}: {
  meeting: Meeting;
  entries: RosterEntry[];
}): ReactElement {
  const { t } = useTranslation();
  const flagged = entries.filter(({ gaps }) => gaps.length > 0).length;
  return (
    <Hero
      title={meeting.title}
      facts={[
        {
          icon: CalendarClock,
          text: formatMeetingTime(meeting, meeting.timeZone, meeting.timeZone),
        },
        { icon: MapPin, text: meeting.location },
      ]}
      figures={[
        {
          label: t('travel.roster.attending'),
          value: entries.filter(({ rsvp }) => rsvp === 'yes').length,
        },
        {
          label: t('travel.roster.planned'),
          value: entries.filter(({ plan }) => plan).length,
        },
        {
          label: t('travel.roster.flagged'),
          value: flagged,
          tone: flagged > 0 ? 'red' : 'green',
        },
      ]}
    />
  );
}

function Roster({ meeting }: { meeting: Meeting }): ReactElement {
  const { t } = useTranslation();
  const { share } = usePlatform();
  const { run } = useTask();
  const roster = useTravelRoster(meeting);
  const entries = roster.data;
  const zone = meeting.timeZone;
  const shareAsCsv = (all: RosterEntry[]): Promise<void> =>
    share({
      name: t('travel.roster.fileName', { day: dayIn(meeting.startAt, zone) }),
      mimeType: 'text/csv',
      text: rosterCsv(all, zone),
    });

  return (
    <Page
      title={t('travel.roster.title')}
      actions={[
        entries && {
          icon: Share2,
          label: t('travel.roster.share'),
          onPress: () => run(() => shareAsCsv(entries)),
        },
      ]}
    >
      <LiveList
        live={roster}
        header={entries && <RosterHero meeting={meeting} entries={entries} />}
        empty={{
          icon: Luggage,
          title: t('travel.roster.empty'),
          hint: t('travel.roster.emptyHint'),
        }}
        renderItem={entry => <RosterCard entry={entry} zone={zone} />}
      />
    </Page>
  );
}

export function TravelRosterScreen({
  route,
}: ScreenProps<'TravelRoster'>): ReactNode {
  const { t } = useTranslation();
  return (
    <PageWhenLoaded
      title={t('travel.roster.title')}
      live={useMeeting(route.params.meetingId)}
    >
      {meeting => <Roster meeting={meeting} />}
    </PageWhenLoaded>
  );
}
