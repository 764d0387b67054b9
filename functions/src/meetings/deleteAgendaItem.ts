import { commentsOn } from '@domain/discussion/threads';
import { renumbered } from '@domain/meetings/agenda';
import * as contracts from '@domain/meetings/contracts';
import { refreshPapers } from '../access/papers';
import { boardAction } from '../core/action';
import { retractNotices } from '../core/notify';
import { dropItemDecisions } from '../decisions/meetingChanges';
import { onAgendaItem, requireOpenAgenda, storeChangedItems } from './agenda';

export const deleteAgendaItem = boardAction(contracts.deleteAgendaItem, {
  ...onAgendaItem,
  async run({ work, target: { meeting, items, item } }) {
    await requireOpenAgenda(work, meeting);
    await dropItemDecisions(work, item);
    const actionItems = await work.list('actionItems', {
      where: [['agendaItemId', '==', item.id]],
    });
    const comments = await work.list(
      'comments',
      commentsOn({ subjectType: 'agendaItem', subjectId: item.id }),
    );

    work.delete('agendaItems', item.id);
    storeChangedItems(
      work,
      items,
      renumbered(items.filter(other => other !== item)),
    );
    for (const actionItem of actionItems)
      work.set('actionItems', { ...actionItem, agendaItemId: null });
    for (const { id } of comments) work.delete('comments', id);
    await retractNotices(work, item.id, async () => false);
    await refreshPapers(work, item.documentIds);
  },
});
