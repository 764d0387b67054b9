import { z } from 'zod';
import { readSettings } from '@domain/settings';
import { openFirebase } from '@services/firebase.service';
import type { Platform } from '@typings/platform';
import { createCrashReporter } from './crashReporter';
import { authPersistence, createPhonePlatform } from './phonePlatform';

const secure = z
  .string()
  .trim()
  .regex(/^https:\/\/\S+$/, 'must start with https://');
const required = z.string().trim().min(1);

const releaseSettings = z.object({
  FIREBASE_PROJECT_ID: required,
  FIREBASE_API_KEY: required,
  FILE_HOST_URL: secure.transform(address => address.replace(/\/$/, '')),
  SENTRY_DSN: z.preprocess(value => value || undefined, secure.optional()),
});

const signOnSettings = z
  .object({
    SSO_ISSUER: secure,
    SSO_CLIENT_ID: required,
    SSO_REDIRECT_URI: secure,
    SSO_PROVIDER_ID: required,
  })
  .transform(set => ({
    issuer: set.SSO_ISSUER,
    clientId: set.SSO_CLIENT_ID,
    redirectUri: set.SSO_REDIRECT_URI,
    providerId: set.SSO_PROVIDER_ID,
  }));

export async function createReleasePlatform(
  values: Record<string, string | undefined>,
  { notifier }: Pick<Platform, 'notifier'>,
): Promise<Platform> {
  const settings = readSettings(releaseSettings, values);
  const wantsSignOn = Object.entries(values).some(
    ([name, value]) => name.startsWith('SSO_') && value,
  );
  return createPhonePlatform(settings.FILE_HOST_URL, {
    signOn: wantsSignOn ? readSettings(signOnSettings, values) : null,
    crashReporter: createCrashReporter(settings.SENTRY_DSN),
    firebase: openFirebase(
      {
        projectId: settings.FIREBASE_PROJECT_ID,
        apiKey: settings.FIREBASE_API_KEY,
      },
      authPersistence,
    ),
    notifier,
  });
}
