import {
  collection,
  disableNetwork,
  doc,
  enableNetwork,
  getCountFromServer,
  getDocFromServer,
  getDocsFromServer,
  limit,
  orderBy,
  query,
  runTransaction,
  where,
  type DocumentReference,
  type DocumentSnapshot,
  type Query,
  type QueryConstraint,
  type QuerySnapshot,
  type Transaction,
} from 'firebase/firestore';
import {
  collectionPath,
  storedFields,
  type CollectionName,
  type Collections,
  type StoredRecord,
} from '@domain/collections';
import { Refusal } from '@domain/Refusal';
import { t } from '@domain/text';
import type { AppStore } from '@store/store';
import type { FirebaseHandles } from '@typings/platform';
import type {
  AnyListSource,
  ListSource,
  RecordSource,
  Source,
} from '@typings/source';
import { isRefusedByRules, requireOnline, unreachable } from './failures';
import type { SourceData } from './overlay';

export interface Records {
  /** Reports only what the server has confirmed. Returns a function that stops it. */
  listen(
    source: Source,
    onData: (data: SourceData) => void,
    onError: (error: unknown) => void,
  ): () => void;
  /** One read from the server. Null when the record is missing, or refused to a fresh token. */
  fetchOne<Name extends CollectionName>(
    source: RecordSource<Name>,
  ): Promise<Collections[Name] | null>;
  fetchList<Name extends CollectionName>(
    source: ListSource<Name>,
  ): Promise<Collections[Name][]>;
  count<Name extends CollectionName>(source: ListSource<Name>): Promise<number>;
  /** These three write a record that the person owns. They fail offline and never queue. */
  set<Name extends CollectionName>(
    name: Name,
    record: Collections[Name],
    parentId?: string,
  ): Promise<void>;
  update<Name extends CollectionName>(
    name: Name,
    changes: StoredRecord & Partial<Collections[Name]>,
    parentId?: string,
  ): Promise<void>;
  remove(name: CollectionName, id: string, parentId?: string): Promise<void>;
  refreshToken(): Promise<void>;
  /** On phones the SDK does not notice that the network is back, and may wait a minute to try it. */
  reconnect(): Promise<unknown>;
}

const toRecord = <Item extends StoredRecord>(
  snapshot: DocumentSnapshot,
): Item => ({ ...snapshot.data(), id: snapshot.id }) as Item;

function dataOf(snapshot: DocumentSnapshot | QuerySnapshot): SourceData {
  if ('docs' in snapshot) return snapshot.docs.map(toRecord);
  return snapshot.exists() ? toRecord(snapshot) : null;
}

/** The app's only door to Firestore. */
export function createRecords(
  { firestore, auth, listen }: FirebaseHandles,
  store: AppStore,
): Records {
  let refreshing: Promise<void> | null = null;

  function refreshToken(): Promise<void> {
    refreshing ??= (async () => {
      // Without a sign-in, a refusal says nothing about the person's access.
      if (!auth.currentUser) throw new Error('Nobody is signed in');
      await auth.currentUser.getIdToken(true);
    })().finally(() => {
      refreshing = null;
    });
    return refreshing;
  }

  /** A refusal may only mean that the token is old. */
  async function withFreshToken<Result>(
    attempt: () => Promise<Result>,
  ): Promise<Result> {
    requireOnline(store);
    try {
      return await attempt().catch(async error => {
        if (!isRefusedByRules(error)) throw error;
        await refreshToken();
        return attempt();
      });
    } catch (error) {
      throw isRefusedByRules(error)
        ? new Refusal(t('errors.refused'), { code: 'permission-denied' })
        : unreachable(error);
    }
  }

  const referenceOf = (
    name: CollectionName,
    id: string,
    parentId?: string,
  ): DocumentReference => doc(firestore, collectionPath(name, parentId), id);

  function queryOf(source: AnyListSource): Query {
    const constraints: QueryConstraint[] = (source.where ?? []).map(filter =>
      where(...filter),
    );
    const membership = store
      .getState()
      .session.memberships?.find(({ boardId }) => boardId === source.boardId);
    if (source.byAudience && membership && membership.role !== 'admin') {
      constraints.push(
        where('audience', 'array-contains-any', membership.grants),
      );
    }
    if (source.orderBy) constraints.push(orderBy(...source.orderBy));
    if (source.limit) constraints.push(limit(source.limit));
    return query(
      collection(firestore, collectionPath(source.collection, source.parentId)),
      ...constraints,
    );
  }

  // A transaction fails without a connection, where a plain write would wait for ever.
  const commit = (write: (transaction: Transaction) => void): Promise<void> =>
    withFreshToken(() =>
      runTransaction(
        firestore,
        async transaction => {
          write(transaction);
        },
        { maxAttempts: 1 },
      ),
    );

  return {
    refreshToken,
    reconnect: () =>
      Promise.all([disableNetwork(firestore), enableNetwork(firestore)]),
    listen(source, onData, onError) {
      const options = { includeMetadataChanges: true };
      const next = (snapshot: DocumentSnapshot | QuerySnapshot): void => {
        // The SDK's memory cache may hold only part of the answer.
        if (!snapshot.metadata.fromCache) onData(dataOf(snapshot));
      };
      const target =
        'id' in source
          ? referenceOf(source.collection, source.id, source.parentId)
          : queryOf(source);
      return listen(target, options, next, onError);
    },
    async fetchOne<Name extends CollectionName>(source: RecordSource<Name>) {
      try {
        const snapshot = await withFreshToken(() =>
          getDocFromServer(
            referenceOf(source.collection, source.id, source.parentId),
          ),
        );
        return dataOf(snapshot) as Collections[Name] | null;
      } catch (error) {
        if (isRefusedByRules(error)) return null;
        throw error;
      }
    },
    fetchList: async <Name extends CollectionName>(source: ListSource<Name>) =>
      dataOf(
        await withFreshToken(() => getDocsFromServer(queryOf(source))),
      ) as Collections[Name][],
    count: async source =>
      (await withFreshToken(() => getCountFromServer(queryOf(source)))).data()
        .count,
    set: (name, record, parentId) =>
      commit(writer =>
        writer.set(
          referenceOf(name, record.id, parentId),
          storedFields(record),
        ),
      ),
    update: (name, changes, parentId) =>
      commit(writer =>
        writer.update(
          referenceOf(name, changes.id, parentId),
          storedFields(changes),
        ),
      ),
    remove: (name, id, parentId) =>
      commit(writer => writer.delete(referenceOf(name, id, parentId))),
  };
}
