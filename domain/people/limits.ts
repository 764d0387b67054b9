export const CODE_DIGITS = 8;
export const INVITATION_DAYS = 14;
export const RESET_MINUTES = 30;
export const WRONG_TRIES_PER_CODE = 5;
export const WRONG_TRIES_PER_DAY = 20;
export const CODE_REQUESTS_PER_DAY = 10;

export const PASSWORD_LENGTH = { min: 10, max: 128 } as const;

export const MAX_INVITEES = 200;
export const MAX_PASTED_CHARACTERS = 100_000;
export const MAX_COMMITTEES = 100;
export const MAX_COMMITTEE_SEATS = 200;
export const MAX_QUORUM = 500;
