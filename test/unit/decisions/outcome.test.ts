import fc from 'fast-check';
import { countVotes, percentInFavour } from '@domain/decisions/outcome';
import { CHOICES, THRESHOLDS } from '@domain/decisions/records';
import { shareText, tallyText } from '@domain/decisions/wording';

const LETTERS = { F: 'for', A: 'against', X: 'abstain' };

function count({ people, threshold, written, quorum }) {
  const named = people.map((person, index) => ({
    ...person,
    userId: `u${index}`,
  }));
  const idsOf = test => named.filter(test).map(({ userId }) => userId);
  return countVotes(
    {
      meetingId: written ? null : 'meeting',
      threshold,
      quorum,
      voterIds: idsOf(person => !person.outsider),
      recusedUserIds: idsOf(person => person.recused),
    },
    named,
    written ? [] : idsOf(person => person.inRoom),
  );
}

// F for, A against, X abstains, "." is there and silent, "-" is away, R is there, recused, and voted for.
test.each([
  ['majority', 'in a meeting', 'FFA', 2, 'carried'],
  ['majority', 'in a meeting', 'FXXX', 3, 'carried'],
  ['majority', 'in a meeting', 'FFAAX', 3, 'tied'],
  ['majority', 'in a meeting', 'XXX', 2, 'notCarried'],
  ['majority', 'in a meeting', 'F..--', 3, 'carried'],
  ['majority', 'in a meeting', 'FF---', 3, 'noQuorum'],
  ['majority', 'in a meeting', 'FFR--', 3, 'noQuorum'],
  ['majority', 'in writing', 'F..--', 3, 'noQuorum'],
  ['twoThirds', 'in a meeting', 'FFFFAA', 4, 'carried'],
  ['twoThirds', 'in a meeting', 'FFFAA', 3, 'notCarried'],
  ['twoThirds', 'in a meeting', 'FA', 2, 'notCarried'],
  ['unanimous', 'in a meeting', 'FFX.-', 3, 'carried'],
  ['unanimous', 'in a meeting', 'FFFFA', 3, 'notCarried'],
  ['unanimous', 'in writing', 'FFFR', 3, 'carried'],
  ['unanimous', 'in writing', 'FFFX', 3, 'notCarried'],
  ['unanimous', 'in writing', 'FFF-', 3, 'notCarried'],
  ['unanimous', 'in writing', 'FRR', 2, 'noQuorum'],
])(
  '%s %s: %s with a quorum of %i is %s',
  (threshold, where, table, quorum, outcome) => {
    const people = [...table].map(letter => ({
      choice: letter === 'R' ? 'for' : (LETTERS[letter] ?? null),
      recused: letter === 'R',
      inRoom: letter !== '-',
    }));
    const written = where === 'in writing';
    expect(count({ people, threshold, written, quorum }).outcome).toBe(outcome);
  },
);

test('one for and one abstention is 100% in favour, and the abstention is a count', () => {
  const tally = { for: 1, against: 0, abstain: 1 };
  expect(shareText(tally)).toBe('100% of votes cast are in favour');
  expect(tallyText(tally)).toBe('1 for, 0 against, 1 abstention');
});

test('abstentions alone give no percentage', () => {
  expect(percentInFavour({ for: 0, against: 0, abstain: 3 })).toBeNull();
});

describe('for any vote', () => {
  const rarely = fc.integer({ min: 0, max: 5 }).map(n => n === 3);
  const person = fc.record({
    choice: fc.constantFrom(...CHOICES, 'for', 'for', null),
    inRoom: fc.boolean(),
    recused: rarely,
    outsider: rarely,
  });
  const votes = fc.record({
    people: fc.array(person, { maxLength: 14 }),
    threshold: fc.constantFrom(...THRESHOLDS),
    written: fc.boolean(),
    quorum: fc.integer({ min: 1, max: 5 }),
  });
  const holds = (...args) =>
    fc.assert(fc.property(...args), { seed: 8, numRuns: 500 });
  const counts = ({ recused, outsider }) => !recused && !outsider;
  const carries = vote => count(vote).outcome === 'carried';

  test('recused people and non-voters change nothing, however they vote', () =>
    holds(votes, vote => {
      expect(count(vote)).toEqual(
        count({ ...vote, people: vote.people.filter(counts) }),
      );
    }));

  test('there is no quorum exactly when too few voters take part', () =>
    holds(votes, vote => {
      const takingPart = vote.people
        .filter(counts)
        .filter(({ choice, inRoom }) => choice || (inRoom && !vote.written));
      expect(count(vote).outcome === 'noQuorum').toBe(
        takingPart.length < vote.quorum,
      );
    }));

  test('a quorate meeting carries it exactly when the share in favour reaches the threshold', () =>
    holds(votes, vote => {
      const { tally, outcome } = count({ ...vote, written: false });
      fc.pre(outcome !== 'noQuorum');
      const share = tally.for / (tally.for + tally.against);
      const enough = {
        majority: share > 1 / 2,
        twoThirds: share >= 2 / 3,
        unanimous: share === 1,
      };
      expect(outcome === 'carried').toBe(enough[vote.threshold]);
    }));

  test('what passes a higher threshold passes a lower one', () =>
    holds(votes, vote => {
      const passes = THRESHOLDS.map(threshold =>
        Number(carries({ ...vote, threshold })),
      );
      expect(passes).toEqual([...passes].sort().reverse());
    }));

  test('changing a vote to "for" never defeats it', () =>
    holds(votes.filter(carries), fc.nat(), (vote, n) => {
      const people = vote.people.map((voter, index) =>
        index === n % vote.people.length ? { ...voter, choice: 'for' } : voter,
      );
      expect(carries({ ...vote, people })).toBe(true);
    }));
});
