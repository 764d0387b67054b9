import { z } from 'zod';
import { contract } from '../contract';
import {
  instantOf,
  listOf,
  optionalText,
  orBlank,
  recordId,
  requiredText,
  TEXT_LIMITS,
  timeZone,
  wallTime,
} from '../fields';
import { t } from '../text';
import { SURVEY_LIMITS } from './answers';
import { QUESTION_TYPES } from './records';
import type { Findings } from './results';

const isChoice = (type: string): boolean =>
  type === 'single' || type === 'multiple';

const areUsable = (choices: string[]): boolean =>
  choices.length >= 2 &&
  choices.length <= SURVEY_LIMITS.choices &&
  new Set(choices).size === choices.length &&
  choices.every(choice => choice.length <= SURVEY_LIMITS.choice);

export const questionForm = z
  .object({
    id: z.string().regex(/^q\w{1,40}$/, t('validation.id')),
    type: z.enum(QUESTION_TYPES),
    prompt: requiredText(SURVEY_LIMITS.prompt),
    required: z.boolean(),
    /** One on each line. */
    choices: z
      .string()
      .max(
        TEXT_LIMITS.paragraph,
        t('validation.tooLong', { max: TEXT_LIMITS.paragraph }),
      ),
    lowLabel: optionalText(SURVEY_LIMITS.choice),
    highLabel: optionalText(SURVEY_LIMITS.choice),
  })
  .transform(question => ({
    ...question,
    choices: isChoice(question.type)
      ? question.choices
          .split('\n')
          .map(line => line.trim())
          .filter(Boolean)
      : [],
  }))
  .refine(({ type, choices }) => !isChoice(type) || areUsable(choices), {
    path: ['choices'],
    error: t('surveys.errors.choices', {
      max: SURVEY_LIMITS.choices,
      length: SURVEY_LIMITS.choice,
    }),
  });

export type QuestionForm = z.input<typeof questionForm>;

const surveyForm = z
  .object({
    boardId: recordId,
    surveyId: recordId.nullable(),
    previousId: recordId.nullable(),
    title: requiredText(TEXT_LIMITS.title),
    introduction: optionalText(TEXT_LIMITS.paragraph),
    kind: z.enum(['survey', 'assessment']),
    anonymous: z.boolean(),
    asked: recordId,
    timeZone,
    opensAt: orBlank(wallTime),
    closesAt: wallTime,
    questions: listOf(questionForm, SURVEY_LIMITS.questions)
      .min(1, t('surveys.errors.noQuestions'))
      .refine(
        questions =>
          new Set(questions.map(({ id }) => id)).size === questions.length,
        t('surveys.errors.repeatedQuestion'),
      ),
    publish: z.boolean(),
  })
  .transform(({ timeZone: zone, ...survey }, context) => ({
    ...survey,
    opensAt:
      survey.opensAt === null
        ? null
        : instantOf(survey.opensAt, zone, 'opensAt', context),
    closesAt: instantOf(survey.closesAt, zone, 'closesAt', context),
  }))
  .refine(({ opensAt, closesAt }) => closesAt > (opensAt ?? 0), {
    path: ['closesAt'],
    error: t('surveys.errors.closesFirst'),
  });

export type SurveyForm = z.input<typeof surveyForm>;

const oneSurvey = z.object({ surveyId: recordId });

export const saveSurvey = contract('surveys.saveSurvey', surveyForm).returning<{
  surveyId: string;
}>();
export const deleteSurvey = contract('surveys.deleteSurvey', oneSurvey);
export const closeSurvey = contract('surveys.closeSurvey', oneSurvey);
export const remindOfSurvey = contract('surveys.remindOfSurvey', oneSurvey);

export const extendSurvey = contract(
  'surveys.extendSurvey',
  oneSurvey
    .extend({ timeZone, closesAt: wallTime })
    .transform((input, context) => ({
      ...input,
      closesAt: instantOf(input.closesAt, input.timeZone, 'closesAt', context),
    })),
);

/** The answers are checked against the stored questions. */
export const answerSurvey = contract(
  'surveys.answerSurvey',
  oneSurvey.extend({ answers: z.record(z.string(), z.unknown()) }),
);

export interface SurveyResults extends Findings {
  /** Null when the survey is anonymous. */
  answeredUserIds: string[] | null;
}

export const readSurveyResults = contract(
  'surveys.readSurveyResults',
  oneSurvey.extend({ lookNow: z.boolean() }),
).returning<SurveyResults>();
