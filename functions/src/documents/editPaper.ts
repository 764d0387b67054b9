import { editPaper } from '@domain/documents/contracts';
import { Refusal } from '@domain/Refusal';
import { t } from '@domain/text';
import { storePaper } from '../access/papers';
import { boardAction } from '../core/action';
import { announceLinked, announceReleased } from './announcePaper';
import { onPaper } from './onPaper';
import { checkedMeetingLink, requireChangeable } from './placement';
import { paperTitled } from './titles';

export const editPaperAction = boardAction(editPaper, {
  ...onPaper,
  audit: ({ input }) => input.title,
  async run({
    work,
    boardId,
    caller,
    target,
    input: { title, folderId, meetingId },
  }) {
    if (title !== target.title || meetingId !== target.meetingId)
      requireChangeable(target);
    const [namesake, link] = await Promise.all([
      paperTitled(work, boardId, title),
      checkedMeetingLink(work, boardId, meetingId, !target.heldForDraft),
      work.requireOnBoard('folders', folderId, boardId),
    ]);
    if (namesake && namesake.id !== target.id)
      throw new Refusal(t('documents.titleTaken'), { field: 'title' });
    const paper = await storePaper(work, {
      ...target,
      ...link,
      title,
      folderId,
    });
    if (target.heldForDraft) await announceReleased(work, caller, [paper]);
    else if (meetingId)
      await announceLinked(
        work,
        caller,
        await work.require('meetings', meetingId),
        [{ ...paper, meetingId: target.meetingId }],
      );
  },
});
