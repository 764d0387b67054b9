import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '@hooks/useAppNavigation';
import { BoardPage } from './BoardPage';
import type { PageProps } from './Page';

/** A tab's frame. The board's name in its header opens the board switcher. */
export function TabPage(props: PageProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <BoardPage
      titleAction={{
        label: t('common.switchBoard'),
        onPress: () => navigation.navigate('BoardSwitcher'),
      }}
      {...props}
    />
  );
}
