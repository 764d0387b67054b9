import { z } from 'zod';
import { contract } from '../contract';
import { idList, recordId } from '../fields';
import { t } from '../text';

const MAX_REMINDED = 500;

export const remindToReadContract = contract(
  'documents.remindToRead',
  z.object({
    meetingId: recordId,
    userIds: idList(MAX_REMINDED).min(1, t('validation.required')),
  }),
);
