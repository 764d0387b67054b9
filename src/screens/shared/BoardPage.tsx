import type { ReactElement } from 'react';
import { useBoard } from '@hooks/useBoard';
import { Page, type PageProps } from './Page';

/** A page that names its board, since a person may sit on several. */
export function BoardPage(props: Omit<PageProps, 'subtitle'>): ReactElement {
  return <Page subtitle={useBoard().data?.name} {...props} />;
}
