import { t } from '../text';
import { percentInFavour } from './outcome';
import type { Quorum } from './quorum';
import type { Decision, Resolution, Tally } from './records';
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
export const resultText = ({ result }: Pick<Decision, 'result'>): string =>
  t('common.labelled', {
    label: t(`decisions.outcomes.${result.outcome}`),
    value: tallyText(result.tally),
  });

/** "4 voters present, 3 needed" */
export const roomText = ({ counted, needed }: Quorum): string =>
  t('decisions.quorum.inRoom', { count: counted, needed });

/** What it takes to carry the resolution, as a sentence. */
export function ruleText(
  resolution: Pick<Resolution, 'threshold' | 'meetingId'>,
): string {
  return resolution.threshold === 'unanimous' && isWritten(resolution)
    ? t('decisions.rules.unanimousInWriting')
    : t(`decisions.rules.${resolution.threshold}`);
}
