import type { Lifecycle } from '../core/area';
import { discardUploads } from './uploads';

export const documentsLifecycle: Lifecycle = {
  async usesCommittee(work, committeeId) {
    const restricted = await work.list('documents', {
      where: [['accessCommitteeIds', 'array-contains', committeeId]],
      limit: 1,
    });
    return restricted.length > 0;
  },
  eraseUser: userId => discardUploads({ where: [['userId', '==', userId]] }),
};
