export const discussion = { audit: {} };
