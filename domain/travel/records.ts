import type { Day, Instant } from '../time';

export const TRAVEL_MODES = ['air', 'rail', 'car', 'other'] as const;
export type TravelMode = (typeof TRAVEL_MODES)[number];

/** Stored under its meeting; its id is the traveller's. */
export interface TravelPlan {
  id: string;
  boardId: string;
  meetingId: string;
  userId: string;
  /** "I need no travel", which counts as a plan. */
  notNeeded: boolean;
  arriveAt: Instant | null;
  departAt: Instant | null;
  mode: TravelMode;
  carrier: string | null;
  bookingRef: string | null;
  hotelName: string | null;
  checkIn: Day | null;
  checkOut: Day | null;
  notes: string | null;
}

export type Arrangements = Omit<
  TravelPlan,
  'id' | 'boardId' | 'meetingId' | 'userId'
>;

export interface TravelCollections {
  travelPlans: TravelPlan;
}
