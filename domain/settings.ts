import { z } from 'zod';

const LOOPBACK =
  /^\w+:\/\/([^/@]*@)?(127\.0\.0\.1|localhost|\[::1\])(:\d+)?(\/|$)/;

export const isLoopback = (address: string): boolean => LOOPBACK.test(address);

/** An address that a server may call: TLS is required outside loopback. */
export const serverAddress = z
  .url()
  .refine(
    address => address.startsWith('https://') || isLoopback(address),
    'must start with https://',
  )
  .transform(address => address.replace(/\/$/, ''));

/** Stops with a message that names the first setting that is missing or wrong. */
export function readSettings<Schema extends z.ZodType>(
  schema: Schema,
  values: Record<string, string | undefined>,
): z.output<Schema> {
  const parsed = schema.safeParse(values);
  if (parsed.success) return parsed.data;
  const [{ path, message }] = parsed.error.issues;
  const name = String(path[0]);
  throw new Error(
    values[name]
      ? `The setting ${name} is not valid: ${message}`
      : `The setting ${name} is missing.`,
  );
}
