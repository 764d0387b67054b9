import { useTranslation } from 'react-i18next';
import { useTask } from '@hooks/useAction';

/** A reminder emails the board's people and cannot be called back, so it says who gets it first. */
export function useReminder(
  send: () => Promise<unknown>,
  whoGetsIt: string,
): { busy: boolean; onPress(): void } {
  const { t } = useTranslation(undefined, { keyPrefix: 'common.reminder' });
  const { busy, run } = useTask();
  const ask = {
    title: t('question'),
    message: whoGetsIt,
    confirmLabel: t('confirm'),
  };
  return { busy, onPress: () => run(send, { ask, done: t('done') }) };
}
