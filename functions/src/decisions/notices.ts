import type { Resolution } from '@domain/decisions/records';
import { isWritten } from '@domain/decisions/voting';
import { t } from '@domain/text';
import { formatInstant } from '@domain/time';
import { membersWhoCanOpen } from '../access/members';
import { notify, type Notice } from '../core/notify';
import type { Work } from '../core/Work';
import { awaitedVotes } from './votes';

type Words = Pick<Notice, 'title' | 'body'>;

export const noticeAbout = (
  { id, boardId }: Resolution,
  words: Words,
): Notice => ({
  boardId,
  topic: 'decisions',
  link: { type: 'resolution', id },
  ...words,
});

/** Each stage replaces the last in the inbox. People who sit in the meeting need no mail. */
const stageNotice = (resolution: Resolution, words: Words): Notice => ({
  ...noticeAbout(resolution, words),
  key: `resolution_${resolution.id}`,
  mail: isWritten(resolution) ? undefined : false,
});

export async function askForVotes(
  work: Work,
  resolution: Resolution,
  occasion: 'opened' | 'reminder',
): Promise<void> {
  const { boardId, deadline, title } = resolution;
  const { timeZone } = await work.require('boards', boardId);
  await notify(
    work,
    (await awaitedVotes(work, resolution)).map(({ userId }) => userId),
    stageNotice(resolution, {
      title: t(`decisions.notices.${occasion}`, { title }),
      body: deadline
        ? t('decisions.notices.voteBy', {
            time: formatInstant(deadline, 'dateTimeWithZone', timeZone),
          })
        : t('decisions.notices.voteNow'),
    }),
  );
}

/** Tells its voters and the administrators, apart from whoever ended it. */
export async function announceEnd(
  work: Work,
  resolution: Resolution,
  endedBy: string | null,
  words: Words,
): Promise<void> {
  const userIds = (await membersWhoCanOpen(work, resolution))
    .filter(
      ({ role, userId }) =>
        role === 'admin' || resolution.voterIds.includes(userId),
    )
    .map(({ userId }) => userId)
    .filter(userId => userId !== endedBy);
  await notify(work, userIds, stageNotice(resolution, words));
}
