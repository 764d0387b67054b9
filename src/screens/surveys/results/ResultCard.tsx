import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@components/common/Card';
import { Inline, Stack } from '@components/common/Layout';
import { Tag } from '@components/common/Tag';
import { Text } from '@components/common/Text';
import { optionsOf } from '@domain/surveys/answers';
import { SCALE_POINTS, type SurveyQuestion } from '@domain/surveys/records';
import type { QuestionResult } from '@domain/surveys/results';
import { dotted } from '@utils/dotted';
import { DistributionChart } from './DistributionChart';

export type ResultCardProps = {
  number: number;
  question: SurveyQuestion;
  result: QuestionResult;
};

function labelsOf(question: SurveyQuestion): string[] {
  const ends: Record<number, string | null> =
    question.type === 'scale'
      ? { 0: question.lowLabel, [SCALE_POINTS.length - 1]: question.highLabel }
      : {};
  return optionsOf(question).map((option, position) =>
    ends[position] ? dotted(option, ends[position]) : option,
  );
}

function Average({
  average,
  change,
}: {
  average: number;
  change: number | null;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Inline wrap>
      <Text variant="display">{average.toFixed(1)}</Text>
      <Text variant="detail" color="secondary">
        {t('surveys.results.outOf', { max: SCALE_POINTS.length })}
      </Text>
      {change !== null && (
        <Tag
          tone={change > 0 ? 'green' : change < 0 ? 'red' : 'grey'}
          label={t('surveys.results.change', {
            change: `${change < 0 ? '−' : '+'}${Math.abs(change).toFixed(1)}`,
          })}
        />
      )}
    </Inline>
  );
}

export function ResultCard({
  number,
  question,
  result,
}: ResultCardProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <Stack gap="none">
        <Text variant="title">
          {number}. {question.prompt}
        </Text>
        <Text variant="detail" color="secondary">
          {result.kind === 'withheld'
            ? t('surveys.results.tooFew')
            : t('surveys.results.answers', { count: result.answered })}
        </Text>
      </Stack>
      {result.kind === 'counts' && result.average !== null && (
        <Average average={result.average} change={result.change} />
      )}
      {result.kind === 'counts' && (
        <DistributionChart
          labels={labelsOf(question)}
          counts={result.counts}
          answered={result.answered}
        />
      )}
      {result.kind === 'texts' &&
        result.texts.map((text, index) => (
          <Card key={index} tint="grey">
            <Text>{text}</Text>
          </Card>
        ))}
    </Card>
  );
}
