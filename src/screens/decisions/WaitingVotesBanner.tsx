import Vote from 'lucide-react-native/icons/vote';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@components/common/Banner';
import { Icon } from '@components/common/Icon';
import { RowCard } from '@components/common/RowCard';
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
        <RowCard
          key={id}
          tint="gold"
          stripe="gold"
          leading={<Icon glyph={Vote} size={24} color="goldText" />}
          title={t('decisions.waiting.title')}
          detail={[
            title,
            deadline === null
              ? t('decisions.notices.voteNow')
              : t('decisions.closes', {
                  time: formatInstant(deadline, 'dateTime'),
                }),
          ]}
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
