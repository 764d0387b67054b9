import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Pencil from 'lucide-react-native/icons/pencil';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@components/buttons/Button';
import { Banner } from '@components/common/Banner';
import { Card } from '@components/common/Card';
import { Hero } from '@components/common/Hero';
import { Row } from '@components/common/Row';
import { RowGroup } from '@components/common/RowGroup';
import { Scroller } from '@components/common/Scroller';
import { Section } from '@components/common/Section';
import { Text } from '@components/common/Text';
import { isOutstanding, isOverdue } from '@domain/actionItems/due';
import type { ActionItem } from '@domain/actionItems/records';
import { daysBetween } from '@domain/home/days';
import { formatDay, formatInstant } from '@domain/time';
import {
  useActionItem,
  useBoardToday,
  useMoveActionItem,
} from '@hooks/useActionItems';
import { useActionItemSource } from '@hooks/useActionItemSource';
import { useAppNavigation } from '@hooks/useAppNavigation';
import { useIsAdmin } from '@hooks/useSession';
import { PersonAvatar } from '@screens/account/PersonAvatar';
import { Page } from '@screens/shared/Page';
import { PageWhenLoaded } from '@screens/shared/PageWhenLoaded';
import type { ScreenProps } from '@typings/routes';
import { ActionItemMoves } from './ActionItemMoves';
import { useOwnerName } from './itemText';

type ItemProps = { item: ActionItem; onEdit(): void };

function OwnerAndSource({ item, onEdit }: ItemProps): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const { meeting, agendaItem } = useActionItemSource(item);
  const owner = useOwnerName(item);
  return (
    <RowGroup>
      {item.ownerUserId ? (
        <Row
          compact
          leading={<PersonAvatar userId={item.ownerUserId} size={38} />}
          title={owner}
          detail={t('actionItems.fields.owner')}
        />
      ) : (
        <Row
          compact
          icon={UserRoundPlus}
          tone="gold"
          title={owner}
          detail={t('actionItems.moves.chooseOwner')}
          onPress={onEdit}
        />
      )}
      {meeting && (
        <Row
          compact
          icon={CalendarDays}
          title={meeting.title}
          detail={t('actionItems.meetingOn', {
            date: formatInstant(meeting.startAt, 'date'),
          })}
          onPress={() => navigate('Meeting', { meetingId: meeting.id })}
        />
      )}
      {agendaItem && (
        <Row
          compact
          icon={ListOrdered}
          title={agendaItem.title}
          detail={t('actionItems.agendaItemNumber', {
            position: agendaItem.position,
          })}
          onPress={() =>
            navigate('AgendaItem', {
              meetingId: agendaItem.meetingId,
              agendaItemId: agendaItem.id,
            })
          }
        />
      )}
    </RowGroup>
  );
}

function ActionItemPage({ item, onEdit }: ItemProps): ReactElement {
  const { t } = useTranslation();
  const isAdmin = useIsAdmin();
  const today = useBoardToday();
  const { busy, moveTo } = useMoveActionItem(item);
  const { completedAt } = item;
  return (
    <Page
      title={t('actionItems.one')}
      actions={[
        isAdmin && {
          icon: Pencil,
          label: t('actionItems.edit'),
          onPress: onEdit,
        },
      ]}
      footer={
        (isAdmin || item.status !== 'cancelled') && (
          <ActionItemMoves item={item} />
        )
      }
    >
      <Scroller>
        <Hero
          status={t(`actionItems.status.${item.status}`)}
          title={item.title}
          facts={[
            {
              icon: CalendarClock,
              text: t('actionItems.due.on', {
                date: formatDay(item.dueDate, 'longDate'),
              }),
            },
            {
              icon: CircleCheck,
              text: completedAt
                ? t('actionItems.due.completed', {
                    date: formatInstant(completedAt, 'dateTime'),
                  })
                : null,
            },
          ]}
        />
        {isOverdue(item, today) && (
          <Banner
            tone="red"
            text={t('actionItems.due.daysOverdue', {
              count: daysBetween(item.dueDate, today),
            })}
          />
        )}
        <OwnerAndSource item={item} onEdit={onEdit} />
        {item.details ? (
          <Section title={t('actionItems.fields.details')}>
            <Card>
              <Text selectable>{item.details}</Text>
            </Card>
          </Section>
        ) : null}
        {isAdmin && isOutstanding(item) && (
          <Button
            variant="redOutlined"
            label={t('actionItems.moves.cancel')}
            busy={busy}
            onPress={() => moveTo('cancelled')}
          />
        )}
      </Scroller>
    </Page>
  );
}

export function ActionItemScreen({
  route: { params },
  navigation,
}: ScreenProps<'ActionItem'>): ReactNode {
  const { t } = useTranslation();
  return (
    <PageWhenLoaded
      title={t('actionItems.one')}
      live={useActionItem(params.actionItemId)}
    >
      {item => (
        <ActionItemPage
          item={item}
          onEdit={() => navigation.navigate('ActionItemEditor', params)}
        />
      )}
    </PageWhenLoaded>
  );
}
