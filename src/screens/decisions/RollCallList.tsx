import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@components/buttons/Button';
import { Card } from '@components/common/Card';
import { Inline } from '@components/common/Layout';
import { LiveList } from '@components/common/LiveList';
import { Tag } from '@components/common/Tag';
import { Segments } from '@components/inputs/Segments';
import {
  isAttending,
  PRESENCE_BY_RSVP,
  roomQuorum,
} from '@domain/decisions/quorum';
import {
  PRESENCES,
  type Presence,
  type RollCall,
} from '@domain/decisions/records';
import type { Meeting } from '@domain/meetings/records';
import { useNameOf } from '@hooks/useDirectory';
import { useTurnout } from '@hooks/useRollCall';
import { dotted } from '@utils/dotted';
import { mapLive } from '@utils/live';
import { byName } from './byName';
import { PersonCard } from './PersonCard';
import { QuorumRow } from './QuorumRow';

type Marks = RollCall['presence'];

export type RollCallListProps = {
  meeting: Meeting;
  unsaved: Marks;
  /** Left out for those who may only look. */
  onMark?(marks: Marks): void;
};

export function RollCallList({
  meeting,
  unsaved,
  onMark,
}: RollCallListProps): ReactElement {
  const { t } = useTranslation();
  const turnout = useTurnout(meeting);
  const { electorate, rollCall, attendance } = turnout.data ?? {};
  const presence = { ...rollCall?.presence, ...unsaved };
  const voterIds = electorate?.voterIds ?? [];
  const rsvps = new Map(attendance?.map(({ userId, rsvp }) => [userId, rsvp]));
  const people = byName(
    [...meeting.attendeeIds, ...voterIds, ...Object.keys(presence)],
    useNameOf(),
  );

  function fillButton(
    label: string,
    markOf: (userId: string) => Presence | null,
  ): ReactElement {
    const marks = people.flatMap(({ id }) =>
      !presence[id] && markOf(id) ? [[id, markOf(id)]] : [],
    );
    return (
      <Button
        grow
        compact
        variant="outlined"
        label={label}
        disabled={marks.length === 0}
        onPress={() => onMark?.(Object.fromEntries(marks))}
      />
    );
  }

  function cardOf(person: (typeof people)[number]): ReactElement {
    const mark: Presence | undefined = presence[person.id];
    const standing = voterIds.includes(person.id) ? 'voter' : 'nonVoter';
    const rsvp = rsvps.get(person.id) ?? 'uninvited';
    return (
      <PersonCard
        person={person}
        detail={dotted(
          t(`decisions.rollCall.${standing}`),
          t(`decisions.rollCall.rsvp.${rsvp}`),
        )}
        tag={
          !onMark && (
            <Tag
              tone={isAttending(mark) ? 'green' : 'grey'}
              label={t(`decisions.presence.${mark ?? 'unmarked'}`)}
            />
          )
        }
      >
        {onMark && (
          <Segments
            label={person.name}
            value={mark}
            options={PRESENCES.map(value => ({
              value,
              label: t(`decisions.presence.${value}`),
            }))}
            onChange={value => onMark({ [person.id]: value })}
          />
        )}
      </PersonCard>
    );
  }

  return (
    <LiveList
      live={mapLive(turnout, () => people)}
      empty={{ icon: Users, title: t('decisions.rollCall.empty') }}
      renderItem={cardOf}
      header={
        electorate && (
          <>
            <Card flush>
              <QuorumRow
                basis="inRoom"
                quorum={roomQuorum({ ...electorate, presence })}
              />
            </Card>
            {onMark && people.some(({ id }) => !presence[id]) && (
              <Inline wrap>
                {fillButton(
                  t('decisions.rollCall.fromRsvps'),
                  id => PRESENCE_BY_RSVP[rsvps.get(id) ?? 'pending'],
                )}
                {fillButton(
                  t('decisions.rollCall.restPresent'),
                  () => 'present',
                )}
              </Inline>
            )}
          </>
        )
      }
    />
  );
}
