import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DateTimeField } from '@components/inputs/DateTimeField';
import { extendSurvey } from '@domain/surveys/contracts';
import type { Survey } from '@domain/surveys/records';
import { placeOf, toWallTime } from '@domain/time';
import { useAction } from '@hooks/useAction';
import { useBoardTimeZone } from '@hooks/useBoard';
import { useSchemaForm } from '@hooks/useSchemaForm';
import { FormSheet } from '@screens/shared/FormSheet';

export type ExtendSheetProps = { survey: Survey; onClose(): void };

export function ExtendSheet({
  survey,
  onClose,
}: ExtendSheetProps): ReactElement {
  const { t } = useTranslation();
  const timeZone = useBoardTimeZone();
  const form = useSchemaForm({
    schema: extendSurvey.input,
    defaults: {
      surveyId: survey.id,
      timeZone,
      closesAt: toWallTime(survey.closesAt, timeZone),
    },
    save: useAction(extendSurvey),
    onSaved: onClose,
  });
  return (
    <FormSheet title={t('surveys.manage.extend')} form={form} onClose={onClose}>
      <DateTimeField
        control={form.control}
        name="closesAt"
        label={t('surveys.builder.closesAt')}
        hint={t('surveys.builder.zoneHint', { place: placeOf(timeZone) })}
      />
    </FormSheet>
  );
}
