import type { Declaration, Resolution } from '@domain/decisions/records';
import type { AgendaItem } from '@domain/meetings/records';
import { retractNotice } from '../access/inbox';
import type { Reader } from '../core/Reader';
import type { Work } from '../core/Work';

export type Place = Pick<
  Declaration,
  'meetingId' | 'agendaItemId' | 'resolutionId'
>;

export const placeOfItem = ({ id, meetingId }: AgendaItem): Place => ({
  meetingId,
  agendaItemId: id,
  resolutionId: null,
});

export const placeOfWritten = ({ id }: Resolution): Place => ({
  meetingId: null,
  agendaItemId: null,
  resolutionId: id,
});

export const declarationId = (place: Place, userId: string): string =>
  `${place.agendaItemId ?? place.resolutionId}_${userId}`;

export const declarationNoticeKey = (place: Place, userId: string): string =>
  `declared_${declarationId(place, userId)}`;

export const declarationsOn = (
  reader: Reader,
  field: 'agendaItemId' | 'resolutionId',
  id: string,
): Promise<Declaration[]> =>
  reader.list('declarations', { where: [[field, '==', id]] });

export function storeDeclaration(
  work: Work,
  place: Place,
  declaration: Omit<Declaration, 'id' | keyof Place>,
): void {
  work.set('declarations', {
    ...declaration,
    ...place,
    id: declarationId(place, declaration.userId),
  });
}

/** Its notice goes with it. Lifting a recusal that it made is for the caller. */
export function dropDeclaration(
  work: Work,
  declared: Declaration,
): Promise<void> {
  work.delete('declarations', declared.id);
  return retractNotice(
    work,
    (declared.meetingId ?? declared.resolutionId) as string,
    declarationNoticeKey(declared, declared.userId),
  );
}
