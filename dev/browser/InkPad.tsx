import type { ReactNode } from 'react';
import type { InkPadProps } from '@typings/pageViews';

// SEAM
export function InkPad(_props: InkPadProps): ReactNode {
  return null;
}
