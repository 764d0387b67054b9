import Gavel from 'lucide-react-native/icons/gavel';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Loaded } from '@components/common/Loaded';
import { Section } from '@components/common/Section';
import type { Resolution } from '@domain/decisions/records';
import type { Live } from '@typings/live';
import { ResolutionCard } from './ResolutionCard';

export type ResolutionsSectionProps = {
  resolutions: Live<Resolution[]>;
  onAdd?(): void;
};

export function ResolutionsSection({
  resolutions,
  onAdd,
}: ResolutionsSectionProps): ReactElement | null {
  const { t } = useTranslation();
  const nothingToShow =
    resolutions.status === 'loading' || resolutions.data?.length === 0;
  if (nothingToShow && !onAdd) return null;
  return (
    <Section
      title={t('decisions.onItem.title')}
      action={onAdd && { label: t('decisions.onItem.add'), onPress: onAdd }}
    >
      <Loaded
        compact
        live={resolutions}
        empty={{
          icon: Gavel,
          title: t('decisions.onItem.empty'),
          hint: t('decisions.onItem.emptyHint'),
        }}
      >
        {all =>
          all.map(one => <ResolutionCard key={one.id} resolution={one} />)
        }
      </Loaded>
    </Section>
  );
}
