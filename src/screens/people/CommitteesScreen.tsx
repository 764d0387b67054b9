import Network from 'lucide-react-native/icons/network';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AddButton } from '@components/buttons/AddButton';
import { LiveList } from '@components/common/LiveList';
import { RowCard } from '@components/common/RowCard';
import { Tag } from '@components/common/Tag';
import { useCommittees } from '@hooks/useBoard';
import { useNamesOf } from '@hooks/useCard';
import { useMembership } from '@hooks/useSession';
import { BoardPage } from '@screens/shared/BoardPage';
import type { ScreenProps } from '@typings/routes';

export function CommitteesScreen({
  navigation,
}: ScreenProps<'Committees'>): ReactElement {
  const { t } = useTranslation();
  const { role, committeeIds } = useMembership();
  const committees = useCommittees();
  const nameOf = useNamesOf(
    committees.data?.flatMap(({ chairUserId }) => chairUserId ?? []) ?? [],
  );
  return (
    <BoardPage title={t('people.committees.title')}>
      <LiveList
        live={committees}
        empty={{
          icon: Network,
          title: t('people.committees.empty'),
          hint: t('people.committees.emptyHint'),
        }}
        renderItem={({ id, name, seats, chairUserId }) => (
          <RowCard
            icon={Network}
            title={name}
            detail={[
              chairUserId
                ? t('people.committees.chairedBy', {
                    name: nameOf(chairUserId),
                  })
                : t('people.committees.noChair'),
              t('people.directory.count', { count: seats.length }),
            ]}
            tag={
              committeeIds.includes(id) && (
                <Tag tone="gold" label={t('people.committees.yours')} />
              )
            }
            onPress={() =>
              navigation.navigate('Committee', { committeeId: id })
            }
          />
        )}
      />
      {role === 'admin' && (
        <AddButton
          label={t('people.committees.create')}
          onPress={() =>
            navigation.navigate('CommitteeEditor', { committeeId: null })
          }
        />
      )}
    </BoardPage>
  );
}
