import fc from 'fast-check';
import { canSee, grantsOf, paperAudience } from '@domain/access';
import { widensAccess } from '@domain/documents/exposure';
import { sizeFault } from '@domain/documents/fileFaults';
import { folderPaths, objectionTo } from '@domain/documents/folderTree';
import { choiceOf, placementFor, uploadForm } from '@domain/documents/forms';
import { MAX_FOLDER_DEPTH } from '@domain/documents/limits';
import { titleKey, titleOfFile } from '@domain/documents/titles';
import { MAX_FILE_BYTES } from '@domain/fileKeys';

test('a change that lets anyone new in always counts as widening', () => {
  const committeeIds = fc.subarray(['audit', 'pay', 'risk']);
  const access = fc.record({
    accessCommitteeIds: committeeIds,
    visibleToLeaders: fc.boolean(),
  });
  const person = fc.record({
    role: fc.constantFrom('member', 'leader'),
    committeeIds,
  });
  fc.assert(
    fc.property(access, access, person, (before, after, standing) => {
      const member = { ...standing, userId: 'ann', status: 'active' };
      const sees = paper =>
        canSee(
          { ...member, grants: grantsOf(member) },
          { audience: paperAudience(paper, []) },
        );
      expect(widensAccess(before, before, [member])).toBe(false);
      if (sees(after) && !sees(before))
        expect(widensAccess(before, after, [member])).toBe(true);
    }),
    { seed: 1, numRuns: 1000 },
  );
});

test('titles match whatever their case, spacing or composition, but not across accents', () => {
  expect(titleKey(titleOfFile(' Chair’s  RE\u0301SUME\u0301 .PDF'))).toBe(
    titleKey("chair's résumé"),
  );
  expect(titleKey('Résumé')).not.toBe(titleKey('Resume'));
});

test('a file of exactly the limit is accepted', () => {
  expect([0, MAX_FILE_BYTES, MAX_FILE_BYTES + 1].map(sizeFault)).toEqual([
    'empty',
    null,
    'tooLarge',
  ]);
});

describe('folders', () => {
  const folder = (name, parentId = null) => ({
    id: name,
    boardId: 'board',
    name,
    parentId,
  });

  test('are listed under their parents, with numbers in natural order', () => {
    const folders = [
      folder('Item 10'),
      folder('Annex', 'Item 2'),
      folder('Item 2'),
    ];
    expect(folderPaths(folders).map(({ path }) => path)).toEqual([
      'Item 2',
      'Item 2 / Annex',
      'Item 10',
    ]);
  });

  test('count what they hold towards the limit on depth', () => {
    const chain = Array.from({ length: MAX_FOLDER_DEPTH - 1 }, (_, level) =>
      folder(`${level}`, level ? `${level - 1}` : null),
    );
    const moved = folder('moved', chain.at(-1).id);
    expect(objectionTo(moved, chain)).toBeNull();
    expect(
      objectionTo(moved, [...chain, folder('child', 'moved')]).message,
    ).toMatch(/nested/);
  });
});

describe('the upload form', () => {
  const form = {
    folderId: 'inbox',
    meetingId: 'june',
    access: choiceOf({ accessCommitteeIds: [], visibleToLeaders: false }),
  };

  test('leaves a paper’s folder and access alone unless they were chosen', () => {
    const earlier = {
      folderId: 'audit',
      meetingId: null,
      accessCommitteeIds: ['audit'],
      visibleToLeaders: false,
    };
    expect(placementFor(form, ['meetingId'], earlier)).toEqual({
      folderId: 'audit',
      meetingId: 'june',
      access: choiceOf(earlier),
    });
    expect(placementFor(form, [], null)).toEqual(form);
  });

  test('refuses a restriction to no committee, and two files of one title', () => {
    const { error } = uploadForm.safeParse({
      ...form,
      access: { ...form.access, restricted: true },
      files: [
        { key: 'a', title: 'Plan' },
        { key: 'b', title: 'PLAN ' },
      ],
    });
    expect(error.issues.map(({ path }) => path.join('.'))).toEqual([
      'access.accessCommitteeIds',
      'files.1.title',
    ]);
  });
});
