import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Inline } from '@components/common/Layout';
import { Tag } from '@components/common/Tag';
import type { TravelGap } from '@domain/travel/gaps';

export type GapTagsProps = { gaps: TravelGap[] };

export function GapTags({ gaps }: GapTagsProps): ReactElement | null {
  const { t } = useTranslation();
  if (gaps.length === 0) return null;
  return (
    <Inline wrap gap="xs">
      {gaps.map(gap => (
        <Tag
          key={gap}
          tone="red"
          icon={TriangleAlert}
          label={t(`travel.gaps.${gap}`)}
        />
      ))}
    </Inline>
  );
}
