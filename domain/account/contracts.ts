import { z } from 'zod';
import { contract } from '../contract';
import { recordId } from '../fields';

/** Returns the key under which to put the file. */
export const startPhotoUpload = contract(
  'account.startPhotoUpload',
  z.object({}),
).returning<string>();

/** Null removes the photo. */
export const setPhoto = contract(
  'account.setPhoto',
  z.object({ key: recordId.nullable() }),
);

export const endOtherSignIns = contract(
  'account.endOtherSignIns',
  z.object({}),
);

export const markAllRead = contract(
  'account.markAllRead',
  z.object({ boardId: recordId }),
);
