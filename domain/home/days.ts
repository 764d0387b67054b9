import { DAY, type Day } from '../time';

/** Negative when `to` is the earlier. */
export const daysBetween = (from: Day, to: Day): number =>
  (Date.parse(to) - Date.parse(from)) / DAY;
