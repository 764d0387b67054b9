import { renumbered } from '@domain/meetings/agenda';
import * as contracts from '@domain/meetings/contracts';
import { refreshPapers } from '../access/papers';
import { boardAction } from '../core/action';
import { dropItemDecisions } from '../decisions/meetingChanges';
import { dropThread } from '../discussion/dropThread';
import { onAgendaItem, requireOpenAgenda, storeChangedItems } from './agenda';

export const deleteAgendaItem = boardAction(contracts.deleteAgendaItem, {
  ...onAgendaItem,
  async run({ work, target: { meeting, items, item } }) {
    await requireOpenAgenda(work, meeting);
    await dropItemDecisions(work, item);
    const actionItems = await work.list('actionItems', {
      where: [['agendaItemId', '==', item.id]],
    });
    await dropThread(work, { subjectType: 'agendaItem', subjectId: item.id });

    work.delete('agendaItems', item.id);
    storeChangedItems(
      work,
      items,
      renumbered(items.filter(other => other !== item)),
    );
    for (const actionItem of actionItems)
      work.set('actionItems', { ...actionItem, agendaItemId: null });

    await refreshPapers(work, item.documentIds);
  },
});
