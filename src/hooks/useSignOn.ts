import { useState } from 'react';
import { Refusal } from '@domain/Refusal';
import { t } from '@domain/text';
import { startSignOn, type SignOnProof } from '@services/openId.service';
import type { SignOnBrowserProps } from '@typings/signOn';
import { useTask } from './useAction';
import { usePlatform } from './usePlatform';

export type { SignOnProof };

export type SignOnVisit = SignOnBrowserProps & { onClose(): void };

interface SignOn {
  busy: boolean;
  /** The provider's pages, while they should be on screen. */
  visit: SignOnVisit | null;
  /** Closing the provider's pages ends it quietly. */
  start(withProof: (proof: SignOnProof) => Promise<unknown>): void;
}

/** Null where the installation has no single sign-on. */
export function useSignOn(): SignOn | null {
  const { signOn: settings } = usePlatform();
  const { busy, run } = useTask();
  const [visit, setVisit] = useState<SignOnVisit | null>(null);
  if (!settings) return null;

  const redirectFrom = (url: string): Promise<string | null> =>
    new Promise<string | null>((resolve, reject) =>
      setVisit({
        url,
        redirectUri: settings.redirectUri,
        onRedirect: resolve,
        onClose: () => resolve(null),
        onError: () => reject(new Refusal(t('people.signIn.unreachable'))),
      }),
    ).finally(() => setVisit(null));

  return {
    busy,
    visit,
    start: withProof =>
      run(async () => {
        const attempt = await startSignOn(settings);
        const redirect = await redirectFrom(attempt.url);
        if (redirect) await withProof(await attempt.finish(redirect));
      }),
  };
}
