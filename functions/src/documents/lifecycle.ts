import type { Lifecycle } from '../core/area';
import { discardUploads } from './uploads';

export const documentsLifecycle: Lifecycle = {
  usesCommittee: (work, id) =>
    work.has('documents', ['accessCommitteeIds', 'array-contains', id]),
  eraseUser: userId => discardUploads({ where: [['userId', '==', userId]] }),
};
