import type {
  DocumentReference,
  DocumentSnapshot,
  Query,
  Transaction,
} from 'firebase-admin/firestore';
import {
  collectionPath,
  PARENT_COLLECTION,
  type CollectionName,
  type Collections,
} from '@domain/collections';
import { Refusal } from '@domain/Refusal';
import type { FieldOf, Filter, Selection } from '@domain/selection';
import { t } from '@domain/text';
import { firestore } from './firebase';

export type SelectionOf<Name extends CollectionName> = Selection<
  FieldOf<Collections[Name]>
>;

/** Missing and forbidden look alike, so that ids reveal nothing. */
export const notFound = (): Refusal =>
  new Refusal(t('errors.notFound'), { code: 'not-found' });

export function reference(
  name: CollectionName,
  id: string,
  parentId?: string,
): DocumentReference {
  return firestore().collection(collectionPath(name, parentId)).doc(id);
}

/** A subcollection without a parent is searched under every parent. */
export function queryOf<Name extends CollectionName>(
  name: Name,
  { parentId, where = [], orderBy, limit }: SelectionOf<Name>,
): Query {
  let query: Query =
    PARENT_COLLECTION[name] && !parentId
      ? firestore().collectionGroup(name)
      : firestore().collection(collectionPath(name, parentId));
  for (const filter of where) query = query.where(...filter);
  if (orderBy) query = query.orderBy(...orderBy);
  return limit ? query.limit(limit) : query;
}

const toRecord = <Item>(snapshot: DocumentSnapshot): Item =>
  ({ ...snapshot.data(), id: snapshot.id }) as Item;

/** Typed reads, inside a transaction when given one. */
export class Reader {
  private readonly within: Transaction | undefined;
  private readonly unsent: DocumentReference[] = [];
  private nextReply = Promise.resolve<DocumentSnapshot[]>([]);

  constructor(within?: Transaction) {
    this.within = within;
  }

  async get<Name extends CollectionName>(
    name: Name,
    id: string,
    parentId?: string,
  ): Promise<Collections[Name] | null> {
    const target = reference(name, id, parentId);
    const snapshot = await (this.within
      ? this.getWithOthers(this.within, target)
      : target.get());
    return snapshot.exists ? toRecord<Collections[Name]>(snapshot) : null;
  }

  async require<Name extends CollectionName>(
    name: Name,
    id: string,
    parentId?: string,
  ): Promise<Collections[Name]> {
    const record = await this.get(name, id, parentId);
    if (!record) throw notFound();
    return record;
  }

  /** For ids that a caller supplies, which may be another board's. */
  async requireOnBoard<Name extends CollectionName>(
    name: Name,
    id: string,
    boardId: string,
  ): Promise<Collections[Name]> {
    const record = await this.require(name, id);
    if (!('boardId' in record) || record.boardId !== boardId) throw notFound();
    return record;
  }

  async list<Name extends CollectionName>(
    name: Name,
    selection: SelectionOf<Name>,
  ): Promise<Collections[Name][]> {
    const query = queryOf(name, selection);
    const { docs } = await (this.within ? this.within.get(query) : query.get());
    return docs.map(snapshot => toRecord<Collections[Name]>(snapshot));
  }

  async has<Name extends CollectionName>(
    name: Name,
    filter: Filter<FieldOf<Collections[Name]>>,
  ): Promise<boolean> {
    return (await this.list(name, { where: [filter], limit: 1 })).length > 0;
  }

  /** Records that are asked for together, such as one for each member, cost one round trip. */
  private async getWithOthers(
    transaction: Transaction,
    target: DocumentReference,
  ): Promise<DocumentSnapshot> {
    const index = this.unsent.push(target) - 1;
    if (index === 0)
      this.nextReply = Promise.resolve().then(() =>
        transaction.getAll(...this.unsent.splice(0)),
      );
    return (await this.nextReply)[index];
  }
}

/** Reads outside any transaction. */
export const database = new Reader();
