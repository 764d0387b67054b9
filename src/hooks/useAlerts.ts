import { skipToken, useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { ALERTS_ALLOWED, askForAlerts } from '@services/notifications.service';
import type { PushMessage } from '@typings/notifier';
import { usePlatform } from './usePlatform';
import { useServices } from './useServices';

/** Asks the first time that it is used on a device. `allowed` is undefined until then, and without a notifier. */
export function useAlertPermission(): {
  allowed: boolean | undefined;
  askAgain(): Promise<boolean>;
} {
  const services = useServices();
  const ask = (): Promise<boolean> => askForAlerts(services);
  const { data } = useQuery({
    queryKey: [ALERTS_ALLOWED],
    queryFn: services.platform.notifier ? ask : skipToken,
    initialData: () => services.memory.read<boolean>(ALERTS_ALLOWED),
  });
  return { allowed: data, askAgain: ask };
}

/** Receives the notifier's messages, if the person has allowed them. */
export function useAlerts(onMessage: (message: PushMessage) => void): void {
  const { notifier, crashReporter } = usePlatform();
  const { allowed } = useAlertPermission();
  const receive = useEffectEvent(onMessage);
  useEffect(() => {
    if (!notifier || !allowed) return;
    notifier.register().catch(error => crashReporter.capture(error, 'sync'));
    return notifier.onMessage(message => receive(message));
  }, [allowed, crashReporter, notifier]);
}
