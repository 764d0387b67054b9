import type { AccountCollections } from './account/records';
import type { ActionItemCollections } from './actionItems/records';
import type { DecisionCollections } from './decisions/records';
import type { DiscussionCollections } from './discussion/records';
import type { DocumentCollections } from './documents/records';
import type { MeetingCollections } from './meetings/records';
import type { MinutesCollections } from './minutes/records';
import type { PeopleCollections } from './people/records';
import type { ReaderCollections } from './reader/records';
import type { ServerCollections } from './serverRecords';
import type { SurveyCollections } from './surveys/records';
import type { TravelCollections } from './travel/records';

/** Every Firestore collection, with the record that it holds. */
export type Collections = AccountCollections &
  ActionItemCollections &
  DecisionCollections &
  DiscussionCollections &
  DocumentCollections &
  MeetingCollections &
  MinutesCollections &
  PeopleCollections &
  ReaderCollections &
  ServerCollections &
  SurveyCollections &
  TravelCollections;

export type CollectionName = keyof Collections;

export interface StoredRecord {
  id: string;
}

export const PARENT_COLLECTION: Partial<
  Record<CollectionName, CollectionName>
> = {
  attendance: 'meetings',
  travelPlans: 'meetings',
  textExtract: 'versions',
};

export function collectionPath(
  name: CollectionName,
  parentId?: string,
): string {
  const parent = PARENT_COLLECTION[name];
  if (!parent) return name;
  if (!parentId)
    throw new Error(`${name} needs the id of its parent in ${parent}`);
  return `${parent}/${parentId}/${name}`;
}

/** A record's id is its Firestore name, and is not stored again as a field. */
export function storedFields(record: StoredRecord): Record<string, unknown> {
  return Object.fromEntries(
    Object.entries(record).filter(([field]) => field !== 'id'),
  );
}
