import type { ReactNode } from 'react';
import { hasRollCall } from '@domain/decisions/quorum';
import type { Meeting } from '@domain/meetings/records';
import { useMeetingResolutions } from '@hooks/useResolutions';
import { QuorumSection } from './QuorumSection';
import { ResolutionsSection } from './ResolutionsSection';

export type MeetingDecisionsSectionProps = { meeting: Meeting };

export function MeetingDecisionsSection({
  meeting,
}: MeetingDecisionsSectionProps): ReactNode {
  return (
    <>
      {hasRollCall(meeting) && <QuorumSection meeting={meeting} />}
      <ResolutionsSection resolutions={useMeetingResolutions(meeting.id)} />
    </>
  );
}
