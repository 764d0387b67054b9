import { onAuthStateChanged, signOut, type User } from 'firebase/auth';
import { isSignInValid } from '@domain/access';
import { FORMAT_RECORD, FORMATS } from '@domain/format';
import type { Membership } from '@domain/people/records';
import type { FormatStamp } from '@domain/serverRecords';
import { newerFormatMet } from '@store/slices/device.slice';
import {
  membershipsChanged,
  signedIn,
  signedOut,
} from '@store/slices/session.slice';
import type { AppStore } from '@store/store';
import type { Platform } from '@typings/platform';
import type { DeviceMemory } from './deviceMemory.service';
import { isRefusedByRules } from './failures';
import type { LiveData } from './live.service';
import type { Outbox } from './outbox.service';
import type { Records } from './records.service';
import { scopeOf } from './scope';

const FIRST_RETRY = 300;
const SLOWEST_RETRY = 15_000;
/** Whose unsent work waits on this device for them to sign in again. */
const AWAITED_USER = 'awaitedUserId';

export interface Session {
  /** Ends this sign-in and removes all of the person's data from the device. */
  signOut(): Promise<void>;
}

interface Parts {
  platform: Platform;
  store: AppStore;
  memory: DeviceMemory;
  records: Records;
  live: LiveData;
  outbox: Outbox;
  tearDown(scope: string, options?: { keepUnsent: boolean }): Promise<void>;
}

const accessOf = (membership: Membership): string =>
  [membership.role, ...membership.grants].join();

/** Follows who is signed in and which boards they may use, and tears down what they lose. */
export function startSession({
  platform,
  store,
  memory,
  records,
  live,
  outbox,
  tearDown,
}: Parts): Session {
  const { auth } = platform.firebase;
  let stopFollowing = (): void => undefined;
  let isLeaving = false;

  function leave(): Promise<void> {
    isLeaving = true;
    return signOut(auth);
  }

  /** An old app would take a newer database's refusals for lost access, and purge. */
  function stopAtNewerFormat(userId: string): () => void {
    return records.listen(
      { boardId: null, collection: 'meta', id: FORMAT_RECORD },
      stamp => {
        if (!stamp || (stamp as FormatStamp).version <= FORMATS.database)
          return;
        stopFollowing();
        store.dispatch(newerFormatMet());
        live.detach(userId);
      },
      // Only signing out ends this listener.
      () => undefined,
    );
  }

  function adopt(
    userId: string,
    memberships: Membership[],
    lockedBoardIds: string[],
    endedBoardIds: string[],
  ): void {
    const before = store.getState().session.memberships ?? [];
    store.dispatch(membershipsChanged({ memberships, lockedBoardIds }));
    const lost = new Set([...lockedBoardIds, ...endedBoardIds]);
    for (const earlier of before) {
      const current = memberships.find(({ id }) => id === earlier.id);
      if (!current) lost.add(earlier.boardId);
      else if (accessOf(current) !== accessOf(earlier))
        live.restart(scopeOf(userId, current.boardId));
    }
    lost.forEach(boardId => tearDown(scopeOf(userId, boardId)));
  }

  function follow(user: User, tokenIsFresh = false): void {
    stopFollowing();
    let latest: Membership[] | null = null;
    let stopped = false;
    let retry: ReturnType<typeof setTimeout> | undefined;

    /** A new board joins the session once its claim has reached the token. */
    async function reconcile(
      all: Membership[],
      attempt: number,
    ): Promise<void> {
      const token = await user.getIdTokenResult(attempt > 0).catch(() => null);
      if (stopped || latest !== all) return;
      let complete = false;
      if (token) {
        // A claim that lags is no reason to purge a board that is already in use.
        const inUse = store.getState().session.memberships ?? [];
        const claimed = [
          ...((token.claims.boards as string[] | undefined) ?? []),
          ...inUse.map(({ boardId }) => boardId),
        ];
        const active = all.filter(({ status }) => status === 'active');
        const valid = active.filter(membership =>
          isSignInValid(membership, Number(token.claims.auth_time)),
        );
        const usable = valid.filter(({ boardId }) => claimed.includes(boardId));
        const boardsOutside = (
          wide: Membership[],
          narrow: Membership[],
        ): string[] =>
          wide
            .filter(one => !narrow.includes(one))
            .map(({ boardId }) => boardId);
        complete = usable.length === valid.length;
        // At a first sign-in, "no board yet" would be wrong while a claim is on its way.
        if (complete || attempt > 3 || store.getState().session.memberships) {
          adopt(
            user.uid,
            usable,
            boardsOutside(active, valid),
            boardsOutside(all, active),
          );
        }
      }
      if (!complete)
        retry = setTimeout(
          () => reconcile(all, attempt + 1),
          Math.min(FIRST_RETRY * 2 ** attempt, SLOWEST_RETRY),
        );
    }

    async function recover(error: unknown): Promise<void> {
      if (!isRefusedByRules(error)) throw error;
      if (tokenIsFresh) return leave();
      await records.refreshToken();
      if (!stopped) follow(user, true);
    }

    const stopChecking = stopAtNewerFormat(user.uid);
    const unsubscribe = records.listen(
      {
        boardId: null,
        collection: 'memberships',
        where: [['userId', '==', user.uid]],
      },
      data => {
        tokenIsFresh = false;
        latest = data as Membership[];
        clearTimeout(retry);
        void reconcile(latest, 0);
      },
      error =>
        recover(error).catch(failure => {
          platform.crashReporter.capture(failure, 'sync');
          if (!stopped) retry = setTimeout(() => follow(user), SLOWEST_RETRY);
        }),
    );
    stopFollowing = () => {
      stopped = true;
      clearTimeout(retry);
      stopChecking();
      unsubscribe();
    };
  }

  /**
   * Firebase also ends a sign-in by itself, as after a password reset on another device.
   * Unsent work then waits for its owner, until someone else signs in.
   */
  function handOver(ownerId: string | undefined, next: User | null): void {
    memory.remove(AWAITED_USER);
    if (!ownerId || ownerId === next?.uid) return;
    const keepUnsent = !next && !isLeaving;
    if (keepUnsent) memory.write(AWAITED_USER, ownerId);
    void tearDown(ownerId, { keepUnsent });
  }

  const savedUserId = store.getState().session.userId;
  if (savedUserId) void outbox.open(savedUserId);

  onAuthStateChanged(auth, user => {
    const previousId = store.getState().session.userId;
    stopFollowing();
    store.dispatch(user ? signedIn(user.uid) : signedOut());
    handOver(previousId ?? memory.read<string>(AWAITED_USER), user);
    if (!user) return;
    isLeaving = false;
    if (previousId !== user.uid) void outbox.open(user.uid);
    follow(user);
  });

  return { signOut: leave };
}
