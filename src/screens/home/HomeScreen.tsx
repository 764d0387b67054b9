import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Stack } from '@components/common/Layout';
import { Scroller } from '@components/common/Scroller';
import { daysUntil } from '@domain/home/days';
import { nextMeeting } from '@domain/home/next';
import { useItemsDueSoon, useOutstandingCount } from '@hooks/useActionItems';
import { useNextMeetings } from '@hooks/useDiary';
import { useNow } from '@hooks/useNow';
import { useIsAdmin } from '@hooks/useSession';
import { WaitingVotesBanner } from '@screens/decisions/WaitingVotesBanner';
import { NewPapersSection } from '@screens/documents/NewPapersSection';
import { OfflineBanner } from '@screens/shared/OfflineBanner';
import { PendingSurveysSection } from '@screens/surveys/PendingSurveysSection';
import { mapLive } from '@utils/live';
import { DueSoonSection } from './DueSoonSection';
import { HomeFigures } from './HomeFigures';
import { HomeHeader } from './HomeHeader';
import { NextMeetingSection } from './NextMeetingSection';
import { RsvpBanner } from './RsvpBanner';
import { SetUpSection } from './SetUpSection';
import { ShortcutsSection } from './ShortcutsSection';

const ITEMS_SHOWN = 4;

export function HomeScreen(): ReactElement {
  const { left, right } = useSafeAreaInsets();
  const isAdmin = useIsAdmin();
  const now = useNow();
  const meetings = useNextMeetings(now);
  const next = mapLive(meetings, found => nextMeeting(found, now));
  const dueSoon = useItemsDueSoon(ITEMS_SHOWN);
  const open = useOutstandingCount('all', dueSoon.data);
  const overdue = useOutstandingCount('overdue', dueSoon.data);

  return (
    <Stack grow gap="none">
      <HomeHeader now={now} />
      <OfflineBanner />
      <Stack grow style={{ paddingLeft: left, paddingRight: right }}>
        <Scroller>
          <HomeFigures
            daysToMeeting={
              next.data
                ? daysUntil(next.data.startedAt ?? next.data.startAt, now)
                : null
            }
            open={open}
            overdue={overdue}
          />
          <WaitingVotesBanner />
          <RsvpBanner meetings={meetings.data ?? []} now={now} />
          {isAdmin && open === 0 && <SetUpSection />}
          <NextMeetingSection next={next} now={now} />
          <DueSoonSection items={dueSoon} />
          <PendingSurveysSection />
          <NewPapersSection />
          {isAdmin && <ShortcutsSection />}
        </Scroller>
      </Stack>
    </Stack>
  );
}
