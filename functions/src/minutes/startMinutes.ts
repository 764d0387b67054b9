import { hasStarted } from '@domain/minutes/stage';
import * as contracts from '@domain/minutes/contracts';
import { Refusal } from '@domain/Refusal';
import { t } from '@domain/text';
import { boardAction } from '../core/action';
import { onMeeting } from '../meetings/meetingRules';
import { refreshParts } from './parts';

export const startMinutes = boardAction(contracts.startMinutes, {
  ...onMeeting,
  async run({ work, boardId, target: meeting }) {
    if (!hasStarted(meeting, work.now))
      throw new Refusal(t('minutes.errors.notStarted'));
    if (await work.get('minutes', meeting.id)) return;
    await refreshParts(work, {
      id: meeting.id,
      boardId,
      status: 'draft',
      revision: 0,
      partKeys: [],
      circulatedAt: null,
      approvedAt: null,
      documentIds: [],
    });
  },
});
