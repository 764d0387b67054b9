import { z } from 'zod';
import { serverAddress } from '@domain/settings';

export const settingsSchema = z.object({
  FILE_HOST_DIRECTORY: z.string().min(1),
  FILE_HOST_SECRET: z.string().min(32),
  FILE_HOST_PORT: z.coerce.number().int().default(8788),
  FILE_HOST_BIND: z.string().default('127.0.0.1'),
  GCLOUD_PROJECT: z.string().min(1),
  FIRESTORE_URL: serverAddress,
});

export type HostSettings = z.output<typeof settingsSchema>;
