import type { ReactNode } from 'react';
import { Card } from '@components/common/Card';
import { roomQuorum } from '@domain/decisions/quorum';
import { takesResolutions } from '@domain/decisions/voting';
import type { AgendaItem, Meeting } from '@domain/meetings/records';
import { useAppNavigation } from '@hooks/useAppNavigation';
import { useMeetingResolutions } from '@hooks/useResolutions';
import { useTurnout } from '@hooks/useRollCall';
import { useIsAdmin } from '@hooks/useSession';
import { mapLive } from '@utils/live';
import { DeclarationsSection } from './DeclarationsSection';
import { QuorumRow } from './QuorumRow';
import { ResolutionsSection } from './ResolutionsSection';

export type ItemDecisionsSectionProps = { meeting: Meeting; item: AgendaItem };

export function ItemDecisionsSection({
  meeting,
  item,
}: ItemDecisionsSectionProps): ReactNode {
  const navigation = useAppNavigation();
  const mayAdd = useIsAdmin() && takesResolutions(meeting);
  const { rollCall, electorate } = useTurnout(meeting).data ?? {};
  const resolutions = mapLive(useMeetingResolutions(meeting.id), all =>
    all.filter(({ agendaItemId }) => agendaItemId === item.id),
  );
  const add = (): void =>
    navigation.navigate('ResolutionEditor', { agendaItemId: item.id });

  return (
    <>
      <ResolutionsSection
        resolutions={resolutions}
        onAdd={mayAdd ? add : undefined}
      />
      <DeclarationsSection
        subjectType="agendaItem"
        subjectId={item.id}
        meetingId={meeting.id}
      />
      {rollCall && item.recusedUserIds.length > 0 && (
        <Card flush>
          <QuorumRow
            basis="forItem"
            quorum={roomQuorum(
              { ...rollCall, ...electorate },
              item.recusedUserIds,
            )}
          />
        </Card>
      )}
    </>
  );
}
