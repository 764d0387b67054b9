import { ports } from './stack';
import { urlAt } from '../../dev/addresses';
import { findOnPath } from '../../dev/stack/prerequisites';

export const appUrl = urlAt(ports.app);

export const PHONE = {
  viewport: { width: 390, height: 844 },
  locale: 'en-GB',
  timezoneId: 'Europe/London',
};

export function chromiumOptions() {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    findOnPath(
      'chromium-headless-shell',
      'chromium',
      'chromium-browser',
      'google-chrome',
    );
  if (!executablePath)
    throw new Error(
      'Chromium is not on PATH. Install it, or set CHROMIUM_PATH.',
    );
  return {
    executablePath,
    args: [
      '--disable-background-networking',
      '--disable-component-update',
      '--disable-sync',
      '--disable-quic',
      // After a lost connection, Firestore's SDK probes an outside host.
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost',
    ],
  };
}
