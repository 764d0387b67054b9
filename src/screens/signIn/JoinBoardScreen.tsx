import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from '@components/inputs/TextField';
import type { User } from '@domain/account/records';
import { joinBoard } from '@domain/people/contracts';
import { useAppNavigation } from '@hooks/useAppNavigation';
import { useGainBoard } from '@hooks/useJoining';
import { useOpenBoard } from '@hooks/useOpenBoard';
import { useProfile } from '@hooks/useProfile';
import { useSchemaForm } from '@hooks/useSchemaForm';
import { useLogin } from '@hooks/useSignIn';
import { PageWhenLoaded } from '@screens/shared/PageWhenLoaded';
import { SaveBar } from '@screens/shared/SaveBar';
import { allLive } from '@utils/live';
import { CodeField } from './CodeField';
import { ResendCode } from './ResendCode';
import { SignInFrame } from './SignInFrame';

/** Someone who came by single sign-on has no profile until they join their first board. */
function JoinBoardForm({ profile }: { profile: User | null }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const login = useLogin();
  const email = profile?.email ?? login.email;
  const form = useSchemaForm({
    schema: joinBoard.input,
    defaults: { code: '', fullName: profile?.fullName ?? '' },
    save: useGainBoard(joinBoard),
    onSaved: useOpenBoard(),
  });
  return (
    <SignInFrame
      icon={ShieldCheck}
      title={t('people.switcher.join')}
      subtitle={t('people.join.sentTo', { email })}
      onBack={navigation.goBack}
    >
      {!profile && (
        <TextField
          control={form.control}
          name="fullName"
          kind="name"
          label={t('people.join.fullName')}
        />
      )}
      <CodeField
        control={form.control}
        name="code"
        onSubmitEditing={form.submit}
      />
      <SaveBar form={form} saveLabel={t('people.join.submit')} />
      <ResendCode email={email} purpose="join" />
    </SignInFrame>
  );
}

export function JoinBoardScreen(): ReactElement {
  const { t } = useTranslation();
  const profile = useProfile();
  return (
    <PageWhenLoaded
      title={t('people.switcher.join')}
      live={allLive({ profile })}
    >
      {loaded => <JoinBoardForm {...loaded} />}
    </PageWhenLoaded>
  );
}
