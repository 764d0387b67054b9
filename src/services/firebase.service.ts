import { initializeApp } from 'firebase/app';
import { initializeAuth, type Persistence } from 'firebase/auth';
import {
  initializeFirestore,
  memoryEagerGarbageCollector,
  memoryLocalCache,
  onSnapshot,
} from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';
import type { FirebaseHandles } from '@typings/platform';
import type { HostAccess } from '../../file-host/clients/hostFileStore';

export function openFirebase(
  project: { projectId: string; apiKey: string },
  persistence: Persistence,
  appName?: string,
): FirebaseHandles {
  const app = initializeApp(project, appName);
  const functions = getFunctions(app);
  return {
    auth: initializeAuth(app, { persistence }),
    // The app saves and purges what it reads itself, so the SDK holds only what is listened to.
    firestore: initializeFirestore(app, {
      localCache: memoryLocalCache({
        garbageCollector: memoryEagerGarbageCollector(),
      }),
    }),
    listen: onSnapshot as FirebaseHandles['listen'],
    functions,
    clockUrl: `https://${functions.region}-${project.projectId}.cloudfunctions.net/clock`,
  };
}

/** The file host takes the signed-in person's own ID token. */
export function hostAccessFor(
  { auth }: FirebaseHandles,
  url: string,
): HostAccess {
  return {
    url,
    async credential(forceRefresh) {
      await auth.authStateReady();
      return auth.currentUser?.getIdToken(forceRefresh) ?? '';
    },
  };
}
