import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@components/buttons/Button';
import { Card } from '@components/common/Card';
import { Section } from '@components/common/Section';
import { ChipsField } from '@components/inputs/ChipsField';
import { DateTimeField } from '@components/inputs/DateTimeField';
import { PickerField } from '@components/inputs/PickerField';
import { SwitchField } from '@components/inputs/SwitchField';
import { TextField } from '@components/inputs/TextField';
import { saveSurvey, type SurveyForm } from '@domain/surveys/contracts';
import { ASK_DIRECTORS, ASK_EVERYONE } from '@domain/surveys/standing';
import { placeOf } from '@domain/time';
import { useAction } from '@hooks/useAction';
import { useAppNavigation } from '@hooks/useAppNavigation';
import { useCommittees } from '@hooks/useBoard';
import { useSchemaForm } from '@hooks/useSchemaForm';
import { FormPage } from '@screens/shared/FormPage';
import { committeeOption } from '@screens/shared/options';
import { QuestionsSection } from './QuestionsSection';

export type BuilderFormProps = { start: SurveyForm };

export function BuilderForm({ start }: BuilderFormProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [defaults] = useState(start);
  const send = useAction(saveSurvey);
  const form = useSchemaForm({
    schema: saveSurvey.input,
    defaults,
    ask: ({ publish }) =>
      publish && t('surveys.builder.publishQuestion', { returnObjects: true }),
    save: send,
    onSaved: saved =>
      defaults.surveyId
        ? navigation.goBack()
        : navigation.replace('Survey', saved),
  });
  const { control } = form;
  const groups = [
    { value: ASK_DIRECTORS, label: t('surveys.builder.directors') },
    { value: ASK_EVERYONE, label: t('surveys.builder.everyone') },
    ...(useCommittees().data ?? []).map(committeeOption),
  ];

  function save(publish: boolean): Promise<void> {
    form.setValue('publish', publish);
    return form.submit();
  }

  return (
    <FormPage
      title={t(
        defaults.surveyId ? 'surveys.builder.edit' : 'surveys.builder.new',
      )}
      form={form}
      saveLabel={t('surveys.builder.publish')}
      onSave={() => save(true)}
      secondary={
        <Button
          grow
          variant="outlined"
          label={t('common.saveDraft')}
          disabled={form.saving}
          onPress={() => save(false)}
        />
      }
    >
      <Section title={t('surveys.builder.about')}>
        <Card>
          <TextField
            control={control}
            name="title"
            label={t('surveys.builder.title')}
          />
          <TextField
            control={control}
            name="introduction"
            kind="paragraph"
            label={t('surveys.builder.introduction')}
          />
          <ChipsField
            control={control}
            name="kind"
            label={t('surveys.builder.kind')}
            options={(['survey', 'assessment'] as const).map(value => ({
              value,
              label: t(`surveys.kinds.${value}`),
            }))}
          />
          <PickerField
            control={control}
            name="asked"
            label={t('surveys.builder.asked')}
            options={groups}
          />
          <SwitchField
            control={control}
            name="anonymous"
            label={t('surveys.anonymous')}
            hint={t('surveys.builder.anonymousHint')}
          />
        </Card>
      </Section>
      <QuestionsSection control={control} />
      <Section title={t('surveys.builder.dates')}>
        <Card>
          <DateTimeField
            optional
            control={control}
            name="opensAt"
            label={t('surveys.builder.opensAt')}
            hint={t('surveys.builder.opensHint')}
          />
          <DateTimeField
            control={control}
            name="closesAt"
            label={t('surveys.builder.closesAt')}
            hint={t('surveys.builder.zoneHint', {
              place: placeOf(defaults.timeZone),
            })}
          />
        </Card>
      </Section>
    </FormPage>
  );
}
