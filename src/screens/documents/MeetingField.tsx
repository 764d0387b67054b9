import type { ReactElement } from 'react';
import { useWatch, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { FieldProps } from '@components/inputs/FieldFrame';
import { PickerField } from '@components/inputs/PickerField';
import { formatInstant } from '@domain/time';
import { useLinkableMeetings } from '@hooks/usePapers';
import { dotted } from '@utils/dotted';

export type MeetingFieldProps<Values extends FieldValues> = Pick<
  FieldProps<Values>,
  'control' | 'name'
>;

export function MeetingField<Values extends FieldValues>(
  field: MeetingFieldProps<Values>,
): ReactElement {
  const { t } = useTranslation();
  const chosenId: string = useWatch(field);
  const meetings = useLinkableMeetings(chosenId || null);
  const isDraft = meetings.some(
    ({ id, publishedAt }) => id === chosenId && publishedAt === null,
  );
  return (
    <PickerField
      {...field}
      label={t('documents.meeting.label')}
      hint={isDraft ? t('documents.meeting.draftHint') : undefined}
      options={[
        { value: '', label: t('documents.meeting.none') },
        ...meetings.map(({ id, title, startAt, status }) => ({
          value: id,
          label: title,
          detail: dotted(
            formatInstant(startAt, 'weekdayDate'),
            t(`meetings.status.${status}`),
          ),
        })),
      ]}
    />
  );
}
