import Car from 'lucide-react-native/icons/car';
import Plane from 'lucide-react-native/icons/plane';
import Route from 'lucide-react-native/icons/route';
import TrainFront from 'lucide-react-native/icons/train-front';
import type { Glyph } from '@components/common/Icon';
import { t } from '@domain/text';
import { formatDay, formatInstant } from '@domain/time';
import type { TravelMode, TravelPlan } from '@domain/travel/records';

export const MODE_ICONS: Record<TravelMode, Glyph> = {
  air: Plane,
  rail: TrainFront,
  car: Car,
  other: Route,
};

const joined = (separator: string, ...parts: (string | null)[]): string =>
  parts.filter(Boolean).join(separator);

/** Each part of a plan as a line; empty where nothing was entered. */
export function planLines(
  plan: TravelPlan,
  zone: string,
): Record<'transport' | 'arrival' | 'departure' | 'hotel', string> {
  const { arriveAt, departAt, bookingRef, checkIn, checkOut } = plan;
  const at = (instant: number): { time: string } => ({
    time: formatInstant(instant, 'dateTimeWithZone', zone),
  });
  return {
    transport: plan.notNeeded
      ? t('travel.notNeeded')
      : joined(
          ' · ',
          t(`travel.by.${plan.mode}`),
          plan.carrier,
          bookingRef && t('travel.reference', { reference: bookingRef }),
        ),
    arrival: arriveAt === null ? '' : t('travel.arrives', at(arriveAt)),
    departure: departAt === null ? '' : t('travel.departs', at(departAt)),
    hotel: joined(
      '\n',
      plan.hotelName,
      joined(
        ' · ',
        checkIn && t('travel.checksIn', { date: formatDay(checkIn) }),
        checkOut && t('travel.checksOut', { date: formatDay(checkOut) }),
      ),
    ),
  };
}
