import { NavigationContainerRefContext } from '@react-navigation/native';
import { useCallback, useContext, useSyncExternalStore } from 'react';
import { useFeedback } from '@components/modals/FeedbackProvider';
import { useAlerts } from '@hooks/useAlerts';
import { useReadWhileShown } from '@hooks/useNotifications';
import type { Destination } from '@typings/routes';
import { isAbout, subjectShownBy, targetOf } from '@utils/noticeRoutes';

function useCurrentRoute(): Destination | null {
  const container = useContext(NavigationContainerRefContext);
  const subscribe = useCallback(
    (onChange: () => void) =>
      container?.addListener('state', onChange) ?? (() => undefined),
    [container],
  );
  // As text, since the container builds a new object for each question.
  const route = useSyncExternalStore(subscribe, () =>
    JSON.stringify(container?.getCurrentRoute() ?? null),
  );
  return JSON.parse(route);
}

/** Shows alerts as they arrive, and marks a notice as read when its subject is opened by any way. */
export function NotificationWatcher(): null {
  const { toast } = useFeedback();
  const route = useCurrentRoute();
  const shown = route && subjectShownBy(route);
  useReadWhileShown(shown);
  useAlerts(({ title, link }) => {
    if (!shown || !isAbout(targetOf(link), shown)) toast(title);
  });
  return null;
}
