import { z } from 'zod';
import { t } from './text';
import {
  isDay,
  isTimeZone,
  isWallTime,
  placeOf,
  toInstant,
  type Instant,
  type WallTime,
} from './time';

export const TEXT_LIMITS = { name: 120, title: 200, paragraph: 5000 } as const;

const trimmed = (max: number): z.ZodString =>
  z
    .string(t('validation.required'))
    .trim()
    .max(max, t('validation.tooLong', { max }));

export const requiredText = (max: number): z.ZodString =>
  trimmed(max).min(1, t('validation.required'));

/** Blank and missing both become null. */
export const optionalText = (
  max: number,
): z.ZodType<string | null, string | null | undefined> =>
  trimmed(max)
    .nullish()
    .transform(text => text || null);

/** Lets a form leave a field empty; blank and missing both become null. */
export const orBlank = <Output>(
  field: z.ZodType<Output, string>,
): z.ZodType<Output | null, string | null | undefined> =>
  z
    .string()
    .nullish()
    .transform(text => text?.trim() || null)
    .pipe(field.nullable());

export const recordId = z
  .string(t('validation.required'))
  .min(1, t('validation.required'))
  .regex(/^(?!__)[\w-]{1,200}$/, t('validation.id'));

export const listOf = <Item extends z.ZodType>(
  item: Item,
  max: number,
): z.ZodArray<Item> =>
  z
    .array(item, t('validation.required'))
    .max(max, t('validation.tooMany', { max }));

/** An id that is given twice counts once. */
export const idList = (max: number): z.ZodArray<typeof recordId> =>
  listOf(recordId, max).overwrite(ids => [...new Set(ids)]);

export const emailAddress = trimmed(254)
  .toLowerCase()
  .pipe(
    z
      .email({ pattern: z.regexes.html5Email, error: t('validation.email') })
      .regex(/@.+\./, t('validation.email')),
  );

export const timeZone = z
  .string(t('validation.timeZone'))
  .refine(isTimeZone, t('validation.timeZone'));

export const day = z
  .string(t('validation.date'))
  .refine(isDay, t('validation.date'));

export const wallTime = z
  .string(t('validation.dateTime'))
  .refine(isWallTime, t('validation.dateTime'));

const TYPED_DIGITS = /^(\d+|\d{1,3}([,\s]\d{3})+)$/;

/** As a number, or as typed into a text field: `1300`, `1,300` or `1 300`. */
export function wholeNumber(
  min: number,
  max: number,
): z.ZodType<number, number | string> {
  const error = t('validation.wholeNumber', { min, max });
  return z.preprocess(
    (value: number | string) =>
      typeof value === 'string' && TYPED_DIGITS.test(value.trim())
        ? Number(value.replace(/\D/g, ''))
        : value,
    z.int(error).min(min, error).max(max, error),
  );
}

/** For a schema's transform: the moment that a field's wall time means, or an error under that field. */
export function instantOf(
  wall: WallTime,
  zone: string,
  field: string,
  context: z.RefinementCtx,
): Instant {
  const instant = toInstant(wall, zone);
  if (instant !== null) return instant;
  context.addIssue({
    code: 'custom',
    path: [field],
    message: t('validation.skippedTime', { zone: placeOf(zone) }),
  });
  return z.NEVER;
}
