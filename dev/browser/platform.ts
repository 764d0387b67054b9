import AsyncStorage from '@react-native-async-storage/async-storage';
import { browserLocalPersistence } from 'firebase/auth';
import { hostAccessFor } from '@services/firebase.service';
import type { Platform } from '@typings/platform';
import { portsAt, urlAt } from '../addresses';
import { consoleReporter } from '../consoleReporter';
import { emulatedFirebase } from '../emulatedFirebase';
import { createLocalNotifier } from '../localNotifier';
import { devSignOn } from '../signOn/settings';
import { DateInput } from './DateInput';
import { downloads } from './downloads';
import { createBrowserFileStore } from './fileStore';
import { InkPad } from './InkPad';
import { PdfPage } from './PdfPage';
import { pickFiles, pickPhoto, share } from './pickers';
import { SignOnBrowser } from './SignOnBrowser';

declare const PORT_OFFSET: number;

export function createBrowserPlatform(): Platform {
  const ports = portsAt(PORT_OFFSET);
  const firebase = emulatedFirebase(ports, browserLocalPersistence);
  return {
    firebase,
    fileStore: createBrowserFileStore(
      hostAccessFor(firebase, urlAt(ports.fileHost)),
    ),
    downloads,
    cacheStorage: {
      getString: key => localStorage.getItem(key) ?? undefined,
      set: (key, value) => localStorage.setItem(key, value),
      remove: key => localStorage.removeItem(key),
      getAllKeys: () => Object.keys(localStorage),
    },
    queueStorage: AsyncStorage,
    notifier: createLocalNotifier(
      firebase,
      async () => (await Notification.requestPermission()) === 'granted',
    ),
    crashReporter: consoleReporter,
    signOn: devSignOn(ports),
    watchConnection(listener) {
      const report = (): void => listener(navigator.onLine);
      window.addEventListener('online', report);
      window.addEventListener('offline', report);
      report();
    },
    pickFiles,
    pickPhoto,
    share,
    DateInput,
    PdfPage,
    InkPad,
    SignOnBrowser,
  };
}
