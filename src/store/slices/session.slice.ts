import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Membership } from '@domain/people/records';
import type { Destination } from '@typings/routes';

export interface SessionState {
  status: 'starting' | 'signedOut' | 'signedIn';
  userId: string | null;
  /** The boards that this sign-in may use; null until they are known. */
  memberships: Membership[] | null;
  /** Boards whose administrator ended this sign-in. A new one opens them again. */
  lockedBoardIds: string[];
  activeBoardId: string | null;
}

const signedOutState: SessionState = {
  status: 'signedOut',
  userId: null,
  memberships: null,
  lockedBoardIds: [],
  activeBoardId: null,
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState: { ...signedOutState, status: 'starting' } as SessionState,
  reducers: {
    signedOut: () => signedOutState,
    signedIn: (
      state,
      { payload: userId }: PayloadAction<string>,
    ): SessionState =>
      state.userId === userId
        ? state
        : { ...signedOutState, status: 'signedIn', userId },
    membershipsChanged(
      state,
      {
        payload,
      }: PayloadAction<{ memberships: Membership[]; lockedBoardIds: string[] }>,
    ) {
      const boardIds = payload.memberships.map(({ boardId }) => boardId);
      state.memberships = payload.memberships;
      state.lockedBoardIds = payload.lockedBoardIds;
      if (!state.activeBoardId || !boardIds.includes(state.activeBoardId)) {
        state.activeBoardId = boardIds.length === 1 ? boardIds[0] : null;
      }
    },
    boardChosen(
      state,
      {
        payload: { boardId },
      }: PayloadAction<{ boardId: string; destination?: Destination }>,
    ) {
      if (state.memberships?.some(membership => membership.boardId === boardId))
        state.activeBoardId = boardId;
    },
  },
});

export const { signedOut, signedIn, membershipsChanged, boardChosen } =
  sessionSlice.actions;
