import type { Day, Instant } from '../time';

export const QUESTION_TYPES = ['scale', 'single', 'multiple', 'text'] as const;
export const SCALE_POINTS = [1, 2, 3, 4, 5];

export interface SurveyQuestion {
  id: string;
  type: (typeof QUESTION_TYPES)[number];
  prompt: string;
  required: boolean;
  /** Empty unless it is a choice. */
  choices: string[];
  /** What the ends of a scale mean. */
  lowLabel: string | null;
  highLabel: string | null;
}

/** By question: the positions of the points or choices picked, or the text written. */
export type Answers = Record<string, number[] | string>;

export interface Survey {
  id: string;
  boardId: string;
  title: string;
  introduction: string | null;
  kind: 'survey' | 'assessment';
  anonymous: boolean;
  /** "directors", "everyone", or a committee's id. */
  asked: string;
  opensAt: Instant;
  closesAt: Instant;
  status: 'draft' | 'open' | 'closed';
  /** A draft that opens by itself at `opensAt`. */
  scheduled: boolean;
  questions: SurveyQuestion[];
  /** Fixed at the opening: were it to follow a removal, it would say whether that person had answered. */
  askedCount: number;
  /** The survey that this one duplicates. */
  previousId: string | null;
  audience: string[];
}

export interface SurveyResponse {
  id: string;
  surveyId: string;
  /** A salted hash when the survey is anonymous, and otherwise the user's id. */
  respondentKey: string;
  answers: Answers;
  submittedAt: Day;
  /** Which three it arrived among, from 0. */
  batch: number;
}

export interface SurveyCompletion {
  id: string;
  boardId: string;
  surveyId: string;
  userId: string;
  submitted: boolean;
  surveyOpen: boolean;
}

/** What no client may read. A count on the survey itself would tell its listeners when each answer came. */
export interface SurveySecret {
  id: string;
  salt: string | null;
  responseCount: number;
  /** An administrator chose to see the first three responses. */
  seenEarly: boolean;
  remindedOfClose: boolean;
}

export const completionId = (surveyId: string, userId: string): string =>
  `${surveyId}_${userId}`;

export interface SurveyCollections {
  surveys: Survey;
  surveyResponses: SurveyResponse;
  surveyCompletions: SurveyCompletion;
  surveySecrets: SurveySecret;
}
