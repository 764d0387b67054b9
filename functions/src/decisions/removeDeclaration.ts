import * as contracts from '@domain/decisions/contracts';
import type { Resolution } from '@domain/decisions/records';
import { Refusal } from '@domain/Refusal';
import { t } from '@domain/text';
import { boardAction } from '../core/action';
import { businessOf, storeRecusal } from './business';
import { dropDeclaration } from './declarations';
import { requireMinutesUnapproved } from './guards';

const restsOnRecusal = (
  { status, voterIds, result }: Resolution,
  userId: string,
): boolean =>
  (status === 'open' ? voterIds : (result?.recusedIds ?? [])).includes(userId);

/** For a declaration made in error. */
export const removeDeclaration = boardAction(contracts.removeDeclaration, {
  allow: 'admin',
  async target(reader, { declarationId }) {
    const declared = await reader.require('declarations', declarationId);
    const subject = await (declared.agendaItemId
      ? reader.require('agendaItems', declared.agendaItemId)
      : reader.require('resolutions', declared.resolutionId as string));
    return { ...declared, subject };
  },
  audit: ({ target }) => ({
    title: target.subject.title,
    aboutUserId: target.userId,
  }),
  async run({ work, target }) {
    const { meetingId, userId, recused, subject } = target;
    if (meetingId) await requireMinutesUnapproved(work, meetingId);
    await dropDeclaration(work, target);
    if (!recused) return;
    const business = await businessOf(work, subject);
    if (business.resolutions.some(vote => restsOnRecusal(vote, userId)))
      throw new Refusal(t('decisions.errors.recusalInUse'));
    await storeRecusal(work, business, userId, false);
  },
});
