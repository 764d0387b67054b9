export const reader = { audit: {} };
