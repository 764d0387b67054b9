import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Copy from 'lucide-react-native/icons/copy';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import {
  useFieldArray,
  useFormState,
  useWatch,
  type Control,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '@components/buttons/Button';
import { IconButton } from '@components/buttons/IconButton';
import { Banner } from '@components/common/Banner';
import { Row } from '@components/common/Row';
import { RowGroup } from '@components/common/RowGroup';
import { Section } from '@components/common/Section';
import { useFeedback } from '@components/modals/FeedbackProvider';
import { MenuSheet } from '@components/modals/MenuSheet';
import type { QuestionForm, SurveyForm } from '@domain/surveys/contracts';
import { blankQuestion, newQuestionId } from '@domain/surveys/startingPoints';
import { dotted } from '@utils/dotted';
import { PreviewSheet } from './PreviewSheet';
import { QuestionSheet } from './QuestionSheet';

export type QuestionsSectionProps = { control: Control<SurveyForm> };

export function QuestionsSection({
  control,
}: QuestionsSectionProps): ReactElement {
  const { t } = useTranslation();
  const { confirm } = useFeedback();
  const list = useFieldArray({ control, name: 'questions', keyName: 'rowKey' });
  const [questions, anonymous] = useWatch({
    control,
    name: ['questions', 'anonymous'],
  });
  const failure = useFormState({ control }).errors.questions;
  const error = failure?.root?.message ?? failure?.message;
  const [editing, setEditing] = useState<QuestionForm | null>(null);
  const [menuAt, setMenuAt] = useState<number | null>(null);
  const [previewing, setPreviewing] = useState(false);

  function keep(question: QuestionForm): void {
    const index = questions.findIndex(({ id }) => id === question.id);
    if (index < 0) list.append(question);
    else list.update(index, question);
  }

  async function askToDelete(index: number): Promise<void> {
    const confirmed = await confirm({
      title: t('surveys.builder.deleteQuestion'),
      message: questions[index].prompt,
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (confirmed) list.remove(index);
  }

  return (
    <Section
      title={t('surveys.builder.questions')}
      action={
        questions.length > 0 && {
          label: t('surveys.builder.preview'),
          onPress: () => setPreviewing(true),
        }
      }
    >
      <RowGroup>
        {questions.map((question, index) => (
          <Row
            key={question.id}
            compact
            title={`${index + 1}. ${question.prompt}`}
            detail={dotted(
              t(`surveys.builder.types.${question.type}`),
              t(
                question.required
                  ? 'surveys.builder.required'
                  : 'surveys.builder.optional',
              ),
            )}
            onPress={() => setEditing(question)}
            control={
              <IconButton
                icon={Ellipsis}
                label={t('surveys.builder.questionActions', {
                  number: index + 1,
                })}
                onPress={() => setMenuAt(index)}
              />
            }
          />
        ))}
      </RowGroup>
      {error ? <Banner tone="red" text={error} /> : null}
      <Button
        variant="outlined"
        icon={Plus}
        label={t('surveys.builder.addQuestion')}
        onPress={() => setEditing(blankQuestion())}
      />
      {menuAt !== null && (
        <MenuSheet
          title={questions[menuAt].prompt}
          onClose={() => setMenuAt(null)}
          items={[
            menuAt > 0 && {
              icon: ArrowUp,
              label: t('common.moveUp'),
              onPress: () => list.move(menuAt, menuAt - 1),
            },
            menuAt < questions.length - 1 && {
              icon: ArrowDown,
              label: t('common.moveDown'),
              onPress: () => list.move(menuAt, menuAt + 1),
            },
            {
              icon: Copy,
              label: t('surveys.builder.duplicate'),
              onPress: () =>
                list.insert(menuAt + 1, {
                  ...questions[menuAt],
                  id: newQuestionId(),
                }),
            },
            {
              icon: Trash,
              label: t('common.delete'),
              destructive: true,
              onPress: () => askToDelete(menuAt),
            },
          ]}
        />
      )}
      {editing && (
        <QuestionSheet
          question={editing}
          onKeep={keep}
          onClose={() => setEditing(null)}
        />
      )}
      {previewing && (
        <PreviewSheet
          questions={questions}
          anonymous={anonymous}
          onClose={() => setPreviewing(false)}
        />
      )}
    </Section>
  );
}
