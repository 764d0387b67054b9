import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Tappable } from '@components/buttons/Tappable';
import { Card } from '@components/common/Card';
import { Icon } from '@components/common/Icon';
import { Inline } from '@components/common/Layout';
import { Tag } from '@components/common/Tag';
import { Text } from '@components/common/Text';
import type { AgendaItem, Meeting } from '@domain/meetings/records';
import { formatSlot } from '@domain/meetings/timetable';
import { useAppNavigation } from '@hooks/useAppNavigation';
import { usePapersById } from '@hooks/usePapers';
import { space } from '@theme/spacing';
import { dotted } from '@utils/dotted';
import { ITEM_TONES } from '../tones';
import { TimelineDisc } from './TimelineDisc';
import { usePresenterName, usePresenterWarning } from './usePresenter';

export type TimelineRowProps = {
  meeting: Meeting;
  items: AgendaItem[];
  item: AgendaItem;
  /** Beside the words, such as a menu and a drag handle. */
  controls?: ReactNode;
};

export function TimelineRow({
  meeting,
  items,
  item,
  controls,
}: TimelineRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const presenter = usePresenterName(item);
  const warning = usePresenterWarning(meeting, item);
  const count = usePapersById(item.documentIds).data?.length ?? 0;
  const byline = dotted(presenter, count > 0 && t('common.papers', { count }));

  return (
    <Inline align="stretch" testID="agenda-item">
      <TimelineDisc item={item} last={item === items.at(-1)} />
      <Card
        flush
        stripe={item.status === 'discussing' ? 'gold' : undefined}
        style={styles.card}
      >
        <Tappable
          style={styles.words}
          onPress={() =>
            navigation.navigate('AgendaItem', {
              meetingId: meeting.id,
              agendaItemId: item.id,
            })
          }
        >
          <Inline wrap>
            <Text variant="detailStrong" color="secondary">
              {formatSlot(meeting, items, item)}
            </Text>
            {item.status !== 'pending' && (
              <Tag
                tone={ITEM_TONES[item.status]}
                label={t(`meetings.agenda.status.${item.status}`)}
              />
            )}
          </Inline>
          <Text variant="title" testID="agenda-title">
            {item.title}
          </Text>
          {byline ? (
            <Text variant="detail" color="secondary">
              {byline}
            </Text>
          ) : null}
          {warning ? (
            <Inline>
              <Icon glyph={TriangleAlert} size={16} color="goldText" />
              <Text variant="detail" color="goldText">
                {warning}
              </Text>
            </Inline>
          ) : null}
        </Tappable>
        {controls}
      </Card>
    </Inline>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, flexDirection: 'row', marginBottom: space.sm },
  words: { flex: 1, gap: 2, padding: space.md },
});
