import {
  onDocumentCreated,
  onDocumentUpdated,
} from 'firebase-functions/firestore';
import { refreshDirectoryCards } from '../access/directoryCards';
import { transact } from '../core/Work';
import { advanceDeletion } from './deletionRequests';

/** Retried, since a lost run would leave hidden contact details on a card. */
export const profileChanged = onDocumentUpdated(
  { document: 'users/{userId}', retry: true },
  ({ params }) => transact(work => refreshDirectoryCards(work, params.userId)),
);

export const deletionRequested = onDocumentCreated(
  'deletionRequests/{userId}',
  ({ params }) => transact(work => advanceDeletion(work, params.userId)),
);
