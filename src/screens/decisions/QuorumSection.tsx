import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Loaded } from '@components/common/Loaded';
import { Row } from '@components/common/Row';
import { RowGroup } from '@components/common/RowGroup';
import { Section } from '@components/common/Section';
import { roomQuorum, rsvpQuorum } from '@domain/decisions/quorum';
import { rollCallText } from '@domain/decisions/wording';
import type { Meeting } from '@domain/meetings/records';
import { meetingStatusAt } from '@domain/meetings/status';
import { useAppNavigation } from '@hooks/useAppNavigation';
import { useNow } from '@hooks/useNow';
import { useTurnout } from '@hooks/useRollCall';
import { useIsAdmin } from '@hooks/useSession';
import { QuorumRow } from './QuorumRow';

export type QuorumSectionProps = { meeting: Meeting };

export function QuorumSection({ meeting }: QuorumSectionProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isAdmin = useIsAdmin();
  const begun = meetingStatusAt(meeting, useNow()) !== 'scheduled';
  const open = (): void =>
    navigation.navigate('RollCall', { meetingId: meeting.id });

  return (
    <Section title={t('decisions.quorum.title')}>
      <Loaded compact live={useTurnout(meeting)}>
        {({ electorate, attendance, rollCall }) => (
          <RowGroup>
            {meeting.status !== 'completed' && !(begun && rollCall) && (
              <QuorumRow
                basis="byRsvp"
                quorum={rsvpQuorum(electorate, attendance)}
              />
            )}
            {begun && rollCall && (
              <QuorumRow
                basis="inRoom"
                quorum={roomQuorum({ ...rollCall, ...electorate })}
              />
            )}
            <Row
              compact
              icon={ClipboardCheck}
              title={t('decisions.rollCall.title')}
              detail={
                rollCall
                  ? rollCallText(rollCall)
                  : t('decisions.rollCall.notTaken')
              }
              onPress={isAdmin || rollCall ? open : undefined}
            />
          </RowGroup>
        )}
      </Loaded>
    </Section>
  );
}
