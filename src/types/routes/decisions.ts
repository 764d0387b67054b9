export type DecisionsRoutes = {
  Resolutions: undefined;
  Resolution: { resolutionId: string };
  /** With neither, it starts a written resolution. */
  ResolutionEditor: { resolutionId?: string; agendaItemId?: string };
  ShowOfHands: { resolutionId: string };
  RollCall: { meetingId: string };
  Interests: undefined;
};
