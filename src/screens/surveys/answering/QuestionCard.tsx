import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@components/common/Card';
import { ErrorText } from '@components/common/ErrorText';
import { Inline, Stack } from '@components/common/Layout';
import { Text } from '@components/common/Text';
import { Chips, toggled } from '@components/inputs/Chips';
import { useFaultRef } from '@components/inputs/FieldScroller';
import { OptionRow } from '@components/inputs/OptionRow';
import { TextBox } from '@components/inputs/TextBox';
import { optionsOf } from '@domain/surveys/answers';
import type { Answers, SurveyQuestion } from '@domain/surveys/records';

type AnswerInputProps = {
  question: SurveyQuestion;
  answer: Answers[string];
  onChange(answer: Answers[string]): void;
};

function AnswerInput({
  question,
  answer,
  onChange,
}: AnswerInputProps): ReactElement {
  if (typeof answer === 'string')
    return (
      <TextBox
        kind="paragraph"
        label={question.prompt}
        value={answer}
        onChangeText={onChange}
      />
    );

  const multiple = question.type === 'multiple';
  const pick = (position: number): void =>
    onChange(
      multiple || (!question.required && answer.includes(position))
        ? toggled(answer, position)
        : [position],
    );

  if (question.type === 'scale') {
    return (
      <Stack gap="sm">
        <Chips
          fill
          label={question.prompt}
          options={optionsOf(question).map((label, value) => ({
            label,
            value,
          }))}
          chosen={answer}
          onPress={pick}
        />
        <Inline justify="space-between" align="flex-start">
          <Text variant="caption" color="secondary">
            {question.lowLabel}
          </Text>
          <Text variant="caption" color="secondary" align="right">
            {question.highLabel}
          </Text>
        </Inline>
      </Stack>
    );
  }
  return (
    <Stack
      gap="xs"
      role={multiple ? 'group' : 'radiogroup'}
      aria-label={question.prompt}
    >
      {question.choices.map((choice, position) => (
        <OptionRow
          key={choice}
          label={choice}
          multiple={multiple}
          checked={answer.includes(position)}
          onPress={() => pick(position)}
        />
      ))}
    </Stack>
  );
}

export type QuestionCardProps = AnswerInputProps & {
  number: number;
  error?: string;
};

export function QuestionCard({
  number,
  error,
  ...input
}: QuestionCardProps): ReactElement {
  const { t } = useTranslation();
  const frame = useFaultRef(Boolean(error));
  return (
    <View ref={frame}>
      <Card stripe={error ? 'red' : undefined}>
        <Stack gap="none">
          <Text variant="title">
            {number}. {input.question.prompt}
          </Text>
          {!input.question.required && (
            <Text variant="detail" color="secondary">
              {t('surveys.builder.optional')}
            </Text>
          )}
        </Stack>
        <AnswerInput {...input} />
        <ErrorText message={error} />
      </Card>
    </View>
  );
}
