import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card } from '@components/common/Card';
import { Section } from '@components/common/Section';
import { ChipsField } from '@components/inputs/ChipsField';
import { DateTimeField } from '@components/inputs/DateTimeField';
import { PickerField } from '@components/inputs/PickerField';
import { TextField } from '@components/inputs/TextField';
import { saveResolution } from '@domain/decisions/contracts';
import { THRESHOLDS, type Resolution } from '@domain/decisions/records';
import { defaultThreshold, isWritten } from '@domain/decisions/voting';
import { ruleText } from '@domain/decisions/wording';
import type { AgendaItem } from '@domain/meetings/records';
import type { Board } from '@domain/people/records';
import { placeOf, toWallTime } from '@domain/time';
import { useAction } from '@hooks/useAction';
import { useAppNavigation } from '@hooks/useAppNavigation';
import { useCommittees } from '@hooks/useBoard';
import { useSchemaForm } from '@hooks/useSchemaForm';
import { LinkedPapersField } from '@screens/meetings/agenda/LinkedPapersField';
import { FormPage } from '@screens/shared/FormPage';
import { committeeOption } from '@screens/shared/options';

export type ResolutionFormProps = {
  board: Board;
  draft: Resolution | null;
  /** The item that a new resolution belongs to. */
  item: AgendaItem | null;
};

export function ResolutionForm({
  board,
  draft,
  item,
}: ResolutionFormProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const committees = useCommittees().data ?? [];
  const origin = draft ??
    item ?? { meetingId: null, title: '', documentIds: [] };
  const save = useAction(saveResolution);
  const form = useSchemaForm({
    schema: saveResolution.input,
    shared: draft !== null,
    defaults: {
      boardId: board.id,
      resolutionId: draft?.id ?? '',
      agendaItemId: item?.id ?? '',
      committeeId: draft?.committeeId ?? '',
      title: origin.title,
      text: draft?.text ?? '',
      documentIds: origin.documentIds,
      threshold: draft?.threshold ?? defaultThreshold(origin),
      deadline: draft?.deadline
        ? toWallTime(draft.deadline, board.timeZone)
        : '',
    },
    save,
    onSaved: saved =>
      draft ? navigation.goBack() : navigation.replace('Resolution', saved),
  });
  const { control } = form;
  const threshold = useWatch({ control, name: 'threshold' });

  return (
    <FormPage
      title={t(`decisions.editor.${draft ? 'edit' : 'create'}`)}
      subtitle={isWritten(origin) ? t('decisions.written') : item?.title}
      form={form}
      saveLabel={t('common.saveDraft')}
    >
      <Card>
        <TextField
          control={control}
          name="title"
          label={t('decisions.editor.title')}
        />
        <TextField
          control={control}
          name="text"
          kind="paragraph"
          label={t('decisions.editor.text')}
          placeholder={t('decisions.editor.textStart')}
        />
        <LinkedPapersField
          control={control}
          name="documentIds"
          label={t('decisions.editor.papers')}
          meetingId={origin.meetingId ?? undefined}
        />
      </Card>
      <Section title={t('decisions.editor.vote')}>
        <Card>
          <ChipsField
            control={control}
            name="threshold"
            label={t('decisions.editor.threshold')}
            hint={threshold && ruleText({ ...origin, threshold })}
            options={THRESHOLDS.map(value => ({
              value,
              label: t(`decisions.thresholds.${value}`),
            }))}
          />
          {isWritten(origin) && (
            <>
              <PickerField
                control={control}
                name="committeeId"
                label={t('decisions.editor.body')}
                options={[
                  { value: '', label: t('common.wholeBoard') },
                  ...committees.map(committeeOption),
                ]}
              />
              <DateTimeField
                control={control}
                name="deadline"
                label={t('decisions.editor.deadline')}
                hint={t('decisions.editor.deadlineHint', {
                  zone: placeOf(board.timeZone),
                })}
              />
            </>
          )}
        </Card>
      </Section>
    </FormPage>
  );
}
