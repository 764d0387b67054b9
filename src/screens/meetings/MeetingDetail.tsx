import type { ReactElement } from 'react';
import { Loaded } from '@components/common/Loaded';
import { Scroller } from '@components/common/Scroller';
import { useMeeting } from '@hooks/useMeetings';
import { useIsAdmin } from '@hooks/useSession';
import { MeetingActionsSection } from '@screens/actionItems/MeetingActionsSection';
import { MeetingDecisionsSection } from '@screens/decisions/MeetingDecisionsSection';
import { MeetingPapersSection } from '@screens/documents/MeetingPapersSection';
import { MinutesSection } from '@screens/minutes/MinutesSection';
import { BoardBookCard } from '@screens/reader/BoardBookCard';
import { TravelSection } from '@screens/travel/TravelSection';
import { AgendaSection } from './agenda/AgendaSection';
import { MeetingControls } from './MeetingControls';
import { MeetingHero } from './MeetingHero';
import { AttendeesSection } from './rsvp/AttendeesSection';
import { RsvpCard } from './rsvp/RsvpCard';

export type MeetingDetailProps = { meetingId: string };

/** A screen of its own on phones, and the second pane on tablets. */
export function MeetingDetail({ meetingId }: MeetingDetailProps): ReactElement {
  const isAdmin = useIsAdmin();
  return (
    <Scroller>
      <Loaded live={useMeeting(meetingId)}>
        {meeting => (
          <>
            <MeetingHero meeting={meeting} />
            {isAdmin && <MeetingControls meeting={meeting} />}
            <RsvpCard meeting={meeting} />
            <BoardBookCard meeting={meeting} />
            {meeting.status === 'completed' && (
              <MinutesSection meeting={meeting} />
            )}
            <AgendaSection meeting={meeting} />
            <MeetingPapersSection meeting={meeting} />
            <MeetingDecisionsSection meeting={meeting} />
            <AttendeesSection meeting={meeting} />
            <TravelSection meeting={meeting} />
            <MeetingActionsSection meeting={meeting} />
            {meeting.status !== 'completed' && (
              <MinutesSection meeting={meeting} />
            )}
          </>
        )}
      </Loaded>
    </Scroller>
  );
}
