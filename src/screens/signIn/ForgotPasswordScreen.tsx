import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from '@components/inputs/TextField';
import { requestCode } from '@domain/people/contracts';
import { useAction } from '@hooks/useAction';
import { useSchemaForm } from '@hooks/useSchemaForm';
import { SaveBar } from '@screens/shared/SaveBar';
import type { SignInProps } from '@typings/routes/people';
import { SignInFrame } from './SignInFrame';

export function ForgotPasswordScreen({
  navigation,
  route,
}: SignInProps<'ForgotPassword'>): ReactElement {
  const { t } = useTranslation();
  const request = useAction(requestCode);
  const form = useSchemaForm({
    schema: requestCode.input,
    defaults: { email: route.params.email, purpose: 'reset' },
    save: (typed, { email }) => request(typed).then(() => email),
    onSaved: email => navigation.navigate('NewPassword', { email }),
  });
  return (
    <SignInFrame
      icon={LockKeyhole}
      title={t('people.reset.title')}
      subtitle={t('people.reset.subtitle')}
      onBack={navigation.goBack}
    >
      <TextField
        control={form.control}
        name="email"
        kind="email"
        label={t('people.signIn.email')}
        onSubmitEditing={form.submit}
      />
      <SaveBar form={form} saveLabel={t('people.reset.send')} />
    </SignInFrame>
  );
}
