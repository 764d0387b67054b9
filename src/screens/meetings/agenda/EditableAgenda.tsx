import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@components/buttons/Button';
import { IconButton } from '@components/buttons/IconButton';
import { Band } from '@components/common/Band';
import { Stack } from '@components/common/Layout';
import { Text } from '@components/common/Text';
import { meetingStatusAt } from '@domain/meetings/status';
import {
  formatMinutes,
  meetingMinutes,
  totalMinutes,
} from '@domain/meetings/timetable';
import { useAgendaChanges } from '@hooks/useAgendaChanges';
import { useAppNavigation } from '@hooks/useAppNavigation';
import { useNow } from '@hooks/useNow';
import { AgendaSummary } from './AgendaSummary';
import { DeferredItemsSection } from './DeferredItemsSection';
import { DragList } from './DragList';
import { ItemMenu } from './ItemMenu';
import { RunControls } from './RunControls';
import type { TimelineProps } from './Timeline';
import { TimelineRow } from './TimelineRow';

/** The administrator's agenda: written before the meeting, and run during it. */
export function EditableAgenda({
  meeting,
  items: stored,
}: TimelineProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const agenda = useAgendaChanges(meeting.id, stored);
  const [menuItemId, setMenuItemId] = useState<string | null>(null);
  const inProgress = meetingStatusAt(meeting, useNow()) === 'in_progress';
  const { items } = agenda;
  const menuItem = items.find(({ id }) => id === menuItemId);
  const add = {
    icon: Plus,
    label: t('meetings.item.add'),
    onPress: () =>
      navigation.navigate('AgendaItemEditor', { meetingId: meeting.id }),
  };

  const footer = (
    <>
      <Text variant="detail" color="secondary" align="center">
        {t('meetings.agenda.planned', {
          planned: formatMinutes(totalMinutes(items)),
          length: formatMinutes(meetingMinutes(meeting)),
        })}
      </Text>
      {inProgress && <Button compact variant="outlined" {...add} />}
      {meeting.status !== 'completed' && (
        <DeferredItemsSection meeting={meeting} items={items} />
      )}
    </>
  );

  return (
    <>
      <DragList
        items={items}
        onMove={agenda.move}
        header={<AgendaSummary meeting={meeting} items={items} />}
        footer={footer}
        renderItem={(item, handle) => (
          <TimelineRow
            meeting={meeting}
            items={items}
            item={item}
            controls={
              <Stack gap="none">
                <IconButton
                  icon={Ellipsis}
                  label={t('meetings.item.options', { title: item.title })}
                  onPress={() => setMenuItemId(item.id)}
                />
                {handle}
              </Stack>
            }
          />
        )}
      />
      <Band>
        {inProgress ? (
          <RunControls meeting={meeting} agenda={agenda} />
        ) : (
          <Button {...add} />
        )}
      </Band>
      {menuItem && (
        <ItemMenu
          meeting={meeting}
          item={menuItem}
          agenda={agenda}
          onClose={() => setMenuItemId(null)}
        />
      )}
    </>
  );
}
