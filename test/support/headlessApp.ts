import { eventually, ports } from './stack';
import { deleteApp } from 'firebase/app';
import { inMemoryPersistence, signInWithEmailAndPassword } from 'firebase/auth';
import { newId } from '@domain/ids';
import { hostAccessFor } from '@services/firebase.service';
import { servicesFor } from '@services/services';
import { urlAt } from '../../dev/addresses';
import { emulatedFirebase } from '../../dev/emulatedFirebase';
import {
  createHostFileStore,
  fetchOk,
} from '../../file-host/clients/hostFileStore';

/** A file's address is its own content. */
const fileOf = (bytes: Buffer) => ({
  uri: bytes.toString('base64'),
  sizeBytes: bytes.length,
});
export const contentOf = ({ uri }) => Buffer.from(uri, 'base64');

function storesOn({ cache, outbox, downloads }) {
  const pathsUnder = folder =>
    Object.keys(downloads).filter(path => `${path}/`.startsWith(`${folder}/`));
  return {
    cacheStorage: {
      getString: key => cache[key],
      set: (key, value) => (cache[key] = value),
      remove: key => delete cache[key],
      getAllKeys: () => Object.keys(cache),
    },
    queueStorage: {
      getItem: async key => outbox[key] ?? null,
      setItem: async (key, value) => (outbox[key] = value),
      removeItem: async key => delete outbox[key],
      getAllKeys: async () => Object.keys(outbox),
    },
    downloads: {
      keep: async (path, file) => (downloads[path] = file),
      find: async path => downloads[path] ?? null,
      writeText: async (path, text) =>
        (downloads[path] = fileOf(Buffer.from(text))),
      readText: async path =>
        downloads[path] ? contentOf(downloads[path]).toString() : null,
      list: async folder =>
        pathsUnder(folder).map(path => ({ ...downloads[path], path })),
      remove: async folder =>
        pathsUnder(folder).forEach(path => delete downloads[path]),
    },
  };
}

/** The app's own services without its screens, signed in to the test stack, over a disk of plain objects. */
export async function headlessApp(
  { email, password },
  { disk = { cache: {}, outbox: {}, downloads: {} }, online = true } = {},
) {
  const firebase = emulatedFirebase(ports, inMemoryPersistence, newId());
  await signInWithEmailAndPassword(firebase.auth, email, password);
  let setOnline;
  const services = servicesFor({
    ...storesOn(disk),
    firebase,
    fileStore: createHostFileStore(
      hostAccessFor(firebase, urlAt(ports.fileHost)),
      {
        download: async request =>
          fileOf(Buffer.from(await (await fetchOk(request)).arrayBuffer())),
      },
    ),
    crashReporter: { capture: () => undefined },
    watchConnection: listener => (setOnline = listener)(online),
  });
  await eventually(() => services.store.getState().session.memberships[0].id);
  return {
    ...services,
    disk,
    setOnline,
    close: () =>
      services.session.signOut().then(() => deleteApp(firebase.auth.app)),
  };
}
