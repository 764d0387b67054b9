export const documents = { audit: {} };
