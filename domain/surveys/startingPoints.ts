import { newId } from '../ids';
import { t } from '../text';
import { addDays, dayIn, toWallTime, type Instant } from '../time';
import type { QuestionForm, SurveyForm } from './contracts';
import type { Survey } from './records';
import { ASK_DIRECTORS } from './standing';

const USUAL_DAYS_OPEN = 14;

export const TEMPLATES = ['board', 'committee', 'meeting'] as const;
export type Template = (typeof TEMPLATES)[number];

export const newQuestionId = (): string => `q${newId()}`;

export const blankQuestion = (
  changes: Partial<QuestionForm> = {},
): QuestionForm => ({
  id: newQuestionId(),
  type: 'scale',
  prompt: '',
  required: true,
  choices: '',
  lowLabel: t('surveys.builder.disagree'),
  highLabel: t('surveys.builder.agree'),
  ...changes,
});

export const blankSurvey = (
  boardId: string,
  timeZone: string,
  now: Instant,
): SurveyForm => ({
  boardId,
  surveyId: null,
  previousId: null,
  title: '',
  introduction: '',
  kind: 'survey',
  anonymous: true,
  asked: ASK_DIRECTORS,
  timeZone,
  opensAt: '',
  closesAt: `${addDays(dayIn(now, timeZone), USUAL_DAYS_OPEN)}T17:00`,
  questions: [],
  publish: true,
});

export function fromTemplate(
  blank: SurveyForm,
  template: Template,
): SurveyForm {
  const { title, scales, choice, choices, text } = t(
    `surveys.templates.${template}`,
    { returnObjects: true },
  );
  return {
    ...blank,
    title,
    kind: template === 'meeting' ? 'survey' : 'assessment',
    questions: [
      ...scales.map(prompt => blankQuestion({ prompt })),
      blankQuestion({ type: 'multiple', prompt: choice, choices }),
      blankQuestion({ type: 'text', prompt: text, required: false }),
    ],
  };
}

export function asDuplicate(
  blank: SurveyForm,
  { id, title, introduction, kind, anonymous, asked, questions }: Survey,
): SurveyForm {
  return {
    ...blank,
    title,
    kind,
    anonymous,
    asked,
    previousId: id,
    introduction: introduction ?? '',
    questions: questions.map(question => ({
      ...question,
      choices: question.choices.join('\n'),
    })),
  };
}

export function forEditing(
  blank: SurveyForm,
  draft: Survey,
  now: Instant,
): SurveyForm {
  return {
    ...asDuplicate(blank, draft),
    surveyId: draft.id,
    previousId: draft.previousId,
    opensAt:
      draft.opensAt > now ? toWallTime(draft.opensAt, blank.timeZone) : '',
    closesAt: toWallTime(draft.closesAt, blank.timeZone),
  };
}
