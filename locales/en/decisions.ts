export const decisions = { audit: {} };
