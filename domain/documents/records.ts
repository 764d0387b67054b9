import type { Instant } from '../time';

export interface Folder {
  id: string;
  boardId: string;
  parentId: string | null;
  name: string;
}

/** A document. Code says "paper", since Firestore and browsers both claim the other word. */
export interface Paper {
  id: string;
  boardId: string;
  folderId: string;
  title: string;
  /** Finds the paper that an upload's title names. */
  titleKey: string;
  sortKey: string;
  /** Withdrawn versions count too, so that no number is used twice. */
  versionCount: number;
  /** The newest version that is not withdrawn. */
  currentVersion: number;
  currentVersionId: string;
  /** Of the current version, so that lists need no second read. */
  sizeBytes: number;
  pageCount: number;
  chunkStarts: number[];
  publishedAt: Instant;
  /** Empty means all members. */
  accessCommitteeIds: string[];
  visibleToLeaders: boolean;
  meetingId: string | null;
  /** Uploaded to a draft meeting, and hidden until that is published. */
  heldForDraft: boolean;
  withdrawn: boolean;
  /** Set on approved minutes and their annexes, whose readers, title and file never change. */
  minutesAccess: { audience: string[]; recusedUserIds: string[] } | null;
  audience: string[];
  recusedUserIds: string[];
}

export type PaperAccess = Pick<
  Paper,
  'accessCommitteeIds' | 'visibleToLeaders'
>;

export interface Version {
  id: string;
  boardId: string;
  documentId: string;
  version: number;
  storageKey: string;
  sizeBytes: number;
  mimeType: string;
  pageCount: number;
  /** Read with `pageSizesOf`. */
  pageSizes: string;
  hasText: boolean;
  /** The first page of each `TextChunk`. */
  chunkStarts: number[];
  withdrawn: boolean;
  uploadedBy: string;
  uploadedAt: Instant;
}

/** A run of pages' text and word boxes, stored under its version. */
export interface TextChunk {
  id: string;
  firstPage: number;
  /** Both are read with `pagesOfChunk`. */
  text: string;
  boxes: string;
}

/** Leave to put one file on the file host. Its id is the file's key. */
export interface Upload {
  id: string;
  userId: string;
  /** Null for a profile photo. */
  boardId: string | null;
  maxBytes: number;
  expiresAt: Instant;
}

export interface DocumentCollections {
  folders: Folder;
  documents: Paper;
  versions: Version;
  textExtract: TextChunk;
  uploads: Upload;
}
