export type DecisionsRoutes = {
  Resolutions: undefined;
  Resolution: { resolutionId: string };
  Interests: undefined;
};
