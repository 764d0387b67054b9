import type { Area } from '../core/area';
import { answerSurveyAction } from './answerSurvey';
import { closeSurveyAction } from './closeSurvey';
import { deleteSurveyAction } from './deleteSurvey';
import { extendSurveyAction } from './extendSurvey';
import { readSurveyResultsAction } from './readSurveyResults';
import { remindOfSurveyAction } from './remindOfSurvey';
import { saveSurveyAction } from './saveSurvey';
import { closeOrRemindSurveys, openDueSurveys } from './sweeps';

export const surveysArea: Area = {
  actions: [
    saveSurveyAction,
    deleteSurveyAction,
    answerSurveyAction,
    closeSurveyAction,
    extendSurveyAction,
    remindOfSurveyAction,
    readSurveyResultsAction,
  ],
  sweeps: [openDueSurveys, closeOrRemindSurveys],
};
