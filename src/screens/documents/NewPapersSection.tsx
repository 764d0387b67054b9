import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '@components/common/Section';
import { useAppNavigation } from '@hooks/useAppNavigation';
import { useNewestPapers } from '@hooks/usePapers';
import { PaperGroup } from './PaperGroup';

const SHOWN = 4;

export function NewPapersSection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const seeAll = {
    label: t('common.seeAll'),
    onPress: () => navigation.navigate('Tabs', { screen: 'Documents' }),
  };
  return (
    <Section title={t('documents.newest')} action={seeAll} testID="new-papers">
      <PaperGroup papers={useNewestPapers(SHOWN)} />
    </Section>
  );
}
