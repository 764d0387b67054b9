import type { ReactElement, ReactNode } from 'react';
import { Scroller } from '@components/common/Scroller';
import type { TitleBarProps } from '@components/headers/TitleBar';
import { useLeaveGuard } from '@hooks/useLeaveGuard';
import { Page } from './Page';
import { SaveBar, type SaveBarProps } from './SaveBar';

export type FormPageProps = SaveBarProps &
  Pick<TitleBarProps, 'title' | 'subtitle' | 'actions'> & {
    children: ReactNode;
  };

/** A form that fills the screen. Leaving it with changes asks first. */
export function FormPage({
  title,
  subtitle,
  actions,
  children,
  ...saveBar
}: FormPageProps): ReactElement {
  useLeaveGuard(saveBar.form.unsaved);
  return (
    <Page
      title={title}
      subtitle={subtitle}
      actions={actions}
      footer={<SaveBar {...saveBar} />}
    >
      <Scroller tries={saveBar.form.tries}>{children}</Scroller>
    </Page>
  );
}
