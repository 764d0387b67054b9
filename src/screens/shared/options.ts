import type { Option } from '@components/inputs/Chips';
import type { Meeting } from '@domain/meetings/records';
import type { Committee, DirectoryCard } from '@domain/people/records';
import { formatInstant } from '@domain/time';

export const committeeOption = ({ id, name }: Committee): Option<string> => ({
  value: id,
  label: name,
});

export const meetingOption = (meeting: Meeting): Option<string> => ({
  value: meeting.id,
  label: meeting.title,
  detail: formatInstant(meeting.startAt, 'weekdayDate'),
});

export const personOption = ({
  userId,
  fullName,
  title,
}: DirectoryCard): Option<string> => ({
  value: userId,
  label: fullName ?? '',
  detail: title,
});
