import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { getReactNativePersistence } from 'firebase/auth';
import { hostAccessFor } from '@services/firebase.service';
import type { Platform } from '@typings/platform';
import { openCacheStorage } from './cacheStorage';
import { watchConnection } from './connection';
import { DateInput } from './DateInput';
import { openDownloads } from './downloads';
import { createPhoneFileStore } from './fileStore';
import { InkPad } from './InkPad';
import { PdfPage } from './PdfPage';
import { pickFiles, pickPhoto } from './pickers';
import { share } from './share';
import { SignOnBrowser } from './SignOnBrowser';

// A named store has no size cap, unlike the default one on Android.
const storage = createAsyncStorage('gavelbook');

export const authPersistence = getReactNativePersistence(storage);

/** Adds the phone's own libraries to the servers that an entry point names. */
export async function createPhonePlatform(
  fileHostUrl: string,
  given: Pick<Platform, 'firebase' | 'signOn' | 'notifier' | 'crashReporter'>,
): Promise<Platform> {
  const [cacheStorage, downloads] = await Promise.all([
    openCacheStorage(),
    openDownloads(),
  ]);
  return {
    ...given,
    cacheStorage,
    downloads,
    queueStorage: storage,
    fileStore: createPhoneFileStore(hostAccessFor(given.firebase, fileHostUrl)),
    watchConnection: listener =>
      watchConnection(given.firebase.clockUrl, listener),
    pickFiles,
    pickPhoto,
    share,
    DateInput,
    PdfPage,
    InkPad,
    SignOnBrowser,
  };
}
