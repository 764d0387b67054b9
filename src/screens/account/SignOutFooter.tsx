import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@components/buttons/Button';
import { Text } from '@components/common/Text';
import { useSignOut } from '@hooks/useSignOut';
import { version } from '../../../package.json';

export function SignOutFooter(): ReactElement {
  const { t } = useTranslation();
  const signOut = useSignOut();
  return (
    <>
      <Button
        variant="redOutlined"
        icon={LogOut}
        label={t('account.signOut.action')}
        onPress={signOut}
      />
      <Text variant="caption" color="secondary" align="center">
        {t('account.more.version', { version })}
      </Text>
    </>
  );
}
