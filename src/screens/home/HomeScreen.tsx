import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TabPage } from '@screens/shared/TabPage';

// SEAM
export function HomeScreen(): ReactElement {
  const { t } = useTranslation();
  return <TabPage title={t('common.tabs.Home')}>{null}</TabPage>;
}
