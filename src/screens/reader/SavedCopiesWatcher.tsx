import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFeedback } from '@components/modals/FeedbackProvider';
import { useDamagedCount } from '@hooks/useOutbox';
import { useSavedCopiesCheck } from '@hooks/useSavedCopies';

/** Removes saved copies that the person has lost, and tells them if unsent work was damaged. */
export function SavedCopiesWatcher(): ReactNode {
  const { t } = useTranslation();
  const { toast } = useFeedback();
  const count = useDamagedCount();
  useSavedCopiesCheck();
  useEffect(() => {
    if (count > 0) toast(t('reader.unsent.damaged', { count }), 'failure');
  }, [count, t, toast]);
  return null;
}
