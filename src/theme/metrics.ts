export const sizes = {
  touch: 44,
  tile: 48,
  content: 720,
  dialog: 420,
  /** From this width, a list and its detail stand side by side. */
  twoPanes: 760,
  listPane: 360,
} as const;
