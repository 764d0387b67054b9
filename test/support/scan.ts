import './stack';
import { PARENT_COLLECTION } from '@domain/collections';
import { fileStore } from '../../functions/src/core/files';
import { auth, firestore } from '../../functions/src/core/firebase';

async function* everythingStored() {
  const roots = (await firestore().listCollections()).map(({ id }) => id);
  for (const name of [...roots, ...Object.keys(PARENT_COLLECTION)]) {
    for (const record of (await firestore().collectionGroup(name).get()).docs)
      yield [record.ref.path, JSON.stringify(record.data())];
  }
  let pageToken;
  do {
    const page = await auth().listUsers(1000, pageToken);
    for (const user of page.users)
      yield [`auth/${user.uid}`, JSON.stringify(user)];
    pageToken = page.pageToken;
  } while (pageToken);
  for (const key of await fileStore().list('')) {
    const bytes = await (await fileStore().get(key)).arrayBuffer();
    yield [`files/${key}`, Buffer.from(bytes).toString('latin1')];
  }
}

/**
 * Where each text occurs, ignoring case, in the whole of Firestore, Auth and the file host.
 * A PDF's words are compressed, so they are found in its extracted text.
 */
export async function placesOf(texts: Record<string, string>) {
  const places = Object.fromEntries(Object.keys(texts).map(name => [name, []]));
  for await (const [path, content] of everythingStored()) {
    const searched = `${path} ${content}`.toLowerCase();
    for (const [name, text] of Object.entries(texts))
      if (searched.includes(text.toLowerCase())) places[name].push(path);
  }
  return places;
}

export const collectionsOf = (paths: string[]) =>
  [...new Set(paths.map(path => path.split('/').at(-2)))].sort();
