import { useEffect, type ReactElement, type ReactNode } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card } from '@components/common/Card';
import { Section } from '@components/common/Section';
import { DateTimeField } from '@components/inputs/DateTimeField';
import { TimeZoneField } from '@components/inputs/TimeZoneField';
import type { MeetingValues } from '@domain/meetings/details';
import { endFollowing } from '@domain/meetings/suggestions';

export type TimeFieldsProps = {
  form: UseFormReturn<MeetingValues>;
  /** Shown under the start and the end. */
  children: ReactNode;
};

export function TimeFields({ form, children }: TimeFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { control, getValues, setValue, subscribe } = form;

  // The end moves with the start until the person sets it themselves.
  useEffect(() => {
    const original = { ...getValues() };
    let suggested = original.end;
    return subscribe({
      name: 'start',
      formState: { values: true },
      callback({ values }) {
        const end = endFollowing(original, values.start);
        if (!end || end === suggested || values.end !== suggested) return;
        suggested = end;
        setValue('end', end, { shouldDirty: true });
      },
    });
  }, [getValues, setValue, subscribe]);

  return (
    <Section title={t('meetings.editor.when')}>
      <Card>
        <DateTimeField
          control={control}
          name="start"
          label={t('meetings.editor.start')}
        />
        <DateTimeField
          control={control}
          name="end"
          label={t('meetings.editor.end')}
        />
        {children}
        <TimeZoneField
          control={control}
          name="timeZone"
          label={t('meetings.editor.timeZone')}
          hint={t('meetings.editor.timeZoneHint')}
        />
        <DateTimeField
          optional
          control={control}
          name="rsvpDeadline"
          label={t('meetings.editor.rsvpDeadline')}
          hint={t('meetings.editor.rsvpDeadlineHint')}
        />
      </Card>
    </Section>
  );
}
