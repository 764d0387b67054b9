import Gavel from 'lucide-react-native/icons/gavel';
import PenLine from 'lucide-react-native/icons/pen-line';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowCard } from '@components/common/RowCard';
import { Tag } from '@components/common/Tag';
import type { Resolution } from '@domain/decisions/records';
import { isDecided, isWritten } from '@domain/decisions/voting';
import { numberText, tallyText } from '@domain/decisions/wording';
import { formatInstant } from '@domain/time';
import { useAppNavigation } from '@hooks/useAppNavigation';
import { useNow } from '@hooks/useNow';
import { dotted } from '@utils/dotted';
import { standingOf } from './standing';

export type ResolutionCardProps = { resolution: Resolution };

export function ResolutionCard({
  resolution,
}: ResolutionCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const standing = standingOf(resolution, useNow());
  const { id, title, status, threshold, deadline, closedAt } = resolution;
  const closedOn = closedAt === null ? null : formatInstant(closedAt, 'date');
  const closes =
    deadline !== null &&
    t('decisions.closes', { time: formatInstant(deadline, 'dateTime') });

  return (
    <RowCard
      testID="resolution"
      icon={isWritten(resolution) ? PenLine : Gavel}
      tone={standing.tone}
      stripe={status === 'open' ? 'gold' : undefined}
      title={title}
      detail={
        isDecided(resolution)
          ? [
              dotted(numberText(resolution.number), closedOn),
              tallyText(resolution.result.tally),
            ]
          : [t(`decisions.thresholds.${threshold}`), closedOn ?? closes]
      }
      tag={<Tag {...standing} />}
      onPress={() => navigation.navigate('Resolution', { resolutionId: id })}
    />
  );
}
