import fc from 'fast-check';
import { boardBookOf, paperToResume } from '@domain/reader/book';
import { preparationFor, readersOf } from '@domain/reader/engagement';
import {
  markToContinue,
  pageRanges,
  readingOf,
  uniquePages,
} from '@domain/reader/reading';

const first = {
  id: 'budget1',
  documentId: 'budget',
  boardId: 'board',
  version: 1,
  pageCount: 10,
};
const second = { ...first, id: 'budget2', version: 2 };
const paper = (id, details = {}) => ({
  id,
  currentVersion: 2,
  currentVersionId: `${id}2`,
  pageCount: 10,
  audience: ['all'],
  recusedUserIds: [],
  ...details,
});
const person = (userId, details = {}) => ({
  userId,
  role: 'member',
  status: 'active',
  votes: true,
  grants: ['all'],
  ...details,
});
const event = (userId, versionId, pagesViewed, openedAt = 1) => ({
  userId,
  versionId,
  pagesViewed,
  openedAt,
  secondsSpent: 30,
});
const upTo = count => Array.from({ length: count }, (_, index) => index + 1);

test('the percentage counts each page of the version once, and is rounded', () => {
  const events = [
    event('ann', 'budget1', [1, 2], 7),
    event('ann', 'budget1', [2, 0, 99, 1.5, 'x'], 9),
    event('ann', 'budget2', [3], 11),
  ];
  expect(readingOf(events, { id: 'budget1', pageCount: 3 })).toEqual({
    pages: [1, 2],
    percent: 67,
    lastOpenedAt: 9,
    secondsSpent: 60,
  });
});

test('page ranges name exactly the pages viewed', () => {
  expect(pageRanges([1, 2, 3, 7, 9, 10])).toBe('1–3, 7, 9–10');
  fc.assert(
    fc.property(
      fc.array(fc.integer({ min: 1, max: 20 }), { minLength: 1 }),
      viewed => {
        const named = pageRanges(uniquePages(viewed, 20))
          .split(', ')
          .flatMap(range => {
            const [from, to = from] = range.split('–').map(Number);
            return upTo(to).slice(from - 1);
          });
        expect(new Set(named)).toEqual(new Set(viewed));
      },
    ),
    { seed: 1 },
  );
});

describe('the read mark', () => {
  const mark = {
    version: 2,
    versionId: 'budget2',
    page: 4,
    pagesViewed: [4],
    updatedAt: 5,
  };
  const opening = (version, currentVersion = 2, events = []) =>
    markToContinue(mark, {
      paper: { currentVersion },
      version,
      userId: 'ann',
      events,
    });

  test('takes in what another device read', () => {
    expect(
      opening(second, 2, [event('ann', 'budget2', [1, 2])]).pagesViewed,
    ).toEqual([1, 2, 4]);
  });

  test('stays while looking back, and moves back once its version is withdrawn', () => {
    expect(opening(first)).toBeNull();
    expect(opening(first, 1)).toMatchObject({ version: 1, pagesViewed: [] });
  });
});

test('a book counts only current versions that the reader may open, and resumes at an unfinished paper', () => {
  const book = boardBookOf(person('ann'), {
    papers: [
      paper('report'),
      paper('deal', { recusedUserIds: ['ann'] }),
      paper('budget'),
      paper('risks'),
    ],
    agenda: [],
    marks: [
      { versionId: 'report2', pagesViewed: upTo(10), updatedAt: 9 },
      null,
      { versionId: 'budget1', pagesViewed: upTo(10), updatedAt: 1 },
      null,
    ],
  });
  expect(book.chapters.map(({ state }) => state)).toEqual([
    'opened',
    'recused',
    'updated',
    'unread',
  ]);
  expect([book.percent, paperToResume(book).id]).toEqual([33, 'budget']);
});

test('engagement tells an earlier version from a later one, and leaves out those with no access', () => {
  const parts = {
    people: [
      person('ann'),
      person('bob'),
      person('lee', { grants: ['leaders'] }),
    ],
    paper: paper('budget'),
    versions: [second, first],
    events: [event('ann', 'budget1', [1]), event('bob', 'budget2', [1])],
  };
  const summary = version =>
    readersOf(version, parts).map(({ id, reading, readEarlier }) => [
      id,
      reading?.percent ?? readEarlier,
    ]);
  expect(summary(second)).toEqual([
    ['bob', 10],
    ['ann', true],
  ]);
  expect(summary(first)).toEqual([
    ['ann', 10],
    ['bob', false],
  ]);
});

test('each attendee is judged on the papers that they may open', () => {
  const lines = preparationFor(
    { attendeeIds: ['ann', 'bob', 'cy', 'di', 'staff'] },
    {
      people: [
        ...['di', 'cy', 'bob', 'ann', 'absent'].map(id => person(id)),
        person('staff', { role: 'admin', votes: false }),
      ],
      papers: [
        paper('budget'),
        paper('deal', { pageCount: 1, recusedUserIds: ['ann'] }),
      ],
      events: [
        [
          event('ann', 'budget2', upTo(8)),
          event('bob', 'budget2', upTo(10)),
          event('cy', 'budget1', upTo(10)),
        ],
        [],
      ],
    },
  );
  expect(
    lines.map(({ id, standing, percent }) => [id, standing, percent]),
  ).toEqual([
    ['ann', 'prepared', 80],
    ['bob', 'started', 91],
    ['cy', 'started', 0],
    ['di', 'notStarted', 0],
  ]);
});
