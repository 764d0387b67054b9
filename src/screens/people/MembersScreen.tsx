import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AddButton } from '@components/buttons/AddButton';
import { Band } from '@components/common/Band';
import { SearchBox } from '@components/inputs/SearchBox';
import { Segments } from '@components/inputs/Segments';
import { useColleagues } from '@hooks/useDirectory';
import { useInvitations } from '@hooks/useMembers';
import { useIsAdmin } from '@hooks/useSession';
import { BoardPage } from '@screens/shared/BoardPage';
import type { ScreenProps } from '@typings/routes';
import { InvitationList } from './InvitationList';
import { PeopleList } from './PeopleList';

export function MembersScreen({
  navigation,
  route,
}: ScreenProps<'Members'>): ReactElement {
  const { t } = useTranslation();
  const isAdmin = useIsAdmin();
  const [search, setSearch] = useState('');
  const shown = route.params?.show ?? 'onBoard';
  const lists = { onBoard: useColleagues(), invited: useInvitations() };
  return (
    <BoardPage title={t('people.members.title')}>
      <Band>
        <SearchBox
          label={t('people.directory.search')}
          value={search}
          onChange={setSearch}
        />
        <Segments
          label={t('people.members.filter')}
          options={(['onBoard', 'invited'] as const).map(value => ({
            value,
            label: t(`people.members.${value}`),
            count: lists[value].data?.length,
          }))}
          value={shown}
          onChange={show => navigation.setParams({ show })}
        />
      </Band>
      {shown === 'onBoard' ? (
        <PeopleList search={search} />
      ) : (
        <InvitationList search={search} />
      )}
      {isAdmin && (
        <AddButton
          icon={UserRoundPlus}
          label={t('people.invite.title')}
          onPress={() => navigation.navigate('Invite')}
        />
      )}
    </BoardPage>
  );
}
