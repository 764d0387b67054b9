export type MinutesRoutes = {
  Minutes: { meetingId: string };
  MinutesText: { meetingId: string; partKey: string; heading: string };
};
