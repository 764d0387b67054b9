import { z } from 'zod';
import { t } from '../text';
import { SCALE_POINTS, type Answers, type SurveyQuestion } from './records';

export const SURVEY_LIMITS = {
  questions: 80,
  prompt: 500,
  choices: 20,
  choice: 120,
  answer: 3000,
} as const;

/** What can be picked: a scale's points or a question's choices. */
export const optionsOf = (question: SurveyQuestion): string[] =>
  question.type === 'scale' ? SCALE_POINTS.map(String) : question.choices;

export const isAnswered = (answer: Answers[string] | undefined): boolean =>
  (typeof answer === 'string' ? answer.trim() : (answer ?? [])).length > 0;

export const blankAnswers = (questions: SurveyQuestion[]): Answers =>
  Object.fromEntries(
    questions.map(({ id, type }) => [id, type === 'text' ? '' : []]),
  );

function answerSchema(question: SurveyQuestion): z.ZodType<Answers[string]> {
  const invalid = t('surveys.errors.invalidAnswer');
  const optionCount = optionsOf(question).length;
  const shape: z.ZodType<Answers[string]> =
    question.type === 'text'
      ? z
          .string(invalid)
          .trim()
          .max(
            SURVEY_LIMITS.answer,
            t('validation.tooLong', { max: SURVEY_LIMITS.answer }),
          )
          .prefault('')
      : z
          .array(
            z.int(invalid).min(0, invalid).lt(optionCount, invalid),
            invalid,
          )
          .max(question.type === 'multiple' ? optionCount : 1, invalid)
          .transform(picked => [...new Set(picked)].sort((a, b) => a - b))
          .prefault([]);
  return question.required
    ? shape.refine(isAnswered, t('surveys.errors.unanswered'))
    : shape;
}

/** Checks answers against the questions, on the form and on the server. */
export function answersSchema(
  questions: SurveyQuestion[],
): z.ZodType<Answers, Answers> {
  const shape = Object.fromEntries(
    questions.map(question => [question.id, answerSchema(question)]),
  );
  return z.strictObject(shape, t('surveys.errors.invalidAnswer')) as z.ZodType<
    Answers,
    Answers
  >;
}
