import BedDouble from 'lucide-react-native/icons/bed-double';
import LogIn from 'lucide-react-native/icons/log-in';
import LogOut from 'lucide-react-native/icons/log-out';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@components/common/Card';
import { Icon, type Glyph } from '@components/common/Icon';
import { Inline, Stack } from '@components/common/Layout';
import { Row } from '@components/common/Row';
import { Text } from '@components/common/Text';
import type { TravelPlan } from '@domain/travel/records';
import type { RosterEntry } from '@domain/travel/roster';
import { useCards } from '@hooks/useDirectory';
import { PersonAvatar } from '@screens/account/PersonAvatar';
import { themedStyles } from '@theme/ThemeProvider';
import { GapTags } from './GapTags';
import { MODE_ICONS, planLines } from './planText';

function PlanTray({
  plan,
  zone,
}: {
  plan: TravelPlan;
  zone: string;
}): ReactElement {
  const styles = useStyles();
  const { transport, arrival, departure, hotel } = planLines(plan, zone);
  const lines: [Glyph, string | null][] = [
    [MODE_ICONS[plan.mode], transport],
    [LogIn, arrival],
    [LogOut, departure],
    [BedDouble, hotel],
    [StickyNote, plan.notes],
  ];
  return (
    <Stack gap="sm" padding="card" style={styles.tray}>
      {lines.map(([glyph, text], index) =>
        text ? (
          <Inline key={index} gap="md">
            <Icon glyph={glyph} size={16} color="goldText" />
            <Text variant="detail" selectable>
              {text}
            </Text>
          </Inline>
        ) : null,
      )}
    </Stack>
  );
}

export type RosterCardProps = { entry: RosterEntry; zone: string };

export function RosterCard({
  entry: { id, name, rsvp, plan, gaps },
  zone,
}: RosterCardProps): ReactElement {
  const { t } = useTranslation();
  const card = useCards().data?.find(({ userId }) => userId === id);
  const awaited = !plan && gaps.length === 0 && rsvp !== 'no';
  return (
    <Card
      flush
      stripe={gaps.length > 0 ? 'red' : undefined}
      testID={`traveller-${id}`}
    >
      <Row
        leading={<PersonAvatar userId={id} card={card} />}
        title={name}
        detail={[
          t(`travel.rsvp.${rsvp}`),
          awaited && t('travel.roster.noPlan'),
          plan?.notNeeded && t('travel.notNeeded'),
        ]}
      >
        <GapTags gaps={gaps} />
      </Row>
      {plan && !plan.notNeeded && <PlanTray plan={plan} zone={zone} />}
    </Card>
  );
}

const useStyles = themedStyles(colors => ({
  tray: {
    backgroundColor: colors.inset,
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
  },
}));
