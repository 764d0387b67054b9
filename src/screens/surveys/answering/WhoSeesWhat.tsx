import Eye from 'lucide-react-native/icons/eye';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@components/common/Banner';

export type WhoSeesWhatProps = { anonymous: boolean };

export function WhoSeesWhat({ anonymous }: WhoSeesWhatProps): ReactElement {
  const { t } = useTranslation();
  return anonymous ? (
    <Banner
      tone="green"
      icon={ShieldCheck}
      title={t('surveys.answer.anonymousTitle')}
      text={t('surveys.answer.anonymousText')}
    />
  ) : (
    <Banner
      tone="gold"
      icon={Eye}
      title={t('surveys.answer.namedTitle')}
      text={t('surveys.answer.namedText')}
    />
  );
}
