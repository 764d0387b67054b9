import { renumbered } from '@domain/meetings/agenda';
import * as contracts from '@domain/meetings/contracts';
import { Refusal } from '@domain/Refusal';
import { t } from '@domain/text';
import { refreshPapers } from '../access/papers';
import { boardAction } from '../core/action';
import { onAgendaItem, requireOpenAgenda, storeChangedItems } from './agenda';

export const deleteAgendaItem = boardAction(contracts.deleteAgendaItem, {
  ...onAgendaItem,
  async run({ work, target: { meeting, items, item } }) {
    await requireOpenAgenda(work, meeting);
    const ofItem = { where: [['agendaItemId', '==', item.id]] } as const;
    const [resolutions, actionItems] = await Promise.all([
      work.list('resolutions', ofItem),
      work.list('actionItems', ofItem),
    ]);
    if (resolutions.length > 0)
      throw new Refusal(t('meetings.errors.hasResolution'));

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
