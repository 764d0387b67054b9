import { canSee, meetingAudience, type Viewer } from '../access';
import type { Membership } from '../people/records';
import type { Meeting } from './records';

type Person = Pick<Membership, 'userId' | 'committeeIds'>;
type Invitees = Pick<Meeting, 'attendeeIds' | 'guestUserIds'>;

/** Whether the person belongs to the body that meets: a committee, or the whole board. */
export const sitsOn = (person: Person, committeeId: string | null): boolean =>
  committeeId === null || person.committeeIds.includes(committeeId);

/** Who attends, among the board's present people. Any other id is left out. */
export function inviteesOf(
  wanted: Invitees & Pick<Meeting, 'committeeId' | 'invitesEveryone'>,
  people: Person[],
): Invitees {
  const { committeeId, invitesEveryone, attendeeIds, guestUserIds } = wanted;
  const attendees = people.filter(
    person =>
      (committeeId !== null && guestUserIds.includes(person.userId)) ||
      (sitsOn(person, committeeId) &&
        (invitesEveryone || attendeeIds.includes(person.userId))),
  );
  return {
    attendeeIds: attendees.map(({ userId }) => userId),
    guestUserIds: attendees
      .filter(person => !sitsOn(person, committeeId))
      .map(({ userId }) => userId),
  };
}

/** Whether the person sees the meeting, or will once it is published. */
export function willSeeMeeting(
  viewer: Viewer,
  meeting: Pick<Meeting, 'committeeId' | 'guestUserIds'>,
): boolean {
  return canSee(viewer, {
    audience: meetingAudience({
      ...meeting,
      status: 'scheduled',
      publishedAt: 0,
    }),
  });
}
