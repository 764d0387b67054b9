import { ports } from './stack';
import { deleteApp, initializeApp } from 'firebase/app';
import {
  connectFirestoreEmulator,
  doc,
  getFirestore,
  setDoc,
  setLogLevel,
} from 'firebase/firestore/lite';
import type { Thread } from '@domain/discussion/records';
import { newId } from '@domain/ids';
import { HOST, PROJECT } from '../../dev/addresses';
import { storeComment } from '../../dev/fixtures/discussion';
import { setPhotoAction } from '../../functions/src/account/setPhoto';
import { startPhotoUploadAction } from '../../functions/src/account/startPhotoUpload';
import { postAnnouncementAction } from '../../functions/src/discussion/postAnnouncement';
import { PORTRAIT } from './pictures';
import { database, type Person, type TestBoard } from './world';

// The SDK would print each refusal that a test expects.
setLogLevel('silent');

/** Writes fields through the rules, as the person's app would. */
export async function writeAs(person: Person, path: string, fields: object) {
  const app = initializeApp({ projectId: PROJECT }, newId());
  const firestore = getFirestore(app);
  connectFirestoreEmulator(firestore, HOST, ports.firestore, {
    mockUserToken: await person.token(),
  });
  await setDoc(doc(firestore, path), fields, { merge: true }).finally(() =>
    deleteApp(app),
  );
}

export const noticesOf = (person: Person) =>
  database.list('notifications', { where: [['userId', '==', person.id]] });

export async function uploadPhoto(person: Person, bytes = PORTRAIT) {
  const key = await startPhotoUploadAction.perform(person.identity, {});
  await person.files.put(key, new Blob([bytes]));
  return key;
}

export async function addPhoto(person: Person) {
  const key = await uploadPhoto(person);
  await setPhotoAction.perform(person.identity, { key });
  return key;
}

export const addComment = (
  { boardId }: TestBoard,
  person: Person,
  thread: Thread,
  text: string,
) =>
  storeComment({
    boardId,
    ...thread,
    userId: person.id,
    text,
    createdAt: Date.now(),
  });

export const announce = ({ admin, boardId }: TestBoard, changes = {}) =>
  postAnnouncementAction.perform(admin.identity, {
    boardId,
    committeeId: null,
    title: 'Away day',
    text: 'Bring boots.',
    ...changes,
  });
