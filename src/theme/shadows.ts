export const elevation = {
  card: '0 1px 3px rgba(15,23,42,0.05)',
  floating: '0 8px 24px rgba(13,38,71,0.16)',
} as const;
