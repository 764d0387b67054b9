import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@components/buttons/Button';
import { remindToReadContract } from '@domain/reader/contracts';
import { useAction } from '@hooks/useAction';
import type { Colleague } from '@hooks/useDirectory';
import { useReminder } from '@screens/shared/useReminder';

export type RemindButtonProps = { meetingId: string; people: Colleague[] };

export function RemindButton({
  meetingId,
  people,
}: RemindButtonProps): ReactElement {
  const { t } = useTranslation();
  const remind = useAction(remindToReadContract);
  const names = people.map(({ fullName }) => fullName).join(', ');
  const reminder = useReminder(
    () => remind({ meetingId, userIds: people.map(({ userId }) => userId) }),
    t('reader.preparation.remindMessage', { names }),
  );
  return (
    <Button
      icon={BellRing}
      label={t('reader.preparation.remind', { count: people.length, names })}
      {...reminder}
    />
  );
}
