import type { ReactNode } from 'react';
import type { SignOnBrowserProps } from '@typings/signOn';

// SEAM
export function SignOnBrowser(_props: SignOnBrowserProps): ReactNode {
  return null;
}
