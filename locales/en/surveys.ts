export const surveys = { audit: {} };
