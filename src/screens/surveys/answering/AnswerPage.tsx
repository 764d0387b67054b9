import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Meter } from '@components/common/Meter';
import { Scroller } from '@components/common/Scroller';
import { Text } from '@components/common/Text';
import {
  answersSchema,
  blankAnswers,
  isAnswered,
} from '@domain/surveys/answers';
import { answerSurvey } from '@domain/surveys/contracts';
import type { Answers, Survey } from '@domain/surveys/records';
import { useAction } from '@hooks/useAction';
import { useDeviceValue } from '@hooks/useDeviceValue';
import { useLeaveGuard } from '@hooks/useLeaveGuard';
import { useSchemaForm } from '@hooks/useSchemaForm';
import { Page } from '@screens/shared/Page';
import { SaveBar } from '@screens/shared/SaveBar';
import { QuestionCard } from './QuestionCard';
import { WhoSeesWhat } from './WhoSeesWhat';

export type AnswerPageProps = { survey: Survey; children: ReactNode };

export function AnswerPage({
  survey,
  children,
}: AnswerPageProps): ReactElement {
  const { t } = useTranslation();
  const send = useAction(answerSurvey);
  const [draft, keepDraft] = useDeviceValue<Answers>(`survey-${survey.id}`);
  const [draftIsSafe, setDraftIsSafe] = useState(true);
  const form = useSchemaForm({
    schema: answersSchema(survey.questions),
    defaults: { ...blankAnswers(survey.questions), ...draft },
    ask: () => t('surveys.answer.sendQuestion', { returnObjects: true }),
    save: answers =>
      send({ surveyId: survey.id, answers }).then(() => keepDraft(null)),
  });

  useLeaveGuard(!draftIsSafe);
  const { watch } = form;
  useEffect(
    () =>
      watch(
        (answers, { name }) =>
          name && setDraftIsSafe(keepDraft({ ...answers } as Answers)),
      ).unsubscribe,
    [watch, keepDraft],
  );

  const done = Object.values(draft ?? {}).filter(isAnswered).length;
  const progress = t('surveys.answer.progress', {
    done,
    total: survey.questions.length,
  });
  const footer = (
    <>
      <Meter fraction={done / survey.questions.length} label={progress} />
      <Text
        variant="caption"
        color={draftIsSafe ? 'secondary' : 'redText'}
        maxFontSizeMultiplier={1.4}
      >
        {progress}.{' '}
        {t(
          draftIsSafe
            ? 'surveys.answer.draftKept'
            : 'surveys.answer.draftNotKept',
        )}
      </Text>
      <SaveBar form={form} saveLabel={t('surveys.answer.send')} />
    </>
  );

  return (
    <Page title={t(`surveys.kinds.${survey.kind}`)} footer={footer}>
      <Scroller tries={form.tries}>
        {children}
        <WhoSeesWhat anonymous={survey.anonymous} />
        {survey.questions.map((question, index) => (
          <Controller
            key={question.id}
            control={form.control}
            name={question.id}
            render={({ field, fieldState }) => (
              <QuestionCard
                number={index + 1}
                question={question}
                answer={field.value}
                onChange={field.onChange}
                error={fieldState.error?.message}
              />
            )}
          />
        ))}
      </Scroller>
    </Page>
  );
}
