import { isOverdue, isOutstanding } from '@domain/actionItems/due';
import type { ActionItem } from '@domain/actionItems/records';
import { t } from '@domain/text';
import { formatDay, type Day } from '@domain/time';
import { daysBetween } from '@domain/home/days';
import { useCard } from '@hooks/useCard';

export function dueText(item: ActionItem, today: Day): string {
  const daysLeft = daysBetween(today, item.dueDate);
  const date = formatDay(item.dueDate);
  if (isOverdue(item, today)) return t('actionItems.due.overdue', { date });
  if (isOutstanding(item) && daysLeft <= 1)
    return t(
      daysLeft === 0 ? 'actionItems.due.today' : 'actionItems.due.tomorrow',
    );
  return t('actionItems.due.on', { date });
}

export function useOwnerName({ ownerUserId }: ActionItem): string {
  const { data: card } = useCard(ownerUserId);
  if (!ownerUserId) return t('actionItems.unassigned');
  if (card === undefined) return '…';
  return card?.fullName ?? t('common.formerMember');
}
