import CalendarX from 'lucide-react-native/icons/calendar-x';
import Copy from 'lucide-react-native/icons/copy';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Gavel from 'lucide-react-native/icons/gavel';
import Pencil from 'lucide-react-native/icons/pencil';
import Play from 'lucide-react-native/icons/play';
import Send from 'lucide-react-native/icons/send';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@components/buttons/Button';
import { IconButton } from '@components/buttons/IconButton';
import { Banner } from '@components/common/Banner';
import { Inline } from '@components/common/Layout';
import { MenuSheet } from '@components/modals/MenuSheet';
import type { Meeting } from '@domain/meetings/records';
import { statusAfter } from '@domain/meetings/status';
import { useAppNavigation } from '@hooks/useAppNavigation';
import { useNow } from '@hooks/useNow';
import { useMeetingStep } from './useMeetingStep';

const FORWARD_STEPS = [
  { step: 'publish', icon: Send, variant: 'main' },
  { step: 'start', icon: Play, variant: 'navy' },
  { step: 'end', icon: Gavel, variant: 'navy' },
] as const;

export type MeetingControlsProps = { meeting: Meeting };

/** What an administrator can do with a meeting in its present state. */
export function MeetingControls({
  meeting,
}: MeetingControlsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const now = useNow();
  const { take, busy } = useMeetingStep(meeting);
  const [menuOpen, setMenuOpen] = useState(false);
  const next = FORWARD_STEPS.find(({ step }) =>
    statusAfter(meeting, step, now),
  );
  const duplicate = {
    label: t('meetings.duplicate'),
    icon: Copy,
    onPress: () =>
      navigation.navigate('MeetingEditor', { duplicateOf: meeting.id }),
  };
  if (!next) return <Button compact variant="outlined" {...duplicate} />;

  return (
    <>
      {meeting.status === 'draft' && (
        <Banner icon={EyeOff} text={t('meetings.draftNote')} />
      )}
      <Inline>
        <Button
          grow
          compact
          busy={busy}
          variant={next.variant}
          icon={next.icon}
          label={t(`meetings.steps.${next.step}.action`)}
          onPress={() => take(next.step)}
        />
        <IconButton
          variant="tinted"
          icon={Pencil}
          label={t('meetings.editor.edit')}
          onPress={() =>
            navigation.navigate('MeetingEditor', { meetingId: meeting.id })
          }
        />
        <IconButton
          variant="tinted"
          icon={Ellipsis}
          label={t('common.moreActions')}
          onPress={() => setMenuOpen(true)}
        />
      </Inline>
      {menuOpen && (
        <MenuSheet
          title={meeting.title}
          onClose={() => setMenuOpen(false)}
          items={[
            duplicate,
            statusAfter(meeting, 'cancel', now) && {
              label: t('meetings.steps.cancel.action'),
              icon: CalendarX,
              destructive: true,
              onPress: () => take('cancel'),
            },
          ]}
        />
      )}
    </>
  );
}
