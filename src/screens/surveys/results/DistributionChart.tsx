import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Inline, Stack } from '@components/common/Layout';
import { Meter } from '@components/common/Meter';
import { Text } from '@components/common/Text';
import { percentOf } from '@domain/percent';

export type DistributionChartProps = {
  labels: string[];
  counts: number[];
  answered: number;
};

export function DistributionChart({
  labels,
  counts,
  answered,
}: DistributionChartProps): ReactElement {
  const { t } = useTranslation();
  const most = Math.max(...counts);
  return (
    <Stack gap="sm">
      {counts.map((count, position) => (
        <Stack key={labels[position]} gap="xs" accessible>
          <Inline justify="space-between">
            <Stack grow>
              <Text variant="detail">{labels[position]}</Text>
            </Stack>
            <Text variant="detailStrong" color="secondary">
              {t('surveys.results.share', {
                count,
                percent: percentOf(count, answered),
              })}
            </Text>
          </Inline>
          <Meter
            label={labels[position]}
            fraction={count / answered}
            tone={count === most ? 'gold' : 'grey'}
          />
        </Stack>
      ))}
    </Stack>
  );
}
