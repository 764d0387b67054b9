import type { z } from 'zod';
import * as people from '@domain/people/contracts';
import type { SignOnProof } from './openId.service';
import type { Services } from './services';
import {
  requireProofOf,
  signInWithPassword,
  signInWithProof,
} from './signIn.service';

const CLAIM_TIMEOUT = 20_000;
/** Sign-ins are ended up to the next whole second. */
const ENDED_SIGN_INS_PASS = 1000;

/** A new board can be opened once its claim has reached the token. */
export function untilBoardArrives(
  { store }: Services,
  boardId: string,
): Promise<void> {
  return new Promise(resolve => {
    const unsubscribe = store.subscribe(check);
    const timer = setTimeout(finish, CLAIM_TIMEOUT);
    function finish(): void {
      unsubscribe();
      clearTimeout(timer);
      resolve();
    }
    function check(): void {
      const { memberships } = store.getState().session;
      if (memberships?.some(membership => membership.boardId === boardId))
        finish();
    }
    check();
  });
}

export async function joinWithPassword(
  services: Services,
  input: z.output<typeof people.joinWithPassword.input>,
): Promise<void> {
  await services.call(people.joinWithPassword, input);
  await signInWithPassword(services, input);
}

export async function joinWithSignOn(
  services: Services,
  {
    email,
    proof,
    ...input
  }: people.CodeAttempt & { fullName: string; proof: SignOnProof },
): Promise<void> {
  requireProofOf(email, proof);
  await signInWithProof(services, proof);
  const { boardId } = await services.call(people.joinBoard, input);
  await untilBoardArrives(services, boardId);
}

export async function resetPassword(
  services: Services,
  input: z.output<typeof people.resetPassword.input>,
): Promise<void> {
  await services.call(people.resetPassword, input);
  await new Promise<void>(resolve => setTimeout(resolve, ENDED_SIGN_INS_PASS));
  await signInWithPassword(services, input);
}
