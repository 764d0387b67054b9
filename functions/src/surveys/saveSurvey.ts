import { newId } from '@domain/ids';
import { Refusal } from '@domain/Refusal';
import { saveSurvey } from '@domain/surveys/contracts';
import { FLOOR } from '@domain/surveys/results';
import { ASK_DIRECTORS, ASK_EVERYONE } from '@domain/surveys/standing';
import { t } from '@domain/text';
import { boardAction, namedBoard } from '../core/action';
import { notFound } from '../core/Reader';
import { askedUserIds, openSurvey } from './opening';
import { requireDraft } from './guards';

export const saveSurveyAction = boardAction(saveSurvey, {
  allow: 'admin',
  target: (reader, input) =>
    input.surveyId
      ? reader.requireOnBoard('surveys', input.surveyId, input.boardId)
      : namedBoard(reader, input),
  audit: ({ input }) => input.title,
  async run({ work, boardId, input: { surveyId, publish, ...fields } }) {
    if (surveyId) requireDraft(await work.require('surveys', surveyId));
    if (fields.asked !== ASK_DIRECTORS && fields.asked !== ASK_EVERYONE)
      await work.requireOnBoard('committees', fields.asked, boardId);
    // The survey that it duplicates may be a draft that was deleted since.
    const previous = fields.previousId
      ? await work.get('surveys', fields.previousId)
      : null;
    if (previous && previous.boardId !== boardId) throw notFound();

    const survey = work.set('surveys', {
      ...fields,
      id: surveyId ?? newId(),
      boardId,
      previousId: previous?.id ?? null,
      opensAt: Math.max(fields.opensAt ?? 0, work.now),
      status: 'draft',
      scheduled: publish,
      askedCount: 0,
      audience: [],
    });
    if (publish) {
      if (survey.closesAt <= work.now)
        throw new Refusal(t('surveys.errors.closesInPast'), {
          field: 'closesAt',
        });
      if ((await askedUserIds(work, survey)).length < FLOOR)
        throw new Refusal(t('surveys.errors.tooFewAsked'), { field: 'asked' });
      if (survey.opensAt <= work.now) await openSurvey(work, survey);
    }
    return { surveyId: survey.id };
  },
});
