import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Svg, { Circle } from 'react-native-svg';
import { Hero } from '@components/common/Hero';
import { percentOf } from '@domain/percent';
import type { Survey } from '@domain/surveys/records';
import { useColors } from '@theme/ThemeProvider';
import { summaryOf } from '../surveyWording';

const RING = { cx: 30, cy: 30, r: 25, strokeWidth: 9, fill: 'none' };
const AROUND = 2 * Math.PI * RING.r;

export type ResponseRateProps = { survey: Survey; responseCount: number };

export function ResponseRate({
  survey,
  responseCount,
}: ResponseRateProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const rate = percentOf(responseCount, survey.askedCount);
  return (
    <Hero
      title={survey.title}
      subtitle={summaryOf(survey)}
      leading={
        <Svg width={60} height={60} aria-hidden>
          <Circle {...RING} stroke={colors.glass} />
          <Circle
            {...RING}
            stroke={colors.gold}
            strokeDasharray={`${(AROUND * rate) / 100} ${AROUND}`}
            transform="rotate(-90 30 30)"
          />
        </Svg>
      }
      figures={[
        { label: t('surveys.results.responses'), value: responseCount },
        { label: t('surveys.results.asked'), value: survey.askedCount },
        { label: t('surveys.results.rate'), value: `${rate}%` },
      ]}
    />
  );
}
