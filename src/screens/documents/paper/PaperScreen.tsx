import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Page } from '@screens/shared/Page';
import type { ScreenProps } from '@typings/routes';
import { PaperDetail } from './PaperDetail';

export function PaperScreen({ route }: ScreenProps<'Paper'>): ReactElement {
  const { t } = useTranslation();
  return (
    <Page title={t('documents.paper.title')}>
      <PaperDetail documentId={route.params.documentId} />
    </Page>
  );
}
