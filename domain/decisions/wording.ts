import { t } from '../text';
import { formatDay } from '../time';
import { percentInFavour } from './outcome';
import type { Quorum } from './quorum';
import {
  PRESENCES,
  type Count,
  type Interest,
  type Resolution,
  type RollCall,
  type Tally,
} from './records';
import { isWritten } from './voting';

/** "Resolution 12" */
export const numberText = (number: number): string =>
  t('decisions.number', { number });

/** "3 for, 1 against, 1 abstention" */
export const tallyText = (tally: Tally): string =>
  t('decisions.tally', { ...tally, count: tally.abstain });

/** "75% of votes cast are in favour" */
export function shareText(tally: Tally): string {
  const percent = percentInFavour(tally);
  return percent === null
    ? t('decisions.noVotesCast')
    : t('decisions.share', { percent });
}

/** "Carried: 3 for, 1 against, 1 abstention" */
export const resultText = ({ result }: { result: Count }): string =>
  t('common.labelled', {
    label: t(`decisions.outcomes.${result.outcome}`),
    value: tallyText(result.tally),
  });

/** "4 voters present, 3 needed" */
export const roomText = ({ counted, needed }: Quorum): string =>
  t('decisions.quorum.inRoom.count', { count: counted, needed });

/** What it takes to carry the resolution, as a sentence. */
export function ruleText(
  resolution: Pick<Resolution, 'threshold' | 'meetingId'>,
): string {
  return resolution.threshold === 'unanimous' && isWritten(resolution)
    ? t('decisions.rules.unanimousInWriting')
    : t(`decisions.rules.${resolution.threshold}`);
}

/** "Taking part: 4 of 6 voters. The quorum is 4." */
export const turnoutText = (
  { counted, eligible }: Count,
  quorum: number,
): string =>
  t('decisions.quorum.turnout', { counted, count: eligible, quorum });

/** "Present: 5 · Apologies: 1" */
export function rollCallText({ presence }: RollCall): string {
  const marks = Object.values(presence);
  return PRESENCES.filter(kind => marks.includes(kind))
    .map(kind =>
      t('common.labelled', {
        label: t(`decisions.presence.${kind}`),
        value: marks.filter(mark => mark === kind).length,
      }),
    )
    .join(' · ');
}

/** "From 1 Mar 2021 · Until 30 Jun 2026" */
export const periodText = ({ since, until }: Interest): string =>
  [
    since && t('decisions.interests.sinceDay', { day: formatDay(since) }),
    until && t('decisions.interests.untilDay', { day: formatDay(until) }),
  ]
    .filter(Boolean)
    .join(' · ');
