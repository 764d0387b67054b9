export const meetings = { audit: {} };
