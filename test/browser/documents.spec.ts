import { plainPdf } from '../../dev/fixtures/pdf';
import { button, expect, openTab, shown, tap, test } from '../support/browser';
import { chooseFiles, publishPaper } from '../support/documents';
import { database, newBoard } from '../support/world';

const ofBoard = (collection, { boardId }) =>
  database.list(collection, { where: [['boardId', '==', boardId]] });

test('acceptance 5: a paper restricted to Audit is not listed for a member outside it', async ({
  device,
}) => {
  const board = await newBoard();
  await publishPaper(board, { title: 'Annual plan' });
  const findings = {
    title: 'Audit findings',
    accessCommitteeIds: [board.auditId],
  };
  await publishPaper(board, findings);
  await publishPaper(board, findings);

  const member = await device(board.member);
  await openTab(member, 'Documents');
  await tap(member, 'Board papers');
  await expect(
    button(member, /^Annual plan.*Version 1.*KB.*New/),
  ).toBeVisible();
  await expect(member.getByText('Audit findings')).toHaveCount(0);

  const admin = await device(board.admin);
  await openTab(admin, 'Documents');
  await tap(admin, 'Details of Audit findings');
  await expect(shown(admin, 'Audit only')).toBeVisible();
  await tap(admin, 'Change access');
  await admin.getByRole('radio', { name: 'All members' }).click();
  await tap(admin, 'Save');
  await expect(shown(admin, /the earlier version 1\./)).toBeVisible();
  await tap(admin, 'Withdraw earlier versions');

  await tap(member, 'Details of Audit findings');
  await expect(button(member, /^Version 2/)).toBeVisible();
  await expect(button(member, /^Version 1/)).toHaveCount(0);

  await tap(admin, 'Withdraw document');
  await tap(admin, /^Withdraw$/);
  await expect(shown(member, 'No longer available')).toBeVisible();
});

test('a new board uploads a batch, is told what is wrong with each bad file, and files the paper', async ({
  device,
}) => {
  const board = await newBoard();
  const admin = await device(board.admin);
  await openTab(admin, 'Documents');
  await tap(admin, /^Upload$/);
  await tap(admin, 'Publish');
  await expect(shown(admin, 'Choose at least one file.')).toBeVisible();

  await chooseFiles(admin, {
    'Slides.pdf': Buffer.from('PK\x03\x04[Content_Types].xml'),
    'REPORT.PDF': await plainPdf(['Trading is ahead of plan.']),
    'Blank.pdf': Buffer.alloc(0),
  });
  await expect(shown(admin, 'This file is empty.')).toBeVisible();
  await tap(admin, 'Publish');
  await expect(shown(admin, '2 files were not published.')).toBeVisible();
  await expect(shown(admin, 'Convert to PDF')).toBeVisible();
  await expect(shown(admin, 'Published as version 1')).toBeVisible();
  await tap(admin, 'Remove Slides.pdf');
  await tap(admin, 'Remove Blank.pdf');
  await expect(shown(admin, '2 files were not published.')).toHaveCount(0);
  await expect(button(admin, 'Done')).toBeVisible();
  await chooseFiles(admin, {
    'REPORT.pdf': await plainPdf(['Trading is behind plan.']),
  });
  await expect(shown(admin, /version 2/)).toBeVisible();
  await tap(admin, 'Publish');
  await expect(button(admin, /^REPORT.*Version 2/)).toBeVisible();

  await tap(admin, 'New folder');
  await admin.getByRole('textbox', { name: 'Name' }).fill('Archive');
  await tap(admin, 'Save');
  await tap(admin, 'Details of REPORT');
  await tap(admin, 'Rename or move');
  await admin.getByRole('textbox', { name: 'Title' }).fill('Trading report');
  await tap(admin, 'Folder: Board papers');
  await admin.getByRole('radio', { name: 'Archive' }).click();
  await tap(admin, 'Save');
  await expect(shown(admin, 'Trading report')).toBeVisible();
  await tap(admin, 'Back');
  await tap(admin, 'Board papers');
  await tap(admin, 'More actions');
  await tap(admin, 'Delete folder');
  await tap(admin, /^Delete$/);
  await expect(button(admin, 'Archive')).toBeVisible();
  await expect(button(admin, 'Board papers')).toHaveCount(0);
  expect(await ofBoard('versions', board)).toHaveLength(2);
});

test('a new version keeps its access, and is published once through a cancel, an outage, an old token and a lost reply', async ({
  device,
}) => {
  const board = await newBoard();
  await publishPaper(board, {
    title: 'Audit findings',
    accessCommitteeIds: [board.auditId],
  });
  const admin = await device(board.admin);
  await openTab(admin, 'Documents');
  await tap(admin, /^Upload$/);
  await chooseFiles(admin, {
    ' AUDIT findings .pdf': await plainPdf(['Revised.']),
  });
  await expect(shown(admin, 'This becomes version 2')).toBeVisible();
  await expect(admin.getByRole('checkbox', { name: 'Audit' })).toBeChecked();

  const nextTransfer = answer =>
    admin.route('**/files/*', answer, { times: 1 });
  await nextTransfer(() => undefined);
  await Promise.all([
    admin.waitForRequest('**/files/*'),
    tap(admin, 'Publish'),
  ]);
  await tap(admin, 'Cancel');
  await expect(shown(admin, 'The transfer was cancelled.')).toBeVisible();
  await expect.poll(() => ofBoard('uploads', board)).toEqual([]);

  await nextTransfer(route => route.abort());
  await tap(admin, 'Publish');
  await expect(shown(admin, /The file server did not answer/)).toBeVisible();

  await nextTransfer(route => route.fulfill({ status: 401 }));
  await admin.route(
    '**/us-central1/documents',
    route => route.fetch().then(() => route.abort()),
    { times: 1 },
  );
  await tap(admin, 'Publish');
  await expect(shown(admin, /^The server did not answer/)).toBeVisible();

  await tap(admin, 'Publish');
  await expect(button(admin, /^Audit findings.*Version 2/)).toBeVisible();
  expect(await ofBoard('documents', board)).toMatchObject([
    { versionCount: 2, accessCommitteeIds: [board.auditId] },
  ]);
  expect(await ofBoard('uploads', board)).toEqual([]);
});
