import { z } from 'zod';
import { contract } from '../contract';
import {
  day,
  optionalText,
  orBlank,
  recordId,
  requiredText,
  TEXT_LIMITS,
} from '../fields';
import { ACTION_ITEM_STATUSES } from './records';

export const actionItemFields = z.object({
  title: requiredText(TEXT_LIMITS.title),
  details: optionalText(TEXT_LIMITS.paragraph),
  ownerUserId: recordId,
  dueDate: day,
  meetingId: orBlank(recordId),
  agendaItemId: orBlank(recordId),
});

export const createActionItem = contract(
  'meetings.createActionItem',
  z.object({ boardId: recordId, item: actionItemFields }),
).returning<{ actionItemId: string }>();

export const editActionItem = contract(
  'meetings.editActionItem',
  z.object({ actionItemId: recordId, item: actionItemFields }),
);

export const setActionItemStatus = contract(
  'meetings.setActionItemStatus',
  z.object({ actionItemId: recordId, status: z.enum(ACTION_ITEM_STATUSES) }),
);
