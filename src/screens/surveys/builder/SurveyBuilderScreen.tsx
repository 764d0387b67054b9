import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Board } from '@domain/people/records';
import type { SurveyForm } from '@domain/surveys/contracts';
import type { Survey } from '@domain/surveys/records';
import {
  asDuplicate,
  blankSurvey,
  forEditing,
  fromTemplate,
} from '@domain/surveys/startingPoints';
import { useBoard } from '@hooks/useBoard';
import { useNow } from '@hooks/useNow';
import { useSurvey } from '@hooks/useSurveys';
import { PageWhenLoaded } from '@screens/shared/PageWhenLoaded';
import type { ScreenProps } from '@typings/routes';
import { allLive, mapLive } from '@utils/live';
import { BuilderForm } from './BuilderForm';

export function SurveyBuilderScreen({
  route,
}: ScreenProps<'SurveyBuilder'>): ReactElement {
  const { t } = useTranslation();
  const { template, surveyId, duplicate } = route.params;
  const now = useNow();
  const parts = allLive({ board: useBoard(), source: useSurvey(surveyId) });

  function startingPoint(board: Board, source: Survey | null): SurveyForm {
    const blank = blankSurvey(board.id, board.timeZone, now);
    if (source)
      return duplicate
        ? asDuplicate(blank, source)
        : forEditing(blank, source, now);
    return template ? fromTemplate(blank, template) : blank;
  }

  return (
    <PageWhenLoaded
      title={t('surveys.builder.new')}
      live={mapLive(
        parts,
        ({ board, source }) => board && startingPoint(board, source),
      )}
    >
      {start => <BuilderForm start={start} />}
    </PageWhenLoaded>
  );
}
