import Gavel from 'lucide-react-native/icons/gavel';
import type { ReactElement } from 'react';
import { RowCard } from '@components/common/RowCard';
import type { Decision } from '@domain/decisions/records';
import { resultText, shareText, turnoutText } from '@domain/decisions/wording';
import { OUTCOME_TONES } from './standing';

export type OutcomeCardProps = { decision: Decision };

export function OutcomeCard({ decision }: OutcomeCardProps): ReactElement {
  const { result } = decision;
  const tone = OUTCOME_TONES[result.outcome];
  return (
    <RowCard
      icon={Gavel}
      tone={tone}
      stripe={tone}
      title={resultText(decision)}
      detail={[shareText(result.tally), turnoutText(result, decision.quorum)]}
    />
  );
}
