import type { Paper, PaperAccess } from '@domain/documents/records';
import { t } from '@domain/text';
import { useCommittees } from '@hooks/useBoard';

type Described = PaperAccess & Partial<Pick<Paper, 'minutesAccess'>>;

/** Says in a few words who can read a paper. */
export function useAccessWording(): (paper: Described) => string {
  const committees = useCommittees().data;
  return ({ accessCommitteeIds, visibleToLeaders, minutesAccess }) => {
    if (minutesAccess) return t('documents.access.followsMeeting');
    if (accessCommitteeIds.length === 0)
      return t(`documents.access.${visibleToLeaders ? 'withLeaders' : 'all'}`);
    const names = committees
      ?.filter(({ id }) => accessCommitteeIds.includes(id))
      .map(({ name }) => name)
      .join(', ');
    return names
      ? t('documents.access.only', { names })
      : t('documents.access.committees');
  };
}
