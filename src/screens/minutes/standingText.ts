import type { Minutes } from '@domain/minutes/records';
import { t } from '@domain/text';
import { formatInstant } from '@domain/time';

export function standingText({
  status,
  approvedAt,
  circulatedAt,
}: Minutes): string {
  const since = approvedAt ?? circulatedAt;
  return t(`minutes.standing.${status}`, {
    date: since && formatInstant(since, 'date'),
  });
}
