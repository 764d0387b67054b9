export type SurveysRoutes = {
  Surveys: undefined;
  Survey: { surveyId: string };
};
