import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '@hooks/useAppNavigation';
import { useBoard } from '@hooks/useBoard';
import { Page, type PageProps } from './Page';

/** A tab's frame. The board's name in its header opens the board switcher. */
export function TabPage(props: PageProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const name = useBoard().data?.name ?? '';
  return (
    <Page
      subtitle={name}
      titleAction={{
        label: t('common.switchBoard', { name }),
        onPress: () => navigation.navigate('BoardSwitcher'),
      }}
      {...props}
    />
  );
}
