import { mentionOf } from '@domain/discussion/mentions';
import { HOUR, MINUTE } from '@domain/time';
import { postAnnouncementAction } from '../../functions/src/discussion/postAnnouncement';
import { storeComment } from '../fixtures/discussion';
import {
  as,
  BRIGHTWATER,
  COMMITTEES,
  HALDEN,
  titled,
  TITLES,
  type PersonId,
} from './cast';

const BETWEEN_COMMENTS = HOUR + 7 * MINUTE;

async function discuss(
  title: string,
  remarks: [PersonId, string][],
): Promise<void> {
  const { id: subjectId, boardId } = await titled('documents', title);
  for (const [index, [userId, text]] of remarks.entries()) {
    const createdAt =
      Date.now() - (remarks.length - 1 - index) * BETWEEN_COMMENTS;
    await storeComment({
      boardId,
      subjectType: 'document',
      subjectId,
      userId,
      text,
      createdAt,
    });
  }
}

export async function sampleDiscussion(): Promise<void> {
  await Promise.all([
    discuss(TITLES.budget, [
      [
        'priya',
        `The revised plan brings £3.5m of North Quay spending into the first year. ${mentionOf('tomas')}, what does that do to our headroom?`,
      ],
      [
        'tomas',
        'Net debt ends the year at 1.8 times earnings, up from 1.7. The Board’s own limit is 2.75, and the three-year total is unchanged.',
      ],
      [
        'alasdair',
        `Thank you both. ${mentionOf('marcus')}, you have seen a piling programme slip before. Would you open the questions on this?`,
      ],
    ]),
    postAnnouncementAction.perform(as('eleanor'), {
      boardId: HALDEN.id,
      committeeId: null,
      title: 'Site visit to North Quay',
      text: 'After the next board meeting, the harbour master will take us round North Quay by launch. Allow an hour, and bring flat shoes; we will provide hard hats and jackets.',
    }),
    postAnnouncementAction.perform(as('eleanor'), {
      boardId: HALDEN.id,
      committeeId: COMMITTEES.audit,
      title: 'Private session with the auditors',
      text: 'The external auditors will meet the committee without management for the last twenty minutes of the year-end planning meeting.',
    }),
    postAnnouncementAction.perform(as('rosa'), {
      boardId: BRIGHTWATER.id,
      committeeId: null,
      title: 'Please review your register of interests',
      text: 'Our annual filing is due next month. Please check your entries under More, Interests, and add any new appointments.',
    }),
  ]);
}
