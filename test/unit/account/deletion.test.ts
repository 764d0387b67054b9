import { successorsFor } from '@domain/account/deletion';

const card = (userId, role, changes = {}) => ({
  userId,
  role,
  status: 'active',
  fullName: userId,
  ...changes,
});
const me = card('me', 'admin');
const director = card('director', 'member');

test.each([
  ['the only administrator', [me, director], [director]],
  ['one of two', [me, director, card('other', 'admin')], []],
  [
    'one whose fellow is leaving too',
    [me, director, card('other', 'admin', { fullName: null })],
    [director],
  ],
  [
    'one whose fellow was removed',
    [me, director, card('other', 'admin', { status: 'removed' })],
    [director],
  ],
  ['one who is alone on the board', [me], []],
  ['a member', [card('me', 'member'), director], []],
])('the successors of %s', (_name, cards, successors) => {
  expect(successorsFor('me', cards)).toEqual(successors);
});
