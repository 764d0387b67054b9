import { z } from 'zod';
import { emailAddress } from '../fields';
import { t } from '../text';
import { CODE_DIGITS, PASSWORD_LENGTH } from './limits';

export const credentials = z.object({
  email: emailAddress,
  password: z.string().min(1, t('validation.required')),
});

export type Credentials = z.output<typeof credentials>;

export const newPassword = z
  .string(t('validation.required'))
  .min(PASSWORD_LENGTH.min, t('people.errors.shortPassword', PASSWORD_LENGTH))
  .max(PASSWORD_LENGTH.max, t('validation.tooLong', PASSWORD_LENGTH));

/** A code is pasted with the spaces, dashes or words around it. */
export const digitsOf = (typed: string): string =>
  typed.normalize('NFKC').replace(/\D/g, '');

export const mailedCode = z
  .string(t('validation.required'))
  .overwrite(digitsOf)
  .length(CODE_DIGITS, t('people.errors.codeLength', { digits: CODE_DIGITS }));
