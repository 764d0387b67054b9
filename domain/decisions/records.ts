import type { Instant } from '../time';

export type Presence = 'present' | 'remote' | 'apologies' | 'absent';

/** Its id is the meeting's. */
export interface RollCall {
  id: string;
  boardId: string;
  presence: Record<string, Presence>;
}

export interface Resolution {
  id: string;
  boardId: string;
  /** Both null for a written resolution between meetings. */
  meetingId: string | null;
  agendaItemId: string | null;
  title: string;
  text: string;
  documentIds: string[];
  status: 'draft' | 'open' | 'decided' | 'withdrawn';
  audience: string[];
  recusedUserIds: string[];
  createdAt: Instant;
}

export interface DecisionCollections {
  rollCalls: RollCall;
  resolutions: Resolution;
}
