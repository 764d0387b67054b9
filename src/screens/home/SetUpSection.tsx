import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Check from 'lucide-react-native/icons/check';
import FileUp from 'lucide-react-native/icons/file-up';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Stack } from '@components/common/Layout';
import { Meter } from '@components/common/Meter';
import { Row } from '@components/common/Row';
import { RowGroup } from '@components/common/RowGroup';
import { Section } from '@components/common/Section';
import { Text } from '@components/common/Text';
import { useAppNavigation } from '@hooks/useAppNavigation';
import { useSetUpProgress } from '@hooks/useSetUpProgress';

/** Leads an administrator through a new board's first steps, and goes once they are done. */
export function SetUpSection(): ReactElement | null {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const taken = useSetUpProgress();
  const steps = [
    { name: 'people', icon: UserRoundPlus, onPress: () => navigate('Invite') },
    {
      name: 'meeting',
      icon: CalendarPlus,
      onPress: () => navigate('MeetingEditor', {}),
    },
    { name: 'papers', icon: FileUp, onPress: () => navigate('Upload', {}) },
  ] as const;
  const done = steps.filter(({ name }) => taken?.[name]).length;
  if (!taken || done === steps.length) return null;

  const progress = t('home.setUp.progress', { done, all: steps.length });
  return (
    <Section title={t('home.setUp.title')}>
      <RowGroup>
        <Stack gap="sm" padding="card">
          <Text variant="title">{progress}</Text>
          <Meter fraction={done / steps.length} label={progress} />
        </Stack>
        {steps.map(({ name, ...step }) => (
          <Row
            key={name}
            compact
            tone="gold"
            {...step}
            {...t(`home.setUp.${name}`, { returnObjects: true })}
            {...(taken[name] && {
              icon: Check,
              tone: 'green',
              detail: t('common.done'),
            })}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
