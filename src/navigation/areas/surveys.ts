import { SurveyBuilderScreen } from '@screens/surveys/builder/SurveyBuilderScreen';
import { SurveyResultsScreen } from '@screens/surveys/results/SurveyResultsScreen';
import { SurveyScreen } from '@screens/surveys/SurveyScreen';
import { SurveysScreen } from '@screens/surveys/SurveysScreen';
import type { SurveysRoutes } from '@typings/routes/surveys';
import type { ScreenTable } from '../screenTable';

export const surveysScreens: ScreenTable<SurveysRoutes> = {
  Surveys: { component: SurveysScreen },
  Survey: { component: SurveyScreen },
  SurveyBuilder: { component: SurveyBuilderScreen, rises: true },
  SurveyResults: { component: SurveyResultsScreen },
};
