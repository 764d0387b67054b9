import { useTranslation } from 'react-i18next';
import { useTask } from './useAction';
import { useServices } from './useServices';

/** Signs out after asking, since that removes the person's papers and unsent work from the device. */
export function useSignOut(): () => void {
  const { t } = useTranslation();
  const { session, outbox } = useServices();
  const { run } = useTask();
  return () => {
    const count = outbox.entries().length;
    void run(session.signOut, {
      ask: {
        title: t('account.signOut.question'),
        message:
          count > 0
            ? t('account.signOut.unsent', { count })
            : t('account.signOut.message'),
        confirmLabel: t('account.signOut.action'),
        destructive: count > 0,
      },
    });
  };
}
