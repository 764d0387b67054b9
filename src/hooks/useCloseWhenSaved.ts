import { useFeedback } from '@components/modals/FeedbackProvider';
import { t } from '@domain/text';
import { useAppNavigation } from './useAppNavigation';

/** A form's `onSaved`: confirms the save, and goes back. */
export function useCloseWhenSaved(
  confirmation: string = t('common.saved'),
): () => void {
  const { toast } = useFeedback();
  const navigation = useAppNavigation();
  return () => {
    toast(confirmation);
    navigation.goBack();
  };
}
