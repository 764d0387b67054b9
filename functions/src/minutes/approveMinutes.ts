import { isDeepStrictEqual } from 'node:util';
import * as contracts from '@domain/minutes/contracts';
import { unprintableText } from '@domain/minutes/printout';
import type { Minutes } from '@domain/minutes/records';
import { Refusal } from '@domain/Refusal';
import { t } from '@domain/text';
import { boardAction } from '../core/action';
import { database } from '../core/Reader';
import { folderNamed } from '../documents/folders';
import { prepareServerPdf } from '../documents/prepareVersion';
import { publishVersion } from '../documents/publishVersion';
import { onMeeting } from '../meetings/meetingRules';
import { unprintableIn } from '../pdf/typeface';
import { typeset } from '../pdf/typeset';
import { announceMinutes } from './announce';
import { refreshParts } from './parts';
import { filingsFor, unapprovedMinutes } from './sources';

function requireAsSeen({ status, revision }: Minutes, seen: number): void {
  if (status !== 'circulated')
    throw new Refusal(t('minutes.errors.notCirculated'));
  if (revision !== seen) throw new Refusal(t('minutes.errors.changed'));
}

export const approveMinutes = boardAction(contracts.approveMinutes, {
  ...onMeeting,
  async prepare({ input, boardId, caller: { userId }, target: meeting }) {
    requireAsSeen(await unapprovedMinutes(database, meeting), input.revision);
    const approval = { userId, at: Date.now() };
    const filings = await filingsFor(database, meeting, approval);
    const unprintable = unprintableIn(filings.map(({ printout }) => printout));
    if (
      [...unprintable].some(character => !input.unprintable.includes(character))
    )
      throw new Refusal(unprintableText(unprintable));

    const files = [];
    for (const { printout } of filings) {
      const bytes = new Uint8Array(await typeset(printout));
      files.push(await prepareServerPdf({ boardId, userId }, bytes));
    }
    return { approval, filings, files };
  },
  async run({
    work,
    input,
    boardId,
    target: meeting,
    prepared: { approval, filings, files },
  }) {
    const minutes = await refreshParts(
      work,
      await unapprovedMinutes(work, meeting),
    );
    requireAsSeen(minutes, input.revision);
    // The PDFs were set outside this transaction.
    if (!isDeepStrictEqual(await filingsFor(work, meeting, approval), filings))
      throw new Refusal(t('minutes.errors.changed'));

    const folder = await folderNamed(work, boardId, t('minutes.paper.folder'));
    const documentIds = [];
    for (const [index, { title, readers }] of filings.entries()) {
      const { paper } = await publishVersion(work, files[index], {
        title,
        folderId: folder.id,
        meetingId: meeting.id,
        accessCommitteeIds: [],
        visibleToLeaders: false,
        minutesAccess: readers,
      });
      documentIds.push(paper.id);
    }
    work.set('minutes', {
      ...minutes,
      status: 'approved',
      approvedAt: approval.at,
      documentIds,
    });
    await announceMinutes(work, meeting, 'approved', approval.userId);
  },
});
