import './stack';
import { newId } from '@domain/ids';
import { actions } from '../../functions/src/areas';
import type { Action } from '../../functions/src/core/runner';
import { decideInWriting } from './quarter/decisions';
import { filePapers } from './quarter/documents';
import { holdMeeting } from './quarter/meetings';
import { changePeople } from './quarter/people';
import { askTheBoard } from './quarter/surveys';
import type { Person, TestBoard } from './world';

/** Carries out one valid call and returns its result. The person is null for an action that needs no sign-in. */
export type Step = (
  person: Person | null,
  action: Action,
  input: object,
) => Promise<any>;

export interface Quarter extends TestBoard {
  by(person: Person | null, name: string, input: object): Promise<any>;
  byAdmin(name: string, input: object): Promise<any>;
  /** Keeps names apart when a board goes through several quarters. */
  unique(name: string): string;
}

/** A quarter in a board's life, which calls every server action. The board's own people keep their roles and sign-ins. */
export async function runQuarter(board: TestBoard, step: Step) {
  const suffix = newId().slice(0, 6);
  const by: Quarter['by'] = (person, name, input) =>
    step(
      person,
      actions.find(({ contract }) => contract.name === name) as Action,
      input,
    );
  const quarter: Quarter = {
    ...board,
    by,
    byAdmin: (name, input) => by(board.admin, name, input),
    unique: name => `${name} ${suffix}`,
  };
  const documentId = await filePapers(quarter);
  await holdMeeting(quarter, documentId);
  await decideInWriting(quarter, documentId);
  await askTheBoard(quarter);
  await changePeople(quarter);
}
