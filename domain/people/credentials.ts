import { z } from 'zod';
import { emailAddress } from '../fields';
import { t } from '../text';

export const credentials = z.object({
  email: emailAddress,
  password: z.string().min(1, t('validation.required')),
});

export type Credentials = z.output<typeof credentials>;
