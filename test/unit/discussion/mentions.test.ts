import fc from 'fast-check';
import {
  completionsOf,
  MAX_COMMENT_LENGTH,
  MAX_MENTIONS,
  mentionedIn,
  mentionOf,
  toStored,
  toTyped,
} from '@domain/discussion/mentions';

const people = [
  { userId: 'ann', fullName: 'Ann Lee' },
  { userId: 'annLong', fullName: 'Ann Lee Barnes' },
  { userId: 'ines', fullName: 'Inês Gonçalves' },
];
const nameOf = id => people.find(({ userId }) => userId === id).fullName;
const completed = typed =>
  completionsOf(typed, people).map(completion => completion.completed);

test.each([
  ['@Ann Lee, a question', ['ann']],
  ['(@ann lee barnes)', ['annLong']],
  ['@Ines Goncalves and @Ann Lee, then @Ann Lee', ['ines', 'ann']],
  ['@Ann Leeson', []],
  ['office@Ann Lee', []],
  [`pasted ${mentionOf('ann')}`, []],
])('%j mentions %j', (typed, userIds) => {
  expect(mentionedIn(toStored(typed, people))).toEqual(userIds);
});

test('a stored mention holds no name', () => {
  expect(toStored('Thanks, @Inês Gonçalves.', people)).not.toContain('Inês');
});

test('any text reads back as it was typed', () => {
  const piece = fc.oneof(
    fc.string(),
    fc.constantFrom(
      '@',
      ' ',
      '\n',
      '👍',
      ...people.map(({ fullName }) => `@${fullName}`),
    ),
  );
  fc.assert(
    fc.property(fc.array(piece), pieces => {
      const typed = pieces.join('').trim();
      expect(toTyped(toStored(typed, people), nameOf)).toBe(typed);
    }),
    { seed: 8 },
  );
});

test('the longest comment with the most mentions fits the rules’ 5,000 characters', () => {
  const person = { userId: 'u'.repeat(28), fullName: 'X' };
  const typed = '@X '.repeat(MAX_MENTIONS).padEnd(MAX_COMMENT_LENGTH, '.');
  expect(toStored(typed, [person]).length).toBeLessThanOrEqual(5000);
  expect(() => toStored(`${typed}.`, [person])).toThrow(
    'at most 4000 characters',
  );
  expect(() => toStored('@X '.repeat(MAX_MENTIONS + 1), [person])).toThrow(
    'at most 25 mentions',
  );
});

test.each([
  ['Ask @gonc', ['Ask @Inês Gonçalves ']],
  ['Ask @ines g', ['Ask @Inês Gonçalves ']],
  ['Ask @ines about @Ann Lee', ['Ask @Inês Gonçalves about @Ann Lee']],
  ['Ask @Inês Gonçalves ', []],
  ['Priced @ 5%', []],
  ['Write to me@ines', []],
])('%j completes to %j', (typed, texts) => {
  expect(completed(typed)).toEqual(texts);
});

test('a bare @ offers everyone', () => {
  expect(completed('@')).toHaveLength(people.length);
});
