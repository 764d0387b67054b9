import { runQuarter } from '../support/quarter';
import { newId } from '@domain/ids';
import { Refusal } from '@domain/Refusal';
import { actions } from '../../functions/src/areas';
import { Work } from '../../functions/src/core/Work';
import {
  fieldsOf,
  ofAnotherType,
  withEachIdFrom,
  withField,
} from '../support/badInput';
import { newBoard } from '../support/world';

const PAST_EVERY_LIMIT = '7'.repeat(100_001);
const A_SENTENCE = /^\p{Lu}.* .*\.$/u;

/** What each action did with each kind of request, by its name. */
const seen = new Map();

async function outcomeOf(action, person, input) {
  try {
    await action.perform(person?.identity ?? null, input);
    return 'accepted';
  } catch (error) {
    const { code, field, message } = error;
    return error instanceof Refusal ? { code, field, message } : `${error}`;
  }
}

function malformedCopiesOf(input, { contract }) {
  return fieldsOf(input).flatMap(({ path, value, isEntry }) => {
    const isOptional = contract.input.safeParse(
      withField(input, path, undefined),
    ).success;
    return Object.entries({
      'wrong type': ofAnotherType(value),
      ...(!isEntry && !isOptional && { missing: undefined }),
      ...(typeof value === 'string' && { 'too long': PAST_EVERY_LIMIT }),
    }).map(([fault, bad]) => ({
      fault: `${path.join('.')}: ${fault}`,
      copy: withField(input, path, bad),
    }));
  });
}

async function sendTwice({ person, action, input }) {
  const requestId = newId();
  const send = async () =>
    (await action.perform(person?.identity ?? null, input, requestId)) ?? null;
  const first = await send();
  const spies = ['set', 'delete'].map(verb => jest.spyOn(Work.prototype, verb));
  const second = await send().catch(String);
  const written = spies.flatMap(spy => spy.mock.calls.map(([name]) => name));
  jest.restoreAllMocks();
  return { first, second, written };
}

/** The twin is the same call on another board, so its ids name records in the same state. */
async function examine(call, twin, outsider) {
  const { person, action, input } = call;
  const { name } = action.contract;
  const notes = seen.get(name) ?? { malformed: [], foreign: [], repeats: [] };
  seen.set(name, notes);

  for (const { fault, copy } of malformedCopiesOf(input, action))
    notes.malformed.push([fault, await outcomeOf(action, person, copy)]);
  const swapped = withEachIdFrom(input, twin.input);
  for (const copy of swapped)
    notes.foreign.push([copy, await outcomeOf(action, person, copy)]);
  // An input without ids is about the caller's own account.
  if (swapped.length > 0)
    notes.foreign.push(['outsider', await outcomeOf(action, outsider, input)]);
  notes.repeats.push(await sendTwice(call));
  return notes.repeats.at(-1).first;
}

beforeAll(async () => {
  const boards = await Promise.all([newBoard(), newBoard()]);
  let waiting = [];
  const stepOn = side => (person, action, input) =>
    new Promise((resolve, reject) => {
      waiting[side] = { person, action, input, resolve };
      const [call, twin] = waiting;
      if (!call || !twin) return;
      waiting = [];
      examine(call, twin, boards[1].admin).then(result => {
        call.resolve(result);
        twin.resolve(action.perform(twin.person?.identity ?? null, twin.input));
      }, reject);
    });
  await Promise.all(
    boards.map((board, side) => runQuarter(board, stepOn(side))),
  );
}, 600_000);

test.each(actions.map(({ contract }) => contract.name))(
  '%s acts once when sent twice, and refuses bad input and other boards',
  name => {
    expect([...seen.keys()]).toContain(name);
    const { malformed, foreign, repeats } = seen.get(name);
    const message = expect.stringMatching(A_SENTENCE);

    expect(malformed).toMatchObject(
      malformed.map(([fault]) => [
        fault,
        { code: 'invalid-argument', message },
      ]),
    );
    expect(foreign).toMatchObject(foreign.map(([what]) => [what, { message }]));
    for (const { first, second, written } of repeats) {
      expect(second).toEqual(first);
      // Each copy of the register that leaves the server is logged.
      expect(written).toEqual(
        name === 'decisions.exportRegister' ? ['auditLog'] : [],
      );
    }
  },
);
