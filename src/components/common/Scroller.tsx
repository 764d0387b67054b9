import type { ReactElement } from 'react';
import {
  FieldScroller,
  type FieldScrollerProps,
} from '@components/inputs/FieldScroller';
import { Column } from './Layout';

export type ScrollerProps = Pick<FieldScrollerProps, 'tries' | 'children'>;

/** A page's scrolling column of cards and sections. */
export function Scroller({ tries, children }: ScrollerProps): ReactElement {
  return (
    <FieldScroller tries={tries}>
      <Column>{children}</Column>
    </FieldScroller>
  );
}
