import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from '@components/inputs/TextField';
import { openInvitation } from '@domain/people/contracts';
import { useAction } from '@hooks/useAction';
import { useSchemaForm } from '@hooks/useSchemaForm';
import { SaveBar } from '@screens/shared/SaveBar';
import type { SignInProps } from '@typings/routes/people';
import { CodeField } from './CodeField';
import { ResendCode } from './ResendCode';
import { SignInFrame } from './SignInFrame';

export function JoinScreen({
  navigation,
  route,
}: SignInProps<'Join'>): ReactElement {
  const { t } = useTranslation();
  const open = useAction(openInvitation);
  const form = useSchemaForm({
    schema: openInvitation.input,
    defaults: { email: route.params.email, code: '' },
    save: async (_typed, attempt) => ({
      attempt,
      welcome: await open(attempt),
    }),
    onSaved({ attempt, welcome }) {
      if (!welcome.joined)
        return navigation.navigate('NewAccount', { attempt, welcome });
      const params = { email: attempt.email, joinedBoard: welcome.boardName };
      navigation.reset({ routes: [{ name: 'SignIn', params }] });
    },
  });
  return (
    <SignInFrame
      icon={ShieldCheck}
      title={t('people.join.title')}
      subtitle={t('people.join.subtitle')}
      onBack={navigation.goBack}
    >
      <TextField
        control={form.control}
        name="email"
        kind="email"
        label={t('people.signIn.email')}
      />
      <CodeField
        control={form.control}
        name="code"
        onSubmitEditing={form.submit}
      />
      <SaveBar form={form} saveLabel={t('people.join.continue')} />
      <ResendCode email={form.watch('email')} purpose="join" />
    </SignInFrame>
  );
}
