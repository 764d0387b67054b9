import {
  CHOICES,
  type Choice,
  type Outcome,
  type Resolution,
} from '@domain/decisions/records';
import { isVotingOpen } from '@domain/decisions/voting';
import { t } from '@domain/text';
import type { Instant } from '@domain/time';
import type { Tone } from '@theme/colors';

type Labelled = { label: string; tone: Tone };

export const OUTCOME_TONES: Record<Outcome, Tone> = {
  carried: 'green',
  notCarried: 'red',
  tied: 'red',
  noQuorum: 'grey',
};

const CHOICE_TONES: Record<Choice, Tone> = {
  for: 'green',
  against: 'red',
  abstain: 'navy',
};

export const choiceOptions = (): { value: Choice; label: string }[] =>
  CHOICES.map(value => ({ value, label: t(`decisions.choices.${value}`) }));

export const choiceTag = (choice: Choice): Labelled => ({
  label: t(`decisions.cast.${choice}`),
  tone: CHOICE_TONES[choice],
});

/** Where a resolution stands, as a tag shows it. */
export function standingOf(resolution: Resolution, now: Instant): Labelled {
  const { result, status } = resolution;
  if (result)
    return {
      label: t(`decisions.outcomes.${result.outcome}`),
      tone: OUTCOME_TONES[result.outcome],
    };
  if (status === 'draft' || status === 'withdrawn')
    return { label: t(`decisions.statuses.${status}`), tone: 'grey' };
  return isVotingOpen(resolution, now)
    ? { label: t('decisions.statuses.open'), tone: 'gold' }
    : { label: t('decisions.statuses.counting'), tone: 'navy' };
}
