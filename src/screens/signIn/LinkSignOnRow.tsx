import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '@components/common/Row';
import { Tag } from '@components/common/Tag';
import { useConnectSignOn, useLogin } from '@hooks/useSignIn';
import { useSignOn } from '@hooks/useSignOn';
import { SignOnWindow } from './SignOnWindow';

/** Connects the company's single sign-on to the signed-in account. */
export function LinkSignOnRow(): ReactElement | null {
  const { t } = useTranslation();
  const signOn = useSignOn();
  const connect = useConnectSignOn();
  const { hasSignOn } = useLogin();
  if (!signOn) return null;

  const row = {
    compact: true,
    icon: KeyRound,
    title: t('people.signOn.title'),
  };
  if (hasSignOn)
    return (
      <Row
        {...row}
        tag={<Tag tone="green" label={t('people.signOn.connected')} />}
      />
    );
  return (
    <>
      <Row
        {...row}
        detail={t('people.signOn.connectHint')}
        onPress={() => signOn.busy || signOn.start(connect)}
      />
      {signOn.visit && <SignOnWindow {...signOn.visit} />}
    </>
  );
}
