import BellRing from 'lucide-react-native/icons/bell-ring';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import Trash from 'lucide-react-native/icons/trash';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Stack } from '@components/common/Layout';
import { Row } from '@components/common/Row';
import { RowGroup } from '@components/common/RowGroup';
import { Scroller } from '@components/common/Scroller';
import { Section } from '@components/common/Section';
import { Text } from '@components/common/Text';
import { Segments } from '@components/inputs/Segments';
import { endOtherSignIns } from '@domain/account/contracts';
import { useAction, useTask } from '@hooks/useAction';
import { usePlatform } from '@hooks/usePlatform';
import { useProfile } from '@hooks/useProfile';
import { useAppearance } from '@hooks/useSession';
import { useChooseAppearance } from '@hooks/useSettings';
import { Page } from '@screens/shared/Page';
import { LinkSignOnRow } from '@screens/signIn/LinkSignOnRow';
import type { ScreenProps } from '@typings/routes';
import { SignOutFooter } from './SignOutFooter';

const APPEARANCES = ['system', 'light', 'dark'] as const;

function AppearanceRow(): ReactElement {
  const { t } = useTranslation();
  return (
    <Stack gap="sm" padding="card">
      <Text variant="strong">{t('account.settings.appearance')}</Text>
      <Segments
        label={t('account.settings.appearance')}
        options={APPEARANCES.map(value => ({
          value,
          label: t(`account.settings.appearances.${value}`),
        }))}
        value={useAppearance()}
        onChange={useChooseAppearance()}
      />
    </Stack>
  );
}

function EndOtherSignInsRow(): ReactElement {
  const { t } = useTranslation(undefined, {
    keyPrefix: 'account.otherSignIns',
  });
  const endOthers = useAction(endOtherSignIns);
  const { run } = useTask();
  const ask = {
    title: t('question'),
    message: t('message'),
    confirmLabel: t('confirm'),
    destructive: true,
  };
  return (
    <Row
      compact
      icon={MonitorSmartphone}
      title={t('action')}
      detail={t('hint')}
      onPress={() => run(() => endOthers({}), { ask, done: t('done') })}
    />
  );
}

export function SettingsScreen({
  navigation: { navigate },
}: ScreenProps<'Settings'>): ReactElement {
  const { t } = useTranslation();
  const profile = useProfile();
  const { signOn } = usePlatform();
  return (
    <Page title={t('account.settings.title')} subtitle={profile.data?.email}>
      <Scroller>
        <Section title={t('account.settings.account')}>
          <RowGroup>
            <Row
              compact
              icon={UserRound}
              title={t('account.profile.title')}
              detail={t('account.settings.profileHint')}
              onPress={() => navigate('Profile')}
            />
            <Row
              compact
              icon={BellRing}
              title={t('account.choices.title')}
              detail={t('account.settings.choicesHint')}
              onPress={() => navigate('NotificationChoices')}
            />
          </RowGroup>
        </Section>
        <Section title={t('account.settings.device')}>
          <RowGroup>
            <AppearanceRow />
            <Row
              compact
              icon={HardDrive}
              title={t('reader.storage.title')}
              detail={t('account.settings.storageHint')}
              onPress={() => navigate('Storage')}
            />
          </RowGroup>
        </Section>
        <Section title={t('account.settings.privacy')}>
          <RowGroup>
            <EndOtherSignInsRow />
            {signOn && <LinkSignOnRow />}
            <Row
              compact
              icon={Trash}
              tone="red"
              title={t('account.deletion.title')}
              detail={t('account.settings.deletionHint')}
              onPress={() => navigate('Deletion')}
            />
          </RowGroup>
        </Section>
        <SignOutFooter />
      </Scroller>
    </Page>
  );
}
