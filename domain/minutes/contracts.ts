import { z } from 'zod';
import { contract } from '../contract';
import { optionalText, recordId } from '../fields';

export const MAX_PART_LENGTH = 20_000;
const MAX_UNPRINTABLE = 50_000;

const ofMeeting = z.object({ meetingId: recordId });
const revision = z.int().min(0);

export const startMinutes = contract('decisions.startMinutes', ofMeeting);

export const saveMinutesText = contract(
  'decisions.saveMinutesText',
  ofMeeting.extend({
    key: recordId,
    text: optionalText(MAX_PART_LENGTH).transform(text => text ?? ''),
    /** Of the part, when the writer began. */
    baseRevision: revision,
  }),
);

export const circulateMinutes = contract(
  'decisions.circulateMinutes',
  ofMeeting,
);

/** What approving would file. `unprintable` holds each character that the typeface lacks. */
export const checkMinutes = contract(
  'decisions.checkMinutes',
  ofMeeting,
).returning<{
  annexes: number;
  unprintable: string;
}>();

export const approveMinutes = contract(
  'decisions.approveMinutes',
  ofMeeting.extend({
    revision,
    /** The characters that the caller knows will be printed as codes. */
    unprintable: z.string().max(MAX_UNPRINTABLE).default(''),
  }),
);

export const exportMinutes = contract(
  'decisions.exportMinutes',
  ofMeeting.extend({ documentId: recordId }),
);
