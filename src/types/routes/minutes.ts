export type MinutesRoutes = { Minutes: { meetingId: string } };
