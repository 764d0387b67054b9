import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@components/buttons/Button';
import { remindToReadContract } from '@domain/reader/contracts';
import { useAction, useTask } from '@hooks/useAction';
import type { Colleague } from '@hooks/useDirectory';

export type RemindButtonProps = { meetingId: string; people: Colleague[] };

export function RemindButton({
  meetingId,
  people,
}: RemindButtonProps): ReactElement {
  const { t } = useTranslation();
  const remind = useAction(remindToReadContract);
  const { run, busy } = useTask();
  const names = people.map(({ fullName }) => fullName).join(', ');
  const send = (): Promise<boolean> =>
    run(
      () => remind({ meetingId, userIds: people.map(({ userId }) => userId) }),
      {
        ask: {
          title: t('reader.preparation.remindQuestion'),
          message: t('reader.preparation.remindMessage', { names }),
          confirmLabel: t('reader.preparation.remindConfirm'),
        },
        done: t('reader.preparation.reminded'),
      },
    );
  return (
    <Button
      icon={BellRing}
      label={t('reader.preparation.remind', { count: people.length, names })}
      busy={busy}
      onPress={send}
    />
  );
}
