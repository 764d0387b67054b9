import fc from 'fast-check';
import {
  canOpen,
  canSee,
  grantsOf,
  meetingAudience,
  paperAudience,
} from '@domain/access';
import { bothTexts } from '@domain/minutes/edits';
import { readersOfItem, readersOfMeeting } from '@domain/minutes/readers';
import { printable, unprintableIn } from '../../../functions/src/pdf/typeface';

const COMMITTEES = ['audit', 'pay', 'risk'];
const USERS = ['ann', 'bo', 'cy', 'di'];

test('an item is read by exactly those who could see the meeting and its restricted papers, and were not recused', () => {
  const standing = fc.record({
    role: fc.constantFrom('member', 'leader'),
    committeeIds: fc.subarray(COMMITTEES),
  });
  fc.assert(
    fc.property(
      fc.record({
        standings: fc.tuple(...USERS.map(() => standing)),
        committeeId: fc.constantFrom(null, ...COMMITTEES),
        guestUserIds: fc.subarray(USERS),
        recusedUserIds: fc.subarray(USERS),
        papers: fc.array(
          fc.record({ accessCommitteeIds: fc.subarray(COMMITTEES) }),
          { maxLength: 3 },
        ),
      }),
      ({ standings, committeeId, guestUserIds, recusedUserIds, papers }) => {
        const people = USERS.map((userId, index) => ({
          userId,
          status: 'active',
          ...standings[index],
        })).map(person => ({ ...person, grants: grantsOf(person) }));
        const meeting = {
          committeeId,
          audience: meetingAudience({
            status: 'completed',
            publishedAt: 1,
            committeeId,
            guestUserIds,
          }),
        };
        const readers =
          readersOfItem(meeting, { recusedUserIds }, papers, people) ??
          readersOfMeeting(meeting);
        const restricted = papers.filter(
          paper => paper.accessCommitteeIds.length > 0,
        );
        for (const person of people)
          expect(canOpen(person, readers)).toBe(
            canOpen(person, { ...meeting, recusedUserIds }) &&
              restricted.every(paper =>
                canSee(person, { audience: paperAudience(paper, []) }),
              ),
          );
      },
    ),
    { seed: 1, numRuns: 300 },
  );
});

test('an earlier annex restricts the item that discusses it, and earlier minutes do not', () => {
  const meeting = { committeeId: null, audience: ['all', 'leaders'] };
  const readersWith = minutesAccess =>
    readersOfItem(
      meeting,
      { recusedUserIds: [] },
      [{ accessCommitteeIds: [], minutesAccess }],
      [],
    );
  const annex = { audience: ['c:audit'], recusedUserIds: ['bo'] };
  expect(readersWith(annex)).toEqual(annex);
  expect(readersWith(readersOfMeeting(meeting))).toBeNull();
});

test('keeping both texts loses no line of either, and repeats none that they share', () => {
  expect(bothTexts('Noted.\nAgreed.', 'Noted.\nDeferred.')).toBe(
    'Noted.\nAgreed.\n\nDeferred.',
  );
  const lines = fc.array(fc.lorem({ maxCount: 3 }));
  fc.assert(
    fc.property(lines, lines, (theirs, mine) => {
      expect(bothTexts(theirs.join('\n'), mine.join('\n')).split('\n')).toEqual(
        expect.arrayContaining([...theirs, ...mine]),
      );
    }),
    { seed: 1 },
  );
});

test('accents, Greek and Cyrillic print; other characters are reported and printed as codes', () => {
  const names = 'Inês Łukasz Nguyễn Δήμητρα Щербакова € “£5” – ½';
  expect(printable(names.normalize('NFD'))).toBe(names);
  expect(printable('Mr 王\r\nagreed 🎉')).toBe('Mr [U+738B]\nagreed [U+1F389]');
  expect(
    unprintableIn([
      { title: '王', blocks: [{ kind: 'fact', label: names, text: '王 🎉' }] },
    ]),
  ).toBe('王🎉');
});
