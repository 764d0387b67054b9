export const corners = {
  tag: 8,
  field: 10,
  button: 13,
  card: 15,
  hero: 18,
  panel: 23,
  sheet: 30,
  round: 999,
} as const;
