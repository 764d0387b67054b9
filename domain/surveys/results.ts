import { isAnswered, optionsOf } from './answers';
import {
  SCALE_POINTS,
  type Survey,
  type SurveyQuestion,
  type SurveyResponse,
} from './records';

/** No result rests on fewer people, and no two results differ by fewer. */
export const FLOOR = 3;

export type QuestionResult = { questionId: string } & (
  | { kind: 'withheld' }
  | { kind: 'texts'; answered: number; texts: string[] }
  | {
      kind: 'counts';
      answered: number;
      counts: number[];
      average: number | null;
      change: number | null;
    }
);

export interface Findings {
  /** "first" is the first `covered` responses of an open survey; "frozen" keeps them after its close. */
  extent: 'tooFew' | 'mustChoose' | 'first' | 'frozen' | 'all';
  responseCount: number;
  covered: number;
  questions: QuestionResult[];
}

type Response = Pick<SurveyResponse, 'answers' | 'batch'>;
type Shuffle = (texts: string[]) => string[];

const toTenths = (figure: number): number => Math.round(figure * 10) / 10;

export const batchOf = (earlierResponses: number): number =>
  Math.floor(earlierResponses / FLOOR);

/** Closing on 4 or 5 after the first 3 were seen: the whole, less those, would be one or two people. */
export const isFrozen = (responseCount: number, seenEarly: boolean): boolean =>
  seenEarly && responseCount > FLOOR && responseCount < 2 * FLOOR;

const isShownWhileOpen = (question: SurveyQuestion): boolean =>
  question.required && question.type !== 'text';

function tally(
  question: SurveyQuestion,
  responses: Response[],
  shuffle: Shuffle,
): QuestionResult {
  const questionId = question.id;
  const given = responses
    .map(({ answers }) => answers[questionId])
    .filter(isAnswered);
  const answered = given.length;
  if (answered < FLOOR) return { questionId, kind: 'withheld' };
  if (question.type === 'text')
    return {
      questionId,
      kind: 'texts',
      answered,
      texts: shuffle(given as string[]),
    };

  const picks = (given as number[][]).flat();
  const counts = optionsOf(question).map(
    (_, position) => picks.filter(pick => pick === position).length,
  );
  const average =
    question.type === 'scale'
      ? toTenths(
          picks.reduce((sum, pick) => sum + SCALE_POINTS[pick], 0) / answered,
        )
      : null;
  return {
    questionId,
    kind: 'counts',
    answered,
    counts,
    average,
    change: null,
  };
}

/** All that an administrator may learn from the responses so far. */
export function findingsOf(
  {
    questions,
    anonymous,
    status,
  }: Pick<Survey, 'questions' | 'anonymous' | 'status'>,
  responses: Response[],
  seenEarly: boolean,
  shuffle: Shuffle,
): Findings {
  const responseCount = responses.length;
  if (responseCount < FLOOR)
    return { extent: 'tooFew', responseCount, covered: 0, questions: [] };

  const open = status === 'open';
  if (!anonymous || (!open && !isFrozen(responseCount, seenEarly))) {
    return {
      extent: 'all',
      responseCount,
      covered: responseCount,
      questions: questions.map(question => tally(question, responses, shuffle)),
    };
  }
  if (responseCount < 2 * FLOOR && !seenEarly)
    return { extent: 'mustChoose', responseCount, covered: 0, questions: [] };

  // The newest whole batch is held back, so that the final results add at least three people.
  const first = responses.filter(
    ({ batch }) => batch < Math.max(1, batchOf(responseCount) - 1),
  );
  return {
    extent: open ? 'first' : 'frozen',
    responseCount,
    covered: first.length,
    questions: (open ? questions.filter(isShownWhileOpen) : questions).map(
      question =>
        tally(
          question,
          isShownWhileOpen(question) ? first : responses,
          shuffle,
        ),
    ),
  };
}

const wordingOf = (question?: SurveyQuestion): string =>
  JSON.stringify([question?.prompt, question?.lowLabel, question?.highLabel]);

type Outcome = { asked: SurveyQuestion[]; results: QuestionResult[] };

/** Adds each average's change, where the earlier survey asked in the same words. */
export function withChanges(now: Outcome, before: Outcome): QuestionResult[] {
  const wordingIn = (
    { asked }: Outcome,
    { questionId }: QuestionResult,
  ): string => wordingOf(asked.find(({ id }) => id === questionId));
  const earlier = new Map(
    before.results.map(result => [
      wordingIn(before, result),
      result.kind === 'counts' ? result.average : null,
    ]),
  );
  return now.results.map(result => {
    const previous = earlier.get(wordingIn(now, result));
    return result.kind === 'counts' && result.average && previous
      ? { ...result, change: toTenths(result.average - previous) }
      : result;
  });
}
