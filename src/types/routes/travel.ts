export type TravelRoutes = {
  Travel: { meetingId: string };
  TravelRoster: { meetingId: string };
};
