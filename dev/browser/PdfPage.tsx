import type { ReactNode } from 'react';
import type { PdfPageProps } from '@typings/pageViews';

// SEAM
export function PdfPage(_props: PdfPageProps): ReactNode {
  return null;
}
