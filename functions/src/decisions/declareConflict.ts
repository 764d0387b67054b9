import { canSee } from '@domain/access';
import * as contracts from '@domain/decisions/contracts';
import type { Declaration, Resolution } from '@domain/decisions/records';
import type { AgendaItem } from '@domain/meetings/records';
import { Refusal } from '@domain/Refusal';
import { t } from '@domain/text';
import { activeMembers, requireActiveMember } from '../access/members';
import { boardAction } from '../core/action';
import { notify } from '../core/notify';
import type { Work } from '../core/Work';
import { businessOf, storeRecusal, type Business } from './business';
import {
  declarationId,
  declarationNoticeKey,
  storeDeclaration,
} from './declarations';
import { requireMinutesUnapproved, requireVisible } from './guards';

/** Tells the administrators, and the person unless the business is still hidden from them. */
async function announce(
  work: Work,
  { home, item, place, title }: Business,
  declared: Pick<Declaration, 'boardId' | 'userId' | 'recordedBy' | 'recused'>,
): Promise<void> {
  const { boardId, userId, recordedBy, recused } = declared;
  const [members, { fullName: name }] = await Promise.all([
    activeMembers(work, boardId),
    work.require('users', userId),
  ]);
  const userIds = members
    .filter(member => member.role === 'admin' || member.userId === userId)
    .filter(member => member.userId !== recordedBy && canSee(member, home))
    .map(member => member.userId);
  await notify(work, userIds, {
    boardId,
    topic: 'decisions',
    title: t('decisions.notices.declared', { title }),
    body: t(`decisions.notices.${recused ? 'recused' : 'noted'}`, { name }),
    link: { type: item ? 'meeting' : 'resolution', id: home.id },
    aboutUserId: userId,
    key: declarationNoticeKey(place, userId),
  });
}

export const declareConflict = boardAction(contracts.declareConflict, {
  allow: 'anyMember',
  target: (reader, input): Promise<AgendaItem | Resolution> =>
    reader.require(`${input.subjectType}s` as const, input.subjectId),
  audit: ({ target, input }) => ({
    title: target.title,
    aboutUserId: input.userId,
  }),
  async run({ work, input, boardId, caller, target }) {
    const { userId, nature, recused } = input;
    const business = await businessOf(work, target);
    requireVisible(caller, business.home);
    if (userId !== caller.userId && caller.role !== 'admin')
      throw new Refusal(t('errors.adminsOnly'), { code: 'permission-denied' });
    await requireActiveMember(work, boardId, userId);
    if (target.meetingId)
      await requireMinutesUnapproved(work, target.meetingId);

    const before = await work.get(
      'declarations',
      declarationId(business.place, userId),
    );
    if (before?.recused && !recused)
      throw new Refusal(t('decisions.errors.recusalStands'));
    const declared = {
      boardId,
      userId,
      nature,
      recused,
      recordedBy: caller.userId,
      declaredAt: work.now,
    };
    storeDeclaration(work, business.place, declared);
    if (recused) await storeRecusal(work, business, userId, true);
    await announce(work, business, declared);
  },
});
