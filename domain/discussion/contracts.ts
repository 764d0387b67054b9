import { z } from 'zod';
import { contract } from '../contract';
import { orBlank, recordId, requiredText, TEXT_LIMITS } from '../fields';

export const postAnnouncement = contract(
  'account.postAnnouncement',
  z.object({
    boardId: recordId,
    committeeId: orBlank(recordId),
    title: requiredText(TEXT_LIMITS.title),
    text: requiredText(TEXT_LIMITS.paragraph),
  }),
).returning<{ announcementId: string }>();

export const deleteAnnouncement = contract(
  'account.deleteAnnouncement',
  z.object({ announcementId: recordId }),
);
