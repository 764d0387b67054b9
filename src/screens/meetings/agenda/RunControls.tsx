import Check from 'lucide-react-native/icons/check';
import Gavel from 'lucide-react-native/icons/gavel';
import Play from 'lucide-react-native/icons/play';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@components/buttons/Button';
import { Inline } from '@components/common/Layout';
import { currentItem, nextItem } from '@domain/meetings/agenda';
import type { Meeting } from '@domain/meetings/records';
import type { AgendaChanges } from '@hooks/useAgendaChanges';
import { useMeetingStep } from '../useMeetingStep';

export type RunControlsProps = { meeting: Meeting; agenda: AgendaChanges };

/** The one or two taps that move a meeting along. */
export function RunControls({
  meeting,
  agenda: { items, mark },
}: RunControlsProps): ReactElement {
  const { t } = useTranslation();
  const { take, busy } = useMeetingStep(meeting);
  const current = currentItem(items);
  const next = nextItem(items);

  if (!current)
    return next ? (
      <Button
        icon={Play}
        label={t('meetings.live.begin', { position: next.position })}
        onPress={() => mark(next.id, 'discussing')}
      />
    ) : (
      <Button
        variant="navy"
        icon={Gavel}
        busy={busy}
        label={t('meetings.steps.end.action')}
        onPress={() => take('end')}
      />
    );
  return (
    <Inline wrap>
      <Button
        variant="outlined"
        label={t('meetings.item.mark.deferred')}
        onPress={() => mark(current.id, 'deferred')}
      />
      {next ? (
        <Button
          grow
          icon={SkipForward}
          label={t('meetings.live.nextItem')}
          onPress={() => mark(next.id, 'discussing')}
        />
      ) : (
        <Button
          grow
          icon={Check}
          label={t('meetings.item.mark.done')}
          onPress={() => mark(current.id, 'done')}
        />
      )}
    </Inline>
  );
}
