import { gapIn, matchingNotes } from '@domain/compare/search/boardSearch';
import type { Paper } from '@domain/documents/records';
import { asDeleted, newAnnotation } from '@domain/reader/annotations';

const paper = {
  id: 'paper',
  currentVersionId: 'v2',
  audience: ['all'],
  recusedUserIds: [],
  chunkStarts: [1],
} as Paper;

test('each reason for not searching a paper is told apart', () => {
  const me = {
    userId: 'me',
    role: 'member',
    status: 'active',
    grants: ['all'],
  };
  const [full, blank] = ['a', ''].map(text => ({ text, folded: text }));
  expect(gapIn(me, paper, [full])).toBeNull();
  expect([
    gapIn(me, paper, null),
    gapIn(me, paper, [full, blank]),
    gapIn(me, { ...paper, chunkStarts: [] }, []),
    gapIn(me, { ...paper, recusedUserIds: ['me'] }, null),
  ]).toMatchObject([
    { reason: 'notSaved' },
    { reason: 'pages', pages: [2] },
    { reason: 'scan' },
    { reason: 'recused' },
  ]);
});

test('a carried note is found once, and not after it is deleted or its paper is lost', () => {
  const v1 = { id: 'v1', boardId: 'board', documentId: 'paper' };
  const first = newAnnotation(
    v1,
    'me',
    1,
    { kind: 'note', x: 0, y: 0 },
    { text: 'Ask Zoë' },
  );
  const copy = { ...first, id: 'copy', versionId: 'v2', originId: first.id };
  expect(matchingNotes([copy, first], [paper], 'zoe')).toEqual([
    { note: copy, paper },
  ]);
  expect(matchingNotes([first, asDeleted(copy)], [paper], 'zoe')).toEqual([]);
  expect(matchingNotes([first], [], 'zoe')).toEqual([]);
});
