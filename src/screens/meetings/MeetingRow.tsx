import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RowCard, type RowCardProps } from '@components/common/RowCard';
import { Tag } from '@components/common/Tag';
import { Text } from '@components/common/Text';
import { meetingTime } from '@domain/meetings/meetingTime';
import type { Meeting } from '@domain/meetings/records';
import { meetingStatusAt } from '@domain/meetings/status';
import { formatInstant } from '@domain/time';
import { useNow } from '@hooks/useNow';
import { sizes } from '@theme/metrics';
import { corners } from '@theme/radius';
import { space } from '@theme/spacing';
import { themedStyles } from '@theme/ThemeProvider';
import { MEETING_TONES } from './tones';

export type MeetingRowProps = Pick<
  RowCardProps,
  'onPress' | 'stripe' | 'tint' | 'children'
> & {
  meeting: Meeting;
  boardZone: string;
  /** A last line, such as the name of its board or committee. */
  note?: string | null;
};

/** A meeting's card in a list. It needs no active board. */
export function MeetingRow({
  meeting,
  boardZone,
  note,
  children,
  ...card
}: MeetingRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const status = meetingStatusAt(meeting, useNow());
  const { day, hours } = meetingTime(meeting, boardZone);
  return (
    <RowCard
      {...card}
      title={meeting.title}
      detail={[day, hours, note]}
      leading={
        <View aria-hidden style={styles.date}>
          <Text variant="label" color="secondary">
            {formatInstant(meeting.startAt, 'month')}
          </Text>
          <Text variant="heading">
            {formatInstant(meeting.startAt, 'dayOfMonth')}
          </Text>
        </View>
      }
    >
      {status !== 'scheduled' && status !== 'completed' && (
        <Tag
          label={t(`meetings.status.${status}`)}
          tone={MEETING_TONES[status]}
        />
      )}
      {children}
    </RowCard>
  );
}

const useStyles = themedStyles(colors => ({
  date: {
    alignSelf: 'flex-start',
    alignItems: 'center',
    minWidth: sizes.tile + space.xs,
    paddingTop: space.sm,
    padding: space.xs,
    borderRadius: corners.button,
    backgroundColor: colors.navyTint,
  },
}));
