import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Loaded } from '@components/common/Loaded';
import { Section } from '@components/common/Section';
import type { Meeting } from '@domain/meetings/records';
import { meetingStatusAt } from '@domain/meetings/status';
import { useAgenda, useCanEditAgenda } from '@hooks/useAgenda';
import { useAppNavigation } from '@hooks/useAppNavigation';
import { useNow } from '@hooks/useNow';
import { AgendaSummary } from './AgendaSummary';
import { Timeline } from './Timeline';

export type AgendaSectionProps = { meeting: Meeting };

export function AgendaSection({ meeting }: AgendaSectionProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const adminVerb =
    meetingStatusAt(meeting, useNow()) === 'in_progress' ? 'run' : 'edit';
  const verb = useCanEditAgenda(meeting) ? adminVerb : 'open';
  return (
    <Section
      title={t('meetings.agenda.title')}
      action={{
        label: t(`meetings.agenda.${verb}`),
        onPress: () => navigation.navigate('Agenda', { meetingId: meeting.id }),
      }}
    >
      <Loaded compact live={useAgenda(meeting.id)}>
        {items => (
          <>
            <AgendaSummary meeting={meeting} items={items} />
            {items.length > 0 && <Timeline meeting={meeting} items={items} />}
          </>
        )}
      </Loaded>
    </Section>
  );
}
