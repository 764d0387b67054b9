import type { Restricted } from '../access';
import type { ActionItem } from '../actionItems/records';
import type { Instant } from '../time';

export type Readers = Required<Restricted>;

/** Its id is the meeting's. */
export interface Minutes {
  id: string;
  boardId: string;
  status: 'draft' | 'circulated' | 'approved';
  /** Rises with every change to a part, so that an approval covers what was on screen. */
  revision: number;
  partKeys: string[];
  circulatedAt: Instant | null;
  approvedAt: Instant | null;
  /** Once approved: the filed minutes, then their annexes. */
  documentIds: string[];
}

/** The keys of the parts before and after the agenda. Every other key is an agenda item's id. */
export const OPENING = 'opening';
export const CLOSING = 'closing';

export const partId = (meetingId: string, key: string): string =>
  `${meetingId}_${key}`;

/** What the minutes say of one item. Rules cannot hide a field, so each has a record of its own. */
export interface MinutesPart {
  id: string;
  boardId: string;
  meetingId: string;
  key: string;
  /** The agenda item's, kept so that the text outlives the item. */
  title: string;
  text: string;
  /** Counts the saves of `text`. */
  revision: number;
  savedBy: string | null;
  savedAt: Instant | null;
  /** A copy, since members cannot read each other's action items. */
  actions: Pick<ActionItem, 'id' | 'title' | 'ownerUserId' | 'dueDate'>[];
  /** Null when it is for everyone who can see the meeting. */
  readers: Readers | null;
}

export interface MinutesCollections {
  minutes: Minutes;
  minuteParts: MinutesPart;
}
