/** Facts on one line, without those that are missing. */
export const dotted = (
  ...facts: (string | false | null | undefined)[]
): string => facts.filter(Boolean).join(' · ');
