import { isDeepStrictEqual } from 'node:util';
import type { ActionItem } from '@domain/actionItems/records';
import type { AgendaItem } from '@domain/meetings/records';
import { readersOfItem } from '@domain/minutes/readers';
import {
  CLOSING,
  OPENING,
  partId,
  type Minutes,
  type MinutesPart,
} from '@domain/minutes/records';
import { activeMembers } from '../access/members';
import type { Work } from '../core/Work';

const blankPart = (
  { id: meetingId, boardId }: Minutes,
  key: string,
): MinutesPart => ({
  id: partId(meetingId, key),
  boardId,
  meetingId,
  key,
  title: '',
  text: '',
  revision: 0,
  savedBy: null,
  savedAt: null,
  actions: [],
  readers: null,
});

/** An action stays under its agenda item when that is deleted, and with its owner when they leave. */
function actionsUnder(
  key: string,
  actionItems: ActionItem[],
  parts: MinutesPart[],
): MinutesPart['actions'] {
  const minuted = parts.flatMap(part =>
    part.actions.map(action => ({ ...action, key: part.key })),
  );
  return actionItems
    .flatMap(({ id, agendaItemId, status, title, ownerUserId, dueDate }) => {
      const before = minuted.find(action => action.id === id);
      return status !== 'cancelled' &&
        (agendaItemId ?? before?.key ?? CLOSING) === key
        ? [
            {
              id,
              title,
              dueDate,
              ownerUserId: ownerUserId ?? before?.ownerUserId ?? null,
            },
          ]
        : [];
    })
    .sort(
      (a, b) => a.dueDate.localeCompare(b.dueDate) || a.id.localeCompare(b.id),
    );
}

/**
 * Gives every agenda item its part, with its present readers and actions. The part of
 * a deleted item keeps the readers that it had.
 */
export async function refreshParts(
  work: Work,
  minutes: Minutes,
): Promise<Minutes> {
  const ofMeeting = { where: [['meetingId', '==', minutes.id]] } as const;
  const [meeting, people, agenda, resolutions, actionItems, stored] =
    await Promise.all([
      work.require('meetings', minutes.id),
      activeMembers(work, minutes.boardId),
      work.list('agendaItems', ofMeeting),
      work.list('resolutions', ofMeeting),
      work.list('actionItems', ofMeeting),
      work.list('minuteParts', ofMeeting),
    ]);

  async function followItem(
    item: AgendaItem,
  ): Promise<Pick<MinutesPart, 'title' | 'readers'>> {
    const business = [
      item,
      ...resolutions.filter(({ agendaItemId }) => agendaItemId === item.id),
    ];
    const papers = await Promise.all(
      business
        .flatMap(part => part.documentIds)
        .map(id => work.require('documents', id)),
    );
    return {
      title: item.title,
      readers: readersOfItem(meeting, item, papers, people),
    };
  }

  const partKeys = [
    ...new Set([
      OPENING,
      CLOSING,
      ...minutes.partKeys,
      ...agenda.map(({ id }) => id),
    ]),
  ];
  const parts = await Promise.all(
    partKeys.map(async key => {
      const item = agenda.find(({ id }) => id === key);
      return {
        ...(stored.find(part => part.key === key) ?? blankPart(minutes, key)),
        ...(item && (await followItem(item))),
        actions: actionsUnder(key, actionItems, stored),
      };
    }),
  );
  const changed = parts.filter(
    part => !stored.some(before => isDeepStrictEqual(before, part)),
  );
  if (changed.length === 0) return minutes;
  for (const part of changed) work.set('minuteParts', part);
  return work.set('minutes', {
    ...minutes,
    partKeys,
    revision: minutes.revision + 1,
  });
}

/** Call it after changing a meeting's action items or recusals, or the access of an item's paper. */
export async function minutesFollow(
  work: Work,
  meetingIds: (string | null | undefined)[],
): Promise<void> {
  await Promise.all(
    [...new Set(meetingIds)].map(async id => {
      const minutes = id ? await work.get('minutes', id) : null;
      if (minutes && minutes.status !== 'approved')
        await refreshParts(work, minutes);
    }),
  );
}
