export type HomeRoutes = { AllBoards: undefined };
