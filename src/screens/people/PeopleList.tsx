import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LiveList } from '@components/common/LiveList';
import { RowCard } from '@components/common/RowCard';
import { matchesSearch } from '@domain/fold';
import { useAppNavigation } from '@hooks/useAppNavigation';
import { useCommittees } from '@hooks/useBoard';
import { useColleagues } from '@hooks/useDirectory';
import { PersonAvatar } from '@screens/account/PersonAvatar';
import { mapLive } from '@utils/live';
import { RoleTag } from './RoleTag';

export type PeopleListProps = { search: string };

export function PeopleList({ search }: PeopleListProps): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const committees = useCommittees().data ?? [];
  const found = mapLive(useColleagues(), all =>
    all.filter(({ fullName }) => matchesSearch(fullName, search)),
  );

  function seatsOf(committeeIds: string[]): string {
    const names = committees
      .filter(({ id }) => committeeIds.includes(id))
      .map(({ name }) => name)
      .join(', ');
    return names && t('people.directory.seats', { names });
  }

  return (
    <LiveList
      live={found}
      empty={{
        icon: SearchX,
        title: t('common.noMatches'),
        hint: t('people.directory.noMatchHint'),
      }}
      renderItem={card => (
        <RowCard
          leading={<PersonAvatar userId={card.userId} card={card} />}
          title={card.fullName}
          detail={[card.title, seatsOf(card.committeeIds)]}
          tag={<RoleTag role={card.role} />}
          onPress={() => navigate('Person', { userId: card.userId })}
        />
      )}
    />
  );
}
