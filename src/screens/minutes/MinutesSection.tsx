import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@components/buttons/Button';
import { Card } from '@components/common/Card';
import { Loaded } from '@components/common/Loaded';
import { RowCard } from '@components/common/RowCard';
import { Section } from '@components/common/Section';
import { Tag } from '@components/common/Tag';
import { Text } from '@components/common/Text';
import type { Meeting } from '@domain/meetings/records';
import { startMinutes } from '@domain/minutes/contracts';
import type { Minutes } from '@domain/minutes/records';
import { hasStarted } from '@domain/minutes/stage';
import { useAction, useTask } from '@hooks/useAction';
import { useAppNavigation } from '@hooks/useAppNavigation';
import { useMinutes } from '@hooks/useMinutes';
import { useNow } from '@hooks/useNow';
import { useIsAdmin } from '@hooks/useSession';
import { allLive } from '@utils/live';
import { standingText } from './standingText';

const STATUS_TONES = {
  draft: 'grey',
  circulated: 'gold',
  approved: 'green',
} as const;

function MinutesCard({
  meetingId,
  minutes,
}: {
  meetingId: string;
  minutes: Minutes | null;
}): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const start = useAction(startMinutes);
  const { busy, run } = useTask();
  const open = (): void => navigate('Minutes', { meetingId });
  if (!minutes)
    return (
      <Card>
        <Text variant="detail" color="secondary">
          {t('minutes.startHint')}
        </Text>
        <Button
          variant="navy"
          icon={NotebookPen}
          label={t('minutes.start')}
          busy={busy}
          onPress={() => run(() => start({ meetingId }).then(open))}
        />
      </Card>
    );
  const tone = STATUS_TONES[minutes.status];
  return (
    <RowCard
      icon={NotebookPen}
      tone={tone}
      title={t(
        minutes.status === 'approved' ? 'minutes.approved' : 'minutes.draft',
      )}
      detail={standingText(minutes)}
      tag={
        minutes.status === 'circulated' && (
          <Tag tone={tone} label={t('minutes.status.circulated')} />
        )
      }
      onPress={open}
    />
  );
}

export type MinutesSectionProps = { meeting: Meeting };

export function MinutesSection({ meeting }: MinutesSectionProps): ReactNode {
  const { t } = useTranslation();
  const isAdmin = useIsAdmin();
  const started = hasStarted(meeting, useNow());
  const minutes = useMinutes(meeting.id);
  const circulated = minutes.data && minutes.data.status !== 'draft';
  if (!started || !(isAdmin || circulated)) return null;
  return (
    <Section title={t('minutes.title')}>
      <Loaded compact live={allLive({ minutes })}>
        {loaded => (
          <MinutesCard meetingId={meeting.id} minutes={loaded.minutes} />
        )}
      </Loaded>
    </Section>
  );
}
