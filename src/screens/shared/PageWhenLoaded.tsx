import type { ReactNode } from 'react';
import { Loaded, type LoadedProps } from '@components/common/Loaded';
import { Scroller } from '@components/common/Scroller';
import { Page } from './Page';

export type PageWhenLoadedProps<Data> = Pick<
  LoadedProps<Data>,
  'live' | 'children'
> & { title: string };

/** For a screen that needs its record before it can draw its own page, such as an editor. */
export function PageWhenLoaded<Data>({
  title,
  live,
  children,
}: PageWhenLoadedProps<Data>): ReactNode {
  if (live.data !== undefined && live.data !== null) return children(live.data);
  return (
    <Page title={title}>
      <Scroller>
        <Loaded live={live}>{() => null}</Loaded>
      </Scroller>
    </Page>
  );
}
