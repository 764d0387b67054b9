import UserRoundCheck from 'lucide-react-native/icons/user-round-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from '@components/inputs/TextField';
import { joinWithPassword } from '@domain/people/contracts';
import { PASSWORD_LENGTH } from '@domain/people/limits';
import { useJoinWithPassword, useJoinWithSignOn } from '@hooks/useJoining';
import { useSchemaForm } from '@hooks/useSchemaForm';
import { SaveBar } from '@screens/shared/SaveBar';
import type { SignInProps } from '@typings/routes/people';
import { SignInFrame } from './SignInFrame';
import { SignOnButton } from './SignOnButton';

export function NewAccountScreen({
  navigation,
  route,
}: SignInProps<'NewAccount'>): ReactElement {
  const { t } = useTranslation();
  const { attempt, welcome } = route.params;
  const join = useJoinWithPassword();
  const joinWithSignOn = useJoinWithSignOn();
  const form = useSchemaForm({
    schema: joinWithPassword.input,
    defaults: { ...attempt, fullName: welcome.fullName ?? '', password: '' },
    save: (_typed, parsed) => join(parsed),
  });
  return (
    <SignInFrame
      icon={UserRoundCheck}
      title={t('people.join.accountTitle')}
      subtitle={t('people.join.accountSubtitle', {
        board: welcome.boardName,
        company: welcome.companyName,
        role: t(`people.asRole.${welcome.role}`),
      })}
      onBack={navigation.goBack}
    >
      <TextField
        control={form.control}
        name="fullName"
        kind="name"
        label={t('people.join.fullName')}
        hint={t('people.join.fullNameHint')}
      />
      <TextField
        control={form.control}
        name="password"
        kind="newPassword"
        label={t('people.join.password')}
        hint={t('people.join.passwordHint', PASSWORD_LENGTH)}
        onSubmitEditing={form.submit}
      />
      <SaveBar form={form} saveLabel={t('people.join.submit')} />
      <SignOnButton
        isReady={() => form.trigger('fullName', { shouldFocus: true })}
        onProof={proof =>
          joinWithSignOn({
            ...attempt,
            fullName: form.getValues('fullName'),
            proof,
          })
        }
      />
    </SignInFrame>
  );
}
