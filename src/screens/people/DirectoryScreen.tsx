import Network from 'lucide-react-native/icons/network';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Band } from '@components/common/Band';
import { SearchBox } from '@components/inputs/SearchBox';
import { useColleagues } from '@hooks/useDirectory';
import { Page } from '@screens/shared/Page';
import type { ScreenProps } from '@typings/routes';
import { PeopleList } from './PeopleList';

export function DirectoryScreen({
  navigation,
}: ScreenProps<'Directory'>): ReactElement {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const people = useColleagues().data;
  return (
    <Page
      title={t('people.directory.title')}
      subtitle={people && t('people.directory.count', { count: people.length })}
      actions={[
        {
          icon: Network,
          label: t('people.committees.title'),
          onPress: () => navigation.navigate('Committees'),
        },
      ]}
    >
      <Band>
        <SearchBox
          label={t('people.directory.search')}
          value={search}
          onChange={setSearch}
        />
      </Band>
      <PeopleList search={search} />
    </Page>
  );
}
