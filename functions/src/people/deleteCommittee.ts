import { deleteCommittee } from '@domain/people/contracts';
import { Refusal } from '@domain/Refusal';
import { t } from '@domain/text';
import { storeMemberships } from '../access/memberships';
import { boardAction } from '../core/action';
import { lifecycles } from '../lifecycles';

export const deleteCommitteeAction = boardAction(deleteCommittee, {
  allow: 'admin',
  target: (reader, input) => reader.require('committees', input.committeeId),
  audit: ({ target }) => target.name,
  async run({ work, boardId, target: { id, name, seats } }) {
    const uses = await Promise.all(
      lifecycles.map(lifecycle => lifecycle.usesCommittee?.(work, id)),
    );
    if (uses.includes(true))
      throw new Refusal(t('people.errors.committeeInUse', { name }));
    work.delete('committees', id);
    await storeMemberships(
      work,
      boardId,
      seats.map(({ userId }) => ({ userId })),
    );
  },
});
