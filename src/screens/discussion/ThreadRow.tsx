import MessagesSquare from 'lucide-react-native/icons/messages-square';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowCard } from '@components/common/RowCard';
import { Text } from '@components/common/Text';
import { mentionedIn, toTyped } from '@domain/discussion/mentions';
import type { Thread } from '@domain/discussion/records';
import { unreadAmong } from '@domain/discussion/threads';
import { useAppNavigation } from '@hooks/useAppNavigation';
import { useNamesOf } from '@hooks/useCard';
import { useComments } from '@hooks/useComments';
import { useUserId } from '@hooks/useSession';
import { useDiscussed, useReadUpTo } from '@hooks/useThread';
import { unreadTag } from '@screens/account/unreadTag';

export type ThreadRowProps = Thread;

function OpenThreadRow(thread: Thread): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const comments = useComments(thread).list.data;
  const readUpTo = useReadUpTo(thread).data ?? Infinity;
  const unread = unreadAmong(comments ?? [], useUserId(), readUpTo);
  const latest = comments?.[0];
  const nameOf = useNamesOf(
    latest ? [latest.userId, ...mentionedIn(latest.text)] : [],
  );
  return (
    <RowCard
      compact
      icon={MessagesSquare}
      tone={unread.length > 0 ? 'gold' : 'navy'}
      title={t('discussion.title')}
      detail={comments?.length === 0 ? t('discussion.start') : null}
      tag={unreadTag(unread.length)}
      onPress={() => navigation.navigate('Thread', thread)}
    >
      {latest && (
        <Text variant="detail" color="secondary" numberOfLines={2}>
          {t('common.labelled', {
            label: nameOf(latest.userId),
            value: toTyped(latest.text, nameOf),
          })}
        </Text>
      )}
    </RowCard>
  );
}

/** Leads to a subject's discussion. Someone who may not read that sees nothing. */
export function ThreadRow(thread: ThreadRowProps): ReactElement | null {
  return useDiscussed(thread).data?.open ? <OpenThreadRow {...thread} /> : null;
}
