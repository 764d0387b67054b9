import { z } from 'zod';
import { contract } from '../contract';
import { recordId } from '../fields';
import { t } from '../text';

export const MAX_REMINDED = 500;

export const remindToReadContract = contract(
  'documents.remindToRead',
  z.object({
    meetingId: recordId,
    userIds: z
      .array(recordId, t('validation.required'))
      .min(1, t('validation.required'))
      .max(MAX_REMINDED, t('validation.tooMany', { max: MAX_REMINDED })),
  }),
);
