import type { Template } from '@domain/surveys/startingPoints';

export type SurveysRoutes = {
  Surveys: undefined;
  Survey: { surveyId: string };
  SurveyBuilder: {
    template?: Template;
    surveyId?: string;
    duplicate?: boolean;
  };
  SurveyResults: { surveyId: string };
};
