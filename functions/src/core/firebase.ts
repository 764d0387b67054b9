import { getApps, initializeApp, type App } from 'firebase-admin/app';
import { getAuth, type Auth } from 'firebase-admin/auth';
import { getFirestore, type Firestore } from 'firebase-admin/firestore';

const APP_NAME = 'gavelbook';

function app(): App {
  return (
    getApps().find(({ name }) => name === APP_NAME) ??
    initializeApp({ projectId: process.env.GCLOUD_PROJECT }, APP_NAME)
  );
}

export const firestore = (): Firestore => getFirestore(app());
export const auth = (): Auth => getAuth(app());
