import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleSlash from 'lucide-react-native/icons/circle-slash';
import Hourglass from 'lucide-react-native/icons/hourglass';
import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@components/buttons/IconButton';
import type { Glyph } from '@components/common/Icon';
import { Inline } from '@components/common/Layout';
import { RowCard } from '@components/common/RowCard';
import { Tag } from '@components/common/Tag';
import { Text } from '@components/common/Text';
import { isOutstanding, isOverdue } from '@domain/actionItems/due';
import type { ActionItem, ActionItemStatus } from '@domain/actionItems/records';
import type { Day } from '@domain/time';
import { useMoveActionItem } from '@hooks/useActionItems';
import { useAppNavigation } from '@hooks/useAppNavigation';
import { useMeeting } from '@hooks/useMeetings';
import { useUserId } from '@hooks/useSession';
import type { Tone } from '@theme/colors';
import { dueText, useOwnerName } from './itemText';

const LOOKS: Record<ActionItemStatus | 'overdue', { icon: Glyph; tone: Tone }> =
  {
    open: { icon: ListChecks, tone: 'navy' },
    in_progress: { icon: Hourglass, tone: 'gold' },
    done: { icon: CircleCheck, tone: 'green' },
    cancelled: { icon: CircleSlash, tone: 'grey' },
    overdue: { icon: CircleAlert, tone: 'red' },
  };

function FinishButton({ item }: { item: ActionItem }): ReactElement {
  const { t } = useTranslation();
  const { busy, moveTo } = useMoveActionItem(item);
  return (
    <IconButton
      variant="tinted"
      icon={Check}
      label={t('actionItems.moves.finishNamed', { title: item.title })}
      disabled={busy}
      onPress={() => moveTo('done')}
    />
  );
}

export type ActionItemCardProps = {
  item: ActionItem;
  today: Day;
  withSource?: boolean;
};

export function ActionItemCard({
  item,
  today,
  withSource,
}: ActionItemCardProps): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const source = useMeeting(withSource ? item.meetingId : null).data;
  const mine = item.ownerUserId === useUserId();
  const overdue = isOverdue(item, today);
  return (
    <RowCard
      testID="action-item"
      {...LOOKS[overdue ? 'overdue' : item.status]}
      stripe={overdue ? 'red' : undefined}
      title={item.title}
      detail={[useOwnerName(item), source?.title]}
      control={
        mine &&
        isOutstanding(item) && <FinishButton key={item.id} item={item} />
      }
      onPress={() => navigate('ActionItem', { actionItemId: item.id })}
    >
      <Inline wrap>
        <Tag
          tone={LOOKS[item.status].tone}
          label={t(`actionItems.status.${item.status}`)}
        />
        <Text variant="detailStrong" color={overdue ? 'redText' : 'secondary'}>
          {dueText(item, today)}
        </Text>
      </Inline>
    </RowCard>
  );
}
