import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from '@components/inputs/TextField';
import { resetPassword } from '@domain/people/contracts';
import { PASSWORD_LENGTH, RESET_MINUTES } from '@domain/people/limits';
import { useResetPassword } from '@hooks/useJoining';
import { useSchemaForm } from '@hooks/useSchemaForm';
import { SaveBar } from '@screens/shared/SaveBar';
import type { SignInProps } from '@typings/routes/people';
import { CodeField } from './CodeField';
import { ResendCode } from './ResendCode';
import { SignInFrame } from './SignInFrame';

export function NewPasswordScreen({
  navigation,
  route,
}: SignInProps<'NewPassword'>): ReactElement {
  const { t } = useTranslation();
  const { email } = route.params;
  const reset = useResetPassword();
  const form = useSchemaForm({
    schema: resetPassword.input,
    defaults: { email, code: '', password: '' },
    save: (_typed, parsed) => reset(parsed),
  });
  return (
    <SignInFrame
      icon={ShieldCheck}
      title={t('people.reset.codeTitle')}
      subtitle={t('people.reset.codeSubtitle', {
        email,
        minutes: RESET_MINUTES,
      })}
      onBack={navigation.goBack}
    >
      <CodeField
        control={form.control}
        name="code"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <TextField
        control={form.control}
        name="password"
        kind="newPassword"
        label={t('people.reset.password')}
        hint={t('people.reset.passwordHint', PASSWORD_LENGTH)}
        onSubmitEditing={form.submit}
      />
      <SaveBar form={form} saveLabel={t('people.reset.submit')} />
      <ResendCode email={email} purpose="reset" justSent />
    </SignInFrame>
  );
}
