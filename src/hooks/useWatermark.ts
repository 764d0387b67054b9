import { formatInstant, MINUTE } from '@domain/time';
import { useBoard } from './useBoard';
import { useCard } from './useCard';
import { useNow } from './useNow';
import { useUserId } from './useSession';

/** The reader's name and the date; null only when the board is known to have turned it off. */
export function useWatermark(): string | null {
  const name = useCard(useUserId()).data?.fullName;
  const date = formatInstant(useNow(MINUTE), 'date');
  if (useBoard().data?.watermark === false) return null;
  return name ? `${name} · ${date}` : date;
}
