import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { AccessibilityInfo } from 'react-native';
import { TopLayerContext } from './Overlay';
import {
  QuestionDialog,
  type Question,
  type QuestionDialogProps,
} from './QuestionDialog';
import { ToastMessage, type ToastMessageProps } from './ToastMessage';

export type { Question };

const TOAST_DURATION = { success: 3000, failure: 7000 };

export interface Feedback {
  confirm(question: Question): Promise<boolean>;
  toast(text: string, kind?: ToastMessageProps['kind']): void;
}

const FeedbackContext = createContext<Feedback | null>(null);

export const useFeedback = (): Feedback =>
  useContext(FeedbackContext) as Feedback;

export type FeedbackProviderProps = { children: ReactNode };

export function FeedbackProvider({
  children,
}: FeedbackProviderProps): ReactElement {
  const [question, setQuestion] = useState<QuestionDialogProps | null>(null);
  const [message, setMessage] = useState<ToastMessageProps | null>(null);
  const [overlayIds, setOverlayIds] = useState<string[]>([]);

  useEffect(() => {
    if (!message) return;
    const timer = setTimeout(
      () => setMessage(null),
      TOAST_DURATION[message.kind],
    );
    return () => clearTimeout(timer);
  }, [message]);

  const feedback = useMemo<Feedback>(
    () => ({
      confirm: asked =>
        new Promise(resolve => {
          setQuestion({
            ...asked,
            onAnswer(confirmed) {
              setQuestion(null);
              resolve(confirmed);
            },
          });
        }),
      toast(text, kind = 'success') {
        AccessibilityInfo.announceForAccessibility(text);
        setMessage({ text, kind });
      },
    }),
    [],
  );

  const enter = useCallback((id: string) => {
    setOverlayIds(ids => [...ids, id]);
    return () => setOverlayIds(ids => ids.filter(other => other !== id));
  }, []);

  const topId = overlayIds.at(-1);
  const content = (
    <TopLayerContext value={null}>
      {message && <ToastMessage {...message} />}
      {question && <QuestionDialog {...question} />}
    </TopLayerContext>
  );

  return (
    <FeedbackContext value={feedback}>
      <TopLayerContext value={{ enter, topId, content }}>
        {children}
      </TopLayerContext>
      {!topId && content}
    </FeedbackContext>
  );
}
