import Vote from 'lucide-react-native/icons/vote';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@components/common/Banner';
import { formatInstant } from '@domain/time';
import { useAppNavigation } from '@hooks/useAppNavigation';
import { useWaitingVotes } from '@hooks/useVotes';

export function WaitingVotesBanner(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { waiting, more } = useWaitingVotes();
  return (
    <>
      {waiting.map(({ id, title, deadline }) => (
        <Banner
          key={id}
          tone="gold"
          icon={Vote}
          title={t('decisions.waiting.title')}
          text={
            deadline === null
              ? title
              : t('decisions.waiting.until', {
                  title,
                  time: formatInstant(deadline, 'dateTime'),
                })
          }
          onPress={() =>
            navigation.navigate('Resolution', { resolutionId: id })
          }
        />
      ))}
      {more && (
        <Banner
          tone="gold"
          icon={Vote}
          text={t('decisions.waiting.more')}
          onPress={() => navigation.navigate('Resolutions')}
        />
      )}
    </>
  );
}
