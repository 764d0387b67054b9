import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BoardPage } from '@screens/shared/BoardPage';
import type { ScreenProps } from '@typings/routes';
import { PaperDetail } from './PaperDetail';

export function PaperScreen({ route }: ScreenProps<'Paper'>): ReactElement {
  const { t } = useTranslation();
  return (
    <BoardPage title={t('documents.paper.title')}>
      <PaperDetail documentId={route.params.documentId} />
    </BoardPage>
  );
}
