import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Svg, { Rect } from 'react-native-svg';
import { Inline, Stack } from '@components/common/Layout';
import { Text } from '@components/common/Text';
import { percentOf } from '@domain/percent';
import { useColors } from '@theme/ThemeProvider';

const BAR = { height: 10, rx: 5 };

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
  const colors = useColors();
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
          <Svg width="100%" height={BAR.height} aria-hidden>
            <Rect {...BAR} width="100%" fill={colors.navyTint} />
            <Rect
              {...BAR}
              width={`${percentOf(count, answered)}%`}
              fill={count === most ? colors.gold : colors.inactive}
            />
          </Svg>
        </Stack>
      ))}
    </Stack>
  );
}
