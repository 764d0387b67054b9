import { useTranslation } from 'react-i18next';
import { willSeeMeeting } from '@domain/meetings/invitees';
import { papersShutTo } from '@domain/meetings/presenter';
import type { AgendaItem, Meeting } from '@domain/meetings/records';
import { useCard } from '@hooks/useCard';
import { usePapersById } from '@hooks/usePapers';
import { useIsAdmin } from '@hooks/useSession';
import { isOpenMeeting } from '@domain/meetings/status';

export function usePresenterName({
  presenterUserId,
}: Pick<AgendaItem, 'presenterUserId'>): string | null {
  const { t } = useTranslation();
  const card = useCard(presenterUserId);
  if (!presenterUserId || card.status !== 'ready') return null;
  return card.data?.fullName ?? t('common.formerMember');
}

/** Tells administrators why a presenter could not present an item of a meeting still to be held. */
export function usePresenterWarning(
  meeting: Meeting,
  item: Pick<AgendaItem, 'presenterUserId' | 'documentIds'>,
): string | null {
  const { t } = useTranslation();
  const matters = useIsAdmin() && isOpenMeeting(meeting);
  const presenter = useCard(item.presenterUserId).data;
  const { data: papers = [] } = usePapersById(item.documentIds);
  if (!matters || !presenter) return null;

  const name = presenter.fullName ?? t('common.formerMember');
  if (!willSeeMeeting(presenter, meeting))
    return t('meetings.agenda.presenterNotInvited', { name });
  const shut = papersShutTo(presenter, meeting.id, papers);
  return shut.length > 0
    ? t('meetings.agenda.presenterShutOut', {
        name,
        titles: shut.map(({ title }) => title).join(', '),
      })
    : null;
}
