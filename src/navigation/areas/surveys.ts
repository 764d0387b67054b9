import type { SurveysRoutes } from '@typings/routes/surveys';
import type { ScreenTable } from '../screenTable';

export const surveysScreens: ScreenTable<SurveysRoutes> = {};
