import './stack';
import { blankQuestion, blankSurvey } from '@domain/surveys/startingPoints';
import { answerSurveyAction } from '../../functions/src/surveys/answerSurvey';
import { saveSurveyAction } from '../../functions/src/surveys/saveSurvey';
import type { Person, TestBoard } from './world';

export const surveyForm = (board: TestBoard, changes = {}) => ({
  ...blankSurvey(board.boardId, 'Europe/London', Date.now()),
  title: 'How are we doing?',
  asked: 'everyone',
  questions: [
    blankQuestion({ id: 'qScale', prompt: 'The board works well.' }),
    blankQuestion({
      id: 'qText',
      type: 'text',
      prompt: 'Anything else?',
      required: false,
    }),
  ],
  ...changes,
});

export async function openSurvey(board: TestBoard, changes = {}) {
  return (
    await saveSurveyAction.perform(
      board.admin.identity,
      surveyForm(board, changes),
    )
  ).surveyId;
}

export const answer = (
  person: Person,
  surveyId: string,
  point = 4,
  text = '',
) =>
  answerSurveyAction.perform(person.identity, {
    surveyId,
    answers: { qScale: [point - 1], qText: text },
  });
