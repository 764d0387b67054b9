import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@components/buttons/Button';
import { Banner } from '@components/common/Banner';
import { Inline } from '@components/common/Layout';
import { TextField } from '@components/inputs/TextField';
import { credentials } from '@domain/people/credentials';
import { useSchemaForm } from '@hooks/useSchemaForm';
import { useSignIn } from '@hooks/useSignIn';
import { SaveBar } from '@screens/shared/SaveBar';
import type { SignInProps } from '@typings/routes/people';
import { SignInFrame } from './SignInFrame';
import { SignOnButton } from './SignOnButton';

export function SignInScreen({
  navigation,
  route: { params },
}: SignInProps<'SignIn'>): ReactElement {
  const { t } = useTranslation();
  const signIn = useSignIn();
  const form = useSchemaForm({
    schema: credentials,
    defaults: { email: params?.email ?? '', password: '' },
    save: (_typed, parsed) => signIn.withPassword(parsed),
  });
  const goTo = (step: 'ForgotPassword' | 'Join'): void =>
    navigation.navigate(step, { email: form.getValues('email') });

  return (
    <SignInFrame
      title={t('people.signIn.title')}
      subtitle={t('people.signIn.subtitle')}
    >
      {params && (
        <Banner
          tone="green"
          text={t('people.join.joined', { board: params.joinedBoard })}
        />
      )}
      <TextField
        control={form.control}
        name="email"
        kind="email"
        label={t('people.signIn.email')}
        onSubmitEditing={() => form.setFocus('password')}
      />
      <TextField
        control={form.control}
        name="password"
        kind="password"
        label={t('people.signIn.password')}
        onSubmitEditing={form.submit}
      />
      <SaveBar form={form} saveLabel={t('people.signIn.submit')} />
      <SignOnButton onProof={signIn.withProof} />
      <Inline wrap gap="none" justify="center">
        <Button
          compact
          variant="bare"
          label={t('people.signIn.forgot')}
          onPress={() => goTo('ForgotPassword')}
        />
        <Button
          compact
          variant="bare"
          label={t('people.signIn.invited')}
          onPress={() => goTo('Join')}
        />
      </Inline>
    </SignInFrame>
  );
}
