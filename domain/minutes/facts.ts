import { isAttending, roomQuorum } from '../decisions/quorum';
import type {
  Declaration,
  Presence,
  Resolution,
  RollCall,
} from '../decisions/records';
import { isDecided } from '../decisions/voting';
import { numberText, resultText, roomText } from '../decisions/wording';
import type { AgendaItem } from '../meetings/records';
import type { DirectoryCard } from '../people/records';
import { t } from '../text';
import { formatDay } from '../time';
import type { Block } from './printout';
import type { MinutesPart } from './records';

/** What happened, as the other parts of the product recorded it. */
export interface Proceedings {
  rollCall: RollCall | null;
  declarations: Declaration[];
  resolutions: Resolution[];
  cards: DirectoryCard[];
}

export const fact = (label: string, text: string): Block => ({
  kind: 'fact',
  label,
  text,
});
export const note = (text: string): Block => ({ kind: 'note', text });

const cardOf = (
  { cards }: Proceedings,
  userId: string,
): DirectoryCard | undefined => cards.find(card => card.userId === userId);

export const nameIn = (proceedings: Proceedings, userId: string): string =>
  cardOf(proceedings, userId)?.fullName ?? t('common.formerMember');

function quorumFact(rollCall: RollCall, recusedUserIds?: string[]): Block {
  const quorum = roomQuorum(rollCall, recusedUserIds);
  return fact(
    t('minutes.labels.quorum'),
    t(quorum.met ? 'minutes.text.quorate' : 'minutes.text.notQuorate', {
      room: roomText(quorum),
    }),
  );
}

export function attendanceBlocks(proceedings: Proceedings): Block[] {
  const { rollCall } = proceedings;
  if (!rollCall) return [note(t('minutes.text.noRollCall'))];

  function lineFor(userId: string, presence: Presence): string {
    const card = cardOf(proceedings, userId);
    const person = [nameIn(proceedings, userId), card?.fullName && card.title]
      .filter(Boolean)
      .join(', ');
    return presence === 'remote'
      ? t('minutes.text.remote', { person })
      : person;
  }

  const groups: Record<
    'present' | 'inAttendance' | 'apologies' | 'absent',
    string[]
  > = {
    present: [],
    inAttendance: [],
    apologies: [],
    absent: [],
  };
  for (const [userId, presence] of Object.entries(rollCall.presence)) {
    const attending = rollCall.voterIds.includes(userId)
      ? 'present'
      : 'inAttendance';
    const away = presence === 'apologies' ? 'apologies' : 'absent';
    groups[isAttending(presence) ? attending : away].push(
      lineFor(userId, presence),
    );
  }
  return [
    ...(Object.keys(groups) as (keyof typeof groups)[])
      .filter(group => groups[group].length > 0)
      .map(group =>
        fact(
          t(`minutes.labels.${group}`),
          groups[group].sort((a, b) => a.localeCompare(b)).join('\n'),
        ),
      ),
    quorumFact(rollCall),
  ];
}

function interestBlocks(
  proceedings: Proceedings,
  { id, recusedUserIds }: AgendaItem,
): Block[] {
  const declared = proceedings.declarations.filter(
    ({ agendaItemId }) => agendaItemId === id,
  );
  // A data deletion erases the declaration and keeps the recusal.
  return [
    ...new Set([...recusedUserIds, ...declared.map(({ userId }) => userId)]),
  ].map(userId => {
    const standing = t(
      recusedUserIds.includes(userId)
        ? 'minutes.text.recused'
        : 'minutes.text.declared',
      {
        name: nameIn(proceedings, userId),
      },
    );
    const nature = declared.find(
      declaration => declaration.userId === userId,
    )?.nature;
    return fact(
      t('minutes.labels.interest'),
      nature
        ? t('common.labelled', { label: standing, value: nature })
        : standing,
    );
  });
}

export function introductionBlocks(
  proceedings: Proceedings,
  item: AgendaItem,
): Block[] {
  const blocks = interestBlocks(proceedings, item);
  if (item.status === 'deferred')
    blocks.unshift(note(t('minutes.text.deferred')));
  else if (item.presenterUserId)
    blocks.unshift(
      note(
        t('minutes.text.presentedBy', {
          name: nameIn(proceedings, item.presenterUserId),
        }),
      ),
    );
  if (proceedings.rollCall && item.recusedUserIds.length > 0)
    blocks.push(quorumFact(proceedings.rollCall, item.recusedUserIds));
  return blocks;
}

export function decisionBlocks(
  { resolutions }: Proceedings,
  item: AgendaItem,
): Block[] {
  return resolutions
    .filter(
      ({ agendaItemId, status }) =>
        agendaItemId === item.id && status !== 'draft',
    )
    .sort((a, b) => (a.openedAt ?? 0) - (b.openedAt ?? 0))
    .map(resolution => {
      const { title, text, status, threshold } = resolution;
      if (!isDecided(resolution))
        return note(
          t(
            status === 'open'
              ? 'minutes.text.votingOpen'
              : 'minutes.text.withdrawn',
            { title },
          ),
        );
      return {
        kind: 'decision',
        label: t('common.labelled', {
          label: numberText(resolution.number),
          value: title,
        }),
        text,
        outcome: t('minutes.text.outcome', {
          result: resultText(resolution),
          needed: t(`minutes.needed.${threshold}`),
        }),
      };
    });
}

export function actionBlocks(
  proceedings: Proceedings,
  actions: MinutesPart['actions'],
): Block[] {
  return actions.map(({ title, ownerUserId, dueDate }) =>
    fact(
      t('minutes.labels.action'),
      t('minutes.text.action', {
        title,
        owner: ownerUserId
          ? nameIn(proceedings, ownerUserId)
          : t('actionItems.unassigned'),
        date: formatDay(dueDate),
      }),
    ),
  );
}
