import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TabPage } from '@screens/shared/TabPage';

// SEAM
export function ActionItemsScreen(): ReactElement {
  const { t } = useTranslation();
  return <TabPage title={t('common.tabs.ActionItems')}>{null}</TabPage>;
}
