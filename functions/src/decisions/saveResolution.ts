import type { z } from 'zod';
import * as contracts from '@domain/decisions/contracts';
import type { Resolution } from '@domain/decisions/records';
import { defaultThreshold } from '@domain/decisions/voting';
import { instantOf, wallTime } from '@domain/fields';
import { Refusal } from '@domain/Refusal';
import { t } from '@domain/text';
import { refreshPapers } from '../access/papers';
import { boardAction, namedBoard } from '../core/action';
import { parse } from '../core/runner';
import type { Work } from '../core/Work';
import { minutesFollow } from '../minutes/parts';
import { newDraft } from './drafts';
import { requireDraft, requireMeetingAhead } from './guards';

type Input = z.output<typeof contracts.saveResolution.input>;
type Setting = Pick<
  Resolution,
  'meetingId' | 'agendaItemId' | 'committeeId' | 'deadline' | 'recusedUserIds'
>;

async function onAgenda(
  work: Work,
  boardId: string,
  agendaItemId: string,
): Promise<Setting> {
  const { meetingId, recusedUserIds } = await work.requireOnBoard(
    'agendaItems',
    agendaItemId,
    boardId,
  );
  requireMeetingAhead(await work.require('meetings', meetingId));
  return {
    meetingId,
    agendaItemId,
    // The meeting may still change hands, so opening the vote fills this in.
    committeeId: null,
    deadline: null,
    recusedUserIds,
  };
}

async function inWriting(
  work: Work,
  { boardId, committeeId, deadline: wall }: Input,
  recusedUserIds: string[],
): Promise<Setting> {
  const badDeadline = (message: string): Refusal =>
    new Refusal(message, { code: 'invalid-argument', field: 'deadline' });
  if (committeeId)
    await work.requireOnBoard('committees', committeeId, boardId);
  if (!wall) throw badDeadline(t('decisions.errors.noDeadline'));
  const { timeZone } = await work.require('boards', boardId);
  const deadline = parse(
    wallTime.transform((typed, context) =>
      instantOf(typed, timeZone, 'deadline', context),
    ),
    wall,
  );
  if (deadline <= work.now)
    throw badDeadline(t('decisions.errors.deadlinePassed'));
  return {
    meetingId: null,
    agendaItemId: null,
    committeeId,
    deadline,
    recusedUserIds,
  };
}

export const saveResolution = boardAction(contracts.saveResolution, {
  allow: 'admin',
  target: namedBoard,
  audit: ({ input }) => input.title,
  async run({ work, input, boardId }) {
    const before = input.resolutionId
      ? await work.requireOnBoard('resolutions', input.resolutionId, boardId)
      : null;
    if (before) requireDraft(before);
    const { documentIds } = input;
    await Promise.all(
      documentIds.map(id => work.requireOnBoard('documents', id, boardId)),
    );

    const { agendaItemId } = before ?? input;
    const setting = await (agendaItemId
      ? onAgenda(work, boardId, agendaItemId)
      : inWriting(work, input, before?.recusedUserIds ?? []));
    const content = {
      ...setting,
      title: input.title,
      text: input.text,
      documentIds,
      threshold: input.threshold ?? defaultThreshold(setting),
    };
    const { id } = work.set(
      'resolutions',
      before
        ? { ...before, ...content }
        : newDraft(work, { ...content, boardId, replacesId: null }),
    );
    await refreshPapers(work, [...documentIds, ...(before?.documentIds ?? [])]);
    await minutesFollow(work, [setting.meetingId]);
    return { resolutionId: id };
  },
});
