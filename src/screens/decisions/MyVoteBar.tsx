import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '@components/common/Text';
import { Chips } from '@components/inputs/Chips';
import { FieldFrame } from '@components/inputs/FieldFrame';
import { castVote } from '@domain/decisions/contracts';
import type { Vote } from '@domain/decisions/records';
import type { VotingBar } from '@domain/decisions/voting';
import { useAction, useTask } from '@hooks/useAction';
import { useOnline } from '@hooks/useSession';
import { choiceOptions } from './standing';

export type MyVoteBarProps = {
  resolutionId: string;
  vote: Vote | undefined;
  bar: VotingBar | null;
};

/** Shows only a vote that the server holds, so a tick always means that it counts. */
export function MyVoteBar({
  resolutionId,
  vote,
  bar,
}: MyVoteBarProps): ReactElement {
  const { t } = useTranslation();
  const cast = useAction(castVote);
  const { run, busy } = useTask();
  const online = useOnline();
  if (bar) return <Text variant="strong">{t(`decisions.bars.${bar}`)}</Text>;

  function hint(): string {
    if (!online) return t('decisions.myVote.offline');
    if (busy) return t('decisions.myVote.sending');
    if (!vote?.choice) return t('decisions.myVote.waiting');
    return t(`decisions.myVote.${vote.recordedBy ? 'byHand' : 'counted'}`);
  }

  return (
    <FieldFrame label={t('decisions.myVote.label')} hint={hint()}>
      <Chips
        fill
        label={t('decisions.myVote.label')}
        options={choiceOptions()}
        chosen={vote?.choice ? [vote.choice] : []}
        disabled={busy || !online}
        onPress={choice => run(() => cast({ resolutionId, choice }))}
      />
    </FieldFrame>
  );
}
