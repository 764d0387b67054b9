import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@components/buttons/Button';
import { Banner } from '@components/common/Banner';
import { Card } from '@components/common/Card';
import { Stack } from '@components/common/Layout';
import { Section } from '@components/common/Section';
import { Text } from '@components/common/Text';
import { SwitchField } from '@components/inputs/SwitchField';
import { useFeedback } from '@components/modals/FeedbackProvider';
import {
  notificationChoices,
  type NotificationChoices,
} from '@domain/account/choices';
import { TOPICS } from '@domain/account/records';
import { useAlertPermission } from '@hooks/useAlerts';
import { useCloseWhenSaved } from '@hooks/useCloseWhenSaved';
import { useSchemaForm } from '@hooks/useSchemaForm';
import {
  useNotificationChoices,
  useSaveNotificationChoices,
} from '@hooks/useSettings';
import { FormPage } from '@screens/shared/FormPage';
import { PageWhenLoaded } from '@screens/shared/PageWhenLoaded';

const CHANNELS = ['alerts', 'mail'] as const;

function RefusedAlertsBanner(): ReactElement | null {
  const { t } = useTranslation();
  const { toast } = useFeedback();
  const { allowed, askAgain } = useAlertPermission();
  if (allowed !== false) return null;
  async function ask(): Promise<void> {
    if (!(await askAgain()))
      toast(t('account.choices.stillRefused'), 'failure');
  }
  return (
    <Banner tone="gold" icon={BellOff} text={t('account.choices.refused')}>
      <Button
        compact
        variant="outlined"
        label={t('account.choices.allow')}
        onPress={ask}
      />
    </Banner>
  );
}

function ChoicesForm({
  choices,
}: {
  choices: NotificationChoices;
}): ReactElement {
  const { t } = useTranslation();
  const form = useSchemaForm({
    schema: notificationChoices,
    defaults: choices,
    save: useSaveNotificationChoices(),
    onSaved: useCloseWhenSaved(),
  });
  return (
    <FormPage title={t('account.choices.title')} form={form}>
      <RefusedAlertsBanner />
      {CHANNELS.map(channel => (
        <Section key={channel} title={t(`account.choices.${channel}`)}>
          <Card>
            <Text variant="detail" color="secondary">
              {t(`account.choices.${channel}Hint`)}
            </Text>
            <Stack
              gap="xs"
              role="group"
              aria-label={t(`account.choices.${channel}`)}
            >
              {TOPICS.map(topic => (
                <SwitchField
                  key={topic}
                  control={form.control}
                  name={`${channel}.${topic}`}
                  label={t(`account.choices.topics.${topic}`)}
                />
              ))}
            </Stack>
          </Card>
        </Section>
      ))}
    </FormPage>
  );
}

export function NotificationChoicesScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <PageWhenLoaded
      title={t('account.choices.title')}
      live={useNotificationChoices()}
    >
      {choices => <ChoicesForm choices={choices} />}
    </PageWhenLoaded>
  );
}
