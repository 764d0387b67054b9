import type { CollectionName, Collections } from '@domain/collections';
import type { FieldOf, Selection } from '@domain/selection';

interface Located<Name extends CollectionName> {
  /** The board whose loss purges the saved copy; null for the account's own data. */
  boardId: string | null;
  collection: Name;
  parentId?: string;
}

export interface RecordSource<
  Name extends CollectionName = CollectionName,
> extends Located<Name> {
  id: string;
}

interface ListOptions {
  /** Keeps to records whose `audience` the person is in, as the rules demand. */
  byAudience?: boolean;
  /** Names the saved copy of a list whose filters or limit change, as with the date or paging. */
  savedAs?: string;
}

export interface ListSource<Name extends CollectionName>
  extends Located<Name>, Selection<FieldOf<Collections[Name]>>, ListOptions {}

export type AnyListSource = Located<CollectionName> & Selection & ListOptions;

export type Source = RecordSource | AnyListSource;
