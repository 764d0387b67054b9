import type { Option } from '@components/inputs/Chips';
import type { DirectoryCard } from '@domain/people/records';

export const personOption = ({
  userId,
  fullName,
  title,
}: DirectoryCard): Option<string> => ({
  value: userId,
  label: fullName ?? '',
  detail: title,
});
