import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Scroller } from '@components/common/Scroller';
import { Page } from '@screens/shared/Page';
import { SavedPapersSection } from './storage/SavedPapersSection';
import { UnsentSection } from './storage/UnsentSection';

export function StorageScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Page title={t('reader.storage.title')}>
      <Scroller>
        <SavedPapersSection />
        <UnsentSection />
      </Scroller>
    </Page>
  );
}
