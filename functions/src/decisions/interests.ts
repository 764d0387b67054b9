import type { Interest } from '@domain/decisions/records';
import type { Membership } from '@domain/people/records';
import type { Reader } from '../core/Reader';

export const interestsOf = (
  reader: Reader,
  { boardId, userId }: Membership,
): Promise<Interest[]> =>
  reader.list('interests', {
    where: [
      ['boardId', '==', boardId],
      ['userId', '==', userId],
    ],
  });
