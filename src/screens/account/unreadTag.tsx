import type { ReactElement } from 'react';
import { MAX_BADGE_COUNT } from '@components/common/CountBubble';
import { Tag } from '@components/common/Tag';
import { t } from '@domain/text';

/** A row's `tag`. With nothing unread there is none, so the row keeps its chevron. */
export function unreadTag(count: number): ReactElement | undefined {
  if (count === 0) return undefined;
  const shown = count > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : count;
  return <Tag tone="red" label={t('account.unreadTag', { shown })} />;
}
