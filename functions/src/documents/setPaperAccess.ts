import { setPaperAccess } from '@domain/documents/contracts';
import { widensAccess } from '@domain/documents/exposure';
import { activeMembers } from '../access/members';
import { storePaper } from '../access/papers';
import { boardAction } from '../core/action';
import { onPaper } from './onPaper';
import { checkedAccess, requireChangeable } from './placement';
import { settleExposed, standingVersions } from './versions';

export const setPaperAccessAction = boardAction(setPaperAccess, {
  ...onPaper,
  async run({ work, boardId, target, input }) {
    requireChangeable(target);
    const access = await checkedAccess(work, boardId, input);
    if (widensAccess(target, access, await activeMembers(work, boardId))) {
      const [, ...earlier] = await standingVersions(work, target.id);
      settleExposed(work, earlier, input.earlierVersions);
    }
    await storePaper(work, { ...target, ...access });
  },
});
