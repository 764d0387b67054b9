import { z } from 'zod';
import { orBlank, requiredText, TEXT_LIMITS } from '../fields';
import { t } from '../text';

const MAX_PHONE_LENGTH = 40;

const PHONE = /^\(?\+?([ ()./-]*\d){5,17}\)?(,? ?(x|ext\.?) ?\d{1,6})?$/i;

/** An address book pastes numbers with direction marks, and spaces and hyphens of its own. */
const plainPhone = (typed: string): string =>
  typed
    .normalize('NFKC')
    .replace(/[\u200e\u200f\u202a-\u202e\u2066-\u2069]/g, '')
    .replace(/[\u2010-\u2015]/g, '-')
    .replace(/\s+/g, ' ')
    .trim();

const phone = z
  .string()
  .overwrite(plainPhone)
  .max(MAX_PHONE_LENGTH, t('validation.tooLong', { max: MAX_PHONE_LENGTH }))
  .regex(PHONE, t('account.profile.badPhone'));

/** The part of a profile that its owner writes. */
export const profileEdit = z.object({
  fullName: requiredText(TEXT_LIMITS.name).overwrite(name =>
    name.replace(/\s+/g, ' '),
  ),
  phone: orBlank(phone),
  contactVisible: z.boolean(),
});

export type ProfileEdit = z.output<typeof profileEdit>;
