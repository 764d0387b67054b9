import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@components/buttons/Button';
import { Banner } from '@components/common/Banner';
import { canOpen } from '@domain/access';
import { attendingIds, quorumAmong } from '@domain/decisions/quorum';
import type { Resolution } from '@domain/decisions/records';
import { eligibleIds } from '@domain/decisions/voting';
import { meetingStatusAt } from '@domain/meetings/status';
import { useAppNavigation } from '@hooks/useAppNavigation';
import { useColleagues } from '@hooks/useDirectory';
import { useMeeting } from '@hooks/useMeetings';
import { useNow } from '@hooks/useNow';
import { usePapersById } from '@hooks/usePapers';
import { useElectorate, useRollCall } from '@hooks/useRollCall';
import { allLive } from '@utils/live';

export type DraftWarningsProps = { draft: Resolution };

/** What would spoil the vote, shown while the draft can still change. */
export function DraftWarnings({
  draft,
}: DraftWarningsProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const now = useNow();
  const liveMeeting = useMeeting(draft.meetingId);
  const { data } = allLive({
    meeting: liveMeeting,
    electorate: useElectorate((liveMeeting.data ?? draft).committeeId),
    rollCall: useRollCall(draft.meetingId),
    people: useColleagues(),
    papers: usePapersById(draft.documentIds),
  });
  if (!data) return null;

  const { meeting, electorate, rollCall, people, papers } = data;
  const voterIds = eligibleIds({ ...draft, ...electorate });
  const voters = people.filter(({ userId }) => voterIds.includes(userId));
  const sitting = meeting && meetingStatusAt(meeting, now) === 'in_progress';
  const { met, counted, needed } = quorumAmong(
    electorate,
    sitting && rollCall ? attendingIds(rollCall) : voterIds,
    draft.recusedUserIds,
  );

  return (
    <>
      {sitting && !rollCall && (
        <Banner tone="gold" text={t('decisions.errors.rollCallFirst')}>
          <Button
            compact
            variant="outlined"
            label={t('decisions.rollCall.take')}
            onPress={() =>
              navigation.navigate('RollCall', { meetingId: meeting.id })
            }
          />
        </Banner>
      )}
      {meeting && !sitting && (
        <Banner text={t('decisions.errors.meetingNotRunning')} />
      )}
      {!met && (
        <Banner
          tone="gold"
          text={t('decisions.draft.short', { count: counted, needed })}
        />
      )}
      {papers
        .filter(paper => voters.some(voter => !canOpen(voter, paper)))
        .map(({ id, title }) => (
          <Banner
            key={id}
            tone="gold"
            text={t('decisions.draft.unreadable', { title })}
          />
        ))}
    </>
  );
}
