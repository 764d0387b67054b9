/** Raise one when older code would misread what is stored there. */
export const FORMATS = { database: 1, files: 1, device: 1 } as const;

/** The record in `meta` that gives the database's format. */
export const FORMAT_RECORD = 'format';
