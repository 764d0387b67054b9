export const actionItems = { audit: {} };
