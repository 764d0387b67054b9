import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Sheet } from '@components/modals/Sheet';
import { blankAnswers } from '@domain/surveys/answers';
import { questionForm, type QuestionForm } from '@domain/surveys/contracts';
import { QuestionCard } from '../answering/QuestionCard';
import { WhoSeesWhat } from '../answering/WhoSeesWhat';

export type PreviewSheetProps = {
  questions: QuestionForm[];
  anonymous: boolean;
  onClose(): void;
};

export function PreviewSheet({
  questions,
  anonymous,
  onClose,
}: PreviewSheetProps): ReactElement {
  const { t } = useTranslation();
  const asked = questions.map(question => questionForm.parse(question));
  const [answers, setAnswers] = useState(blankAnswers(asked));
  return (
    <Sheet title={t('surveys.builder.preview')} onClose={onClose}>
      <WhoSeesWhat anonymous={anonymous} />
      {asked.map((question, index) => (
        <QuestionCard
          key={question.id}
          number={index + 1}
          question={question}
          answer={answers[question.id]}
          onChange={answer => setAnswers({ ...answers, [question.id]: answer })}
        />
      ))}
    </Sheet>
  );
}
