import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from '@components/inputs/TextField';
import { credentials } from '@domain/people/credentials';
import { useSchemaForm } from '@hooks/useSchemaForm';
import { usePasswordSignIn } from '@hooks/useSignIn';
import { SaveBar } from '@screens/shared/SaveBar';
import { SignInFrame } from './SignInFrame';

export function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  const signIn = usePasswordSignIn();
  const form = useSchemaForm({
    schema: credentials,
    defaults: { email: '', password: '' },
    save: (_typed, parsed) => signIn(parsed),
  });
  return (
    <SignInFrame title={t('people.signIn.title')}>
      <TextField
        control={form.control}
        name="email"
        kind="email"
        label={t('people.signIn.email')}
      />
      <TextField
        control={form.control}
        name="password"
        kind="password"
        label={t('people.signIn.password')}
        onSubmitEditing={form.submit}
      />
      <SaveBar form={form} saveLabel={t('people.signIn.submit')} />
    </SignInFrame>
  );
}
