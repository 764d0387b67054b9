export const minutes = { audit: {} };
