import { createContext, useContext } from 'react';
import { useSelector } from 'react-redux';
import type { Membership } from '@domain/people/records';
import type { SessionState } from '@store/slices/session.slice';
import type { AppState } from '@store/store';
import type { Appearance } from '@theme/ThemeProvider';
import type { Destination } from '@typings/routes';

const useAppState = useSelector.withTypes<AppState>();

export const useSession = (): SessionState =>
  useAppState(state => state.session);
export const useUserId = (): string =>
  useAppState(state => state.session.userId ?? '');
export const useOnline = (): boolean =>
  useAppState(state => state.device.online);
export const useIsOutdated = (): boolean =>
  useAppState(state => state.device.outdated === true);
export const useAppearance = (): Appearance =>
  useAppState(state => state.device.appearance);

export const MembershipContext = createContext<Membership | null>(null);

/** The person's membership of the active board. Only for screens inside a board. */
export const useMembership = (): Membership =>
  useContext(MembershipContext) as Membership;

export const useIsAdmin = (): boolean => useMembership().role === 'admin';

export const useLanding = (): Destination | undefined =>
  useAppState(({ device, session }) =>
    device.landing?.boardId === session.activeBoardId
      ? device.landing.destination
      : undefined,
  );
