import type { Day, Instant } from '../time';

/** Stored under its meeting; its id is the traveller's. */
export interface TravelPlan {
  id: string;
  boardId: string;
  meetingId: string;
  userId: string;
  arriveAt: Instant | null;
  departAt: Instant | null;
  mode: 'air' | 'rail' | 'car' | 'other';
  carrier: string | null;
  bookingRef: string | null;
  hotelName: string | null;
  checkIn: Day | null;
  checkOut: Day | null;
  notes: string | null;
}

export interface TravelCollections {
  travelPlans: TravelPlan;
}
