import { Refusal } from '@domain/Refusal';
import { t } from '@domain/text';
import type { AppStore } from '@store/store';

export const codeOf = (error: unknown): string =>
  String((error as { code?: unknown } | null)?.code ?? '');

export const isRefusedByRules = (error: unknown): boolean =>
  codeOf(error) === 'permission-denied';

/** The request may or may not have arrived. */
export function unreachable(cause: unknown): Refusal {
  return Object.assign(
    new Refusal(t('errors.unreachable'), { code: 'unavailable' }),
    { cause },
  );
}

export function requireOnline(store: AppStore): void {
  if (!store.getState().device.online)
    throw new Refusal(t('errors.offline'), { code: 'unavailable' });
}
