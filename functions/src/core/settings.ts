import { z } from 'zod';
import { readSettings, serverAddress } from '@domain/settings';

const schema = z.object({
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.email(),
  FILE_HOST_URL: serverAddress,
  FILE_HOST_SECRET: z.string().min(32),
});

type Settings = z.output<typeof schema>;

/** Read at the moment of use, since a deploy loads this code without its settings. */
export function setting<Name extends keyof Settings>(name: Name): string {
  return readSettings(z.object({ [name]: schema.shape[name] }), process.env)[
    name
  ] as string;
}
