import type { SurveyForm } from '@domain/surveys/contracts';
import {
  blankSurvey,
  fromTemplate,
  type Template,
} from '@domain/surveys/startingPoints';
import { DAY } from '@domain/time';
import { eraseAll, transact } from '../../functions/src/core/Work';
import { answerSurveyAction } from '../../functions/src/surveys/answerSurvey';
import { closeSurveyAction } from '../../functions/src/surveys/closeSurvey';
import { saveSurveyAction } from '../../functions/src/surveys/saveSurvey';
import { as, BRIGHTWATER, HALDEN, type PersonId } from './cast';

/** Each scale's point in turn, the choices picked, and what was written. */
type Reply = [points: string, picked: number[], written?: string];

const formFor = (board: typeof HALDEN, template: Template): SurveyForm =>
  fromTemplate(blankSurvey(board.id, board.timeZone, Date.now()), template);

async function run(
  secretary: PersonId,
  form: SurveyForm,
  replies: Partial<Record<PersonId, Reply>>,
): Promise<string> {
  const { surveyId } = await saveSurveyAction.perform(as(secretary), form);
  for (const [person, [points, picked, written = '']] of Object.entries(
    replies,
  )) {
    const given = [
      ...[...points].map(point => [Number(point) - 1]),
      picked,
      written,
    ];
    await answerSurveyAction.perform(as(person as PersonId), {
      surveyId,
      answers: Object.fromEntries(
        form.questions.map(({ id }, index) => [id, given[index]]),
      ),
    });
  }
  return surveyId;
}

async function closeDaysAgo(surveyId: string, days: number): Promise<void> {
  await closeSurveyAction.perform(as('eleanor'), { surveyId });
  await transact(async work => {
    const closesAt = work.now - days * DAY;
    work.set('surveys', {
      ...(await work.require('surveys', surveyId)),
      opensAt: closesAt - 14 * DAY,
      closesAt,
    });
  });
  await eraseAll('notifications', { where: [['linkId', '==', surveyId]] });
}

async function twoAssessments(): Promise<void> {
  const assessment = formFor(HALDEN, 'board');
  const previousId = await run(
    'eleanor',
    { ...assessment, title: 'Last year’s board self-assessment' },
    {
      marcus: ['242434', [0]],
      priya: ['333444', [0, 1]],
      wei: ['242543', [2]],
    },
  );
  await closeDaysAgo(previousId, 400);
  const latest = await run(
    'eleanor',
    { ...assessment, previousId },
    {
      alasdair: [
        '444534',
        [0, 2],
        'Hold one meeting a year at a port, with time on the quayside.',
      ],
      marcus: [
        '344434',
        [0],
        'Shorter papers, each opening with the decision that is wanted.',
      ],
      priya: [
        '453424',
        [1, 2],
        'Succession deserves a full session, not the last ten minutes.',
      ],
      ines: ['344435', [2, 4]],
      dimitra: [
        '434434',
        [2],
        'Hear from customers directly before the next strategy review.',
      ],
    },
  );
  await closeDaysAgo(latest, 35);
}

export async function sampleSurveys(): Promise<void> {
  await twoAssessments();
  await run(
    'eleanor',
    {
      ...formFor(HALDEN, 'meeting'),
      title: 'Feedback on the half-year review',
    },
    { alasdair: ['445', [1]], wei: ['434', [1, 2]] },
  );
  await run('rosa', formFor(BRIGHTWATER, 'board'), { calvin: ['443544', [0]] });
}
