import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@components/common/Card';
import { Section } from '@components/common/Section';
import { StateMessage } from '@components/common/StateMessage';
import { Text } from '@components/common/Text';
import { FieldFrame } from '@components/inputs/FieldFrame';
import { SwitchField } from '@components/inputs/SwitchField';
import { TextField } from '@components/inputs/TextField';
import { profileEdit } from '@domain/account/profile';
import type { User } from '@domain/account/records';
import { useCloseWhenSaved } from '@hooks/useCloseWhenSaved';
import { useProfile, useSaveProfile } from '@hooks/useProfile';
import { useSchemaForm } from '@hooks/useSchemaForm';
import { useSession } from '@hooks/useSession';
import { FormPage } from '@screens/shared/FormPage';
import { Page } from '@screens/shared/Page';
import { PageWhenLoaded } from '@screens/shared/PageWhenLoaded';
import { PhotoCard } from './PhotoCard';

function ProfileForm({ profile }: { profile: User }): ReactElement {
  const { t } = useTranslation(undefined, { keyPrefix: 'account.profile' });
  // A photo is served only through a directory card.
  const isOnABoard = Boolean(useSession().memberships?.length);
  const saveProfile = useSaveProfile();
  const form = useSchemaForm({
    schema: profileEdit,
    defaults: {
      fullName: profile.fullName,
      phone: profile.phone ?? '',
      contactVisible: profile.contactVisible,
    },
    save: (_typed, edit) => saveProfile(edit),
    onSaved: useCloseWhenSaved(),
  });
  const { control } = form;
  return (
    <FormPage title={t('title')} form={form}>
      {isOnABoard && <PhotoCard profile={profile} />}
      <Card>
        <TextField
          control={control}
          name="fullName"
          kind="name"
          label={t('fullName')}
        />
      </Card>
      <Section title={t('contact')}>
        <Card>
          <FieldFrame label={t('email')} hint={t('emailHint')}>
            <Text variant="strong">{profile.email}</Text>
          </FieldFrame>
          <TextField
            control={control}
            name="phone"
            kind="phone"
            label={t('phone')}
          />
          <SwitchField
            control={control}
            name="contactVisible"
            label={t('contactVisible')}
            hint={t('contactVisibleHint')}
          />
        </Card>
      </Section>
    </FormPage>
  );
}

export function ProfileScreen(): ReactElement {
  const { t } = useTranslation(undefined, { keyPrefix: 'account.profile' });
  const profile = useProfile();
  if (profile.data === null)
    return (
      <Page title={t('title')}>
        <StateMessage icon={UserRound} title={t('none')} hint={t('noneHint')} />
      </Page>
    );
  return (
    <PageWhenLoaded title={t('title')} live={profile}>
      {loaded => <ProfileForm profile={loaded} />}
    </PageWhenLoaded>
  );
}
