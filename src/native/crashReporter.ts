import * as Sentry from '@sentry/react-native';
import { codeOf } from '@services/failures';
import type { CrashReporter } from '@typings/platform';

/**
 * Keeps only what cannot hold anyone's words. An error's message can quote a note,
 * an answer or a code, so its type, code and stack stand in for it.
 */
function withoutText(
  event: Sentry.ErrorEvent,
  thrown: unknown,
): Sentry.ErrorEvent {
  const {
    event_id,
    timestamp,
    level,
    platform,
    release,
    dist,
    environment,
    sdk,
    debug_meta,
    contexts,
    tags,
  } = event;
  const codes = [thrown, (thrown as Error | undefined)?.cause]
    .map(codeOf)
    .filter(code => /^[a-z/_-]+$/i.test(code));
  return {
    type: undefined,
    event_id,
    timestamp,
    level,
    platform,
    release,
    dist,
    environment,
    sdk,
    debug_meta,
    tags: { source: tags?.source ?? 'unhandled' },
    contexts: { os: contexts?.os, device: { model: contexts?.device?.model } },
    exception: {
      values: event.exception?.values?.map(
        ({ type, stacktrace, mechanism }) => ({
          type,
          stacktrace,
          mechanism,
          value: codes.join(', '),
        }),
      ),
    },
  };
}

/** Without a DSN, nothing is sent. */
export function createCrashReporter(dsn: string | undefined): CrashReporter {
  if (dsn) {
    Sentry.init({
      dsn,
      sendDefaultPii: false,
      // Breadcrumbs record the labels of what was tapped, the console and addresses.
      maxBreadcrumbs: 0,
      enableAutoSessionTracking: false,
      beforeSend: (event, hint) => withoutText(event, hint.originalException),
    });
  }
  return {
    capture(error, source) {
      Sentry.captureException(error, {
        tags: { source },
        level: source === 'sync' ? 'warning' : 'error',
      });
    },
  };
}
