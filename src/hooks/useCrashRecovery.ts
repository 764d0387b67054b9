import { refreshShownRecords } from '@services/crashRecovery.service';
import { useServices } from './useServices';

/** Reports a crash, and resolves to whether its cause may now be gone. */
export function useCrashRecovery(): (error: unknown) => Promise<boolean> {
  const services = useServices();
  return error => {
    services.platform.crashReporter.capture(error, 'render');
    return refreshShownRecords(services);
  };
}
