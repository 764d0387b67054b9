import { useIsMutating, useMutation } from '@tanstack/react-query';
import type { z } from 'zod';
import type { Contract } from '@domain/contract';
import {
  joinWithPassword,
  joinWithSignOn,
  resetPassword,
  untilBoardArrives,
} from '@services/joining.service';
import type { Services } from '@services/services';
import { useServices } from './useServices';

const JOINING = { mutationKey: ['joining'] };

type Bound<Step> = Step extends (
  services: Services,
  input: infer Input,
) => infer Result
  ? (input: Input) => Result
  : never;

export function useJoinWithPassword(): Bound<typeof joinWithPassword> {
  const services = useServices();
  return input => joinWithPassword(services, input);
}

export function useResetPassword(): Bound<typeof resetPassword> {
  const services = useServices();
  return input => resetPassword(services, input);
}

export function useJoinWithSignOn(): Bound<typeof joinWithSignOn> {
  const services = useServices();
  const mutationFn: Bound<typeof joinWithSignOn> = input =>
    joinWithSignOn(services, input);
  return useMutation({
    ...JOINING,
    mutationFn,
    networkMode: 'always',
    gcTime: 0,
  }).mutateAsync;
}

/** Single sign-on signs a person in a moment before they have their board. */
export const useIsJoining = (): boolean => useIsMutating(JOINING) > 0;

/** An action that gives the person a board. It resolves to the board's id once that can be opened. */
export function useGainBoard<Schema extends z.ZodType>(
  contract: Contract<Schema, { boardId: string }>,
): (input: z.input<Schema>) => Promise<string> {
  const services = useServices();
  return async input => {
    const { boardId } = await services.call(contract, input);
    await untilBoardArrives(services, boardId);
    return boardId;
  };
}
