import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowCard } from '@components/common/RowCard';
import { Tag } from '@components/common/Tag';
import type { Survey } from '@domain/surveys/records';
import { useAppNavigation } from '@hooks/useAppNavigation';
import { useNow } from '@hooks/useNow';
import { stateOf, summaryOf, timingOf } from './surveyWording';

const TONES = {
  draft: 'grey',
  scheduled: 'navy',
  open: 'navy',
  closed: 'grey',
  toAnswer: 'gold',
  answered: 'green',
} as const;

export type SurveyRowProps = {
  survey: Survey;
  /** Undefined for someone who was not asked. */
  submitted: boolean | undefined;
};

export function SurveyRow({ survey, submitted }: SurveyRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const now = useNow();
  const general = stateOf(survey, now);
  const state =
    general !== 'open' || submitted === undefined
      ? general
      : submitted
        ? 'answered'
        : 'toAnswer';
  return (
    <RowCard
      icon={ClipboardList}
      tone={TONES[state]}
      title={survey.title}
      detail={[summaryOf(survey), timingOf(survey, now)]}
      onPress={() => navigation.navigate('Survey', { surveyId: survey.id })}
    >
      <Tag label={t(`surveys.states.${state}`)} tone={TONES[state]} />
    </RowCard>
  );
}
