import { randomBytes } from 'node:crypto';
import { canSee } from '@domain/access';
import {
  completionId,
  type Survey,
  type SurveyCompletion,
} from '@domain/surveys/records';
import { isAsked, surveyAudience } from '@domain/surveys/standing';
import { t } from '@domain/text';
import { DAY, formatInstant } from '@domain/time';
import { activeMembers } from '../access/members';
import { notify } from '../core/notify';
import type { Work } from '../core/Work';

export const REMIND_BEFORE_CLOSE = 2 * DAY;

export async function askedUserIds(
  work: Work,
  survey: Survey,
): Promise<string[]> {
  return (await activeMembers(work, survey.boardId))
    .filter(member => isAsked(survey, member))
    .map(({ userId }) => userId);
}

export const completionsOf = (
  work: Work,
  survey: Survey,
): Promise<SurveyCompletion[]> =>
  work.list('surveyCompletions', { where: [['surveyId', '==', survey.id]] });

export async function tellThoseYetToAnswer(
  work: Work,
  survey: Survey,
  news: 'opened' | 'reminder',
): Promise<void> {
  const [board, members, completions] = await Promise.all([
    work.require('boards', survey.boardId),
    activeMembers(work, survey.boardId),
    completionsOf(work, survey),
  ]);
  const waiting = members.filter(
    member =>
      canSee(member, survey) &&
      completions.some(
        ({ userId, submitted }) => userId === member.userId && !submitted,
      ),
  );
  await notify(
    work,
    waiting.map(({ userId }) => userId),
    {
      boardId: survey.boardId,
      topic: 'surveys',
      key: `survey-${survey.id}`,
      title: t(`surveys.notice.${news}`, { title: survey.title }),
      body: t('surveys.notice.body', {
        when: formatInstant(
          survey.closesAt,
          'dateTimeWithZone',
          board.timeZone,
        ),
      }),
      link: { type: 'survey', id: survey.id },
    },
  );
}

export async function openSurvey(work: Work, draft: Survey): Promise<void> {
  const { id: surveyId, boardId } = draft;
  const userIds = await askedUserIds(work, draft);
  const survey = work.set('surveys', {
    ...draft,
    status: 'open',
    scheduled: false,
    askedCount: userIds.length,
    audience: surveyAudience(draft),
  });
  work.set('surveySecrets', {
    id: surveyId,
    salt: survey.anonymous ? randomBytes(32).toString('hex') : null,
    responseCount: 0,
    seenEarly: false,
    remindedOfClose: survey.closesAt - work.now <= REMIND_BEFORE_CLOSE,
  });
  for (const userId of userIds) {
    work.set('surveyCompletions', {
      id: completionId(surveyId, userId),
      boardId,
      surveyId,
      userId,
      submitted: false,
      surveyOpen: true,
    });
  }
  await tellThoseYetToAnswer(work, survey, 'opened');
}
