import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '@components/common/Section';
import { surveyStatusAt } from '@domain/surveys/standing';
import { useAppNavigation } from '@hooks/useAppNavigation';
import { useNow } from '@hooks/useNow';
import { usePendingSurveys } from '@hooks/useSurveys';
import { SurveyRow } from './SurveyRow';

export function PendingSurveysSection(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const now = useNow();
  const pending = usePendingSurveys().filter(
    survey => surveyStatusAt(survey, now) === 'open',
  );
  if (pending.length === 0) return null;
  return (
    <Section
      title={t('surveys.pending')}
      action={{
        label: t('common.seeAll'),
        onPress: () => navigation.navigate('Surveys'),
      }}
    >
      {pending.map(survey => (
        <SurveyRow key={survey.id} survey={survey} submitted={false} />
      ))}
    </Section>
  );
}
