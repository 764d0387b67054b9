import type { CrashReporter } from '@typings/platform';

export const consoleReporter: CrashReporter = {
  capture: (error, source) =>
    console[source === 'sync' ? 'warn' : 'error'](`[${source}]`, error),
};
