import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@components/buttons/IconButton';
import { Inline } from '@components/common/Layout';
import { usePlatform } from '@hooks/usePlatform';
import { FieldFrame, useFieldStyles, type FieldProps } from './FieldFrame';

export type DateTimeFieldProps<Values extends FieldValues> =
  FieldProps<Values> & {
    /** Its value is then a `Day`; otherwise it is a `WallTime`. Neither has a zone. */
    dateOnly?: boolean;
    optional?: boolean;
  };

export function DateTimeField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  dateOnly,
  optional,
}: DateTimeFieldProps<Values>): ReactElement {
  const { t } = useTranslation();
  const { DateInput } = usePlatform();
  const frame = useFieldStyles();
  const { field, fieldState } = useController({ control, name });
  const [date = '', time = ''] = String(field.value ?? '').split('T');
  const change = (nextDate: string, nextTime: string): void =>
    field.onChange(nextTime ? `${nextDate}T${nextTime}` : nextDate);
  const box = [frame.box, styles.part, fieldState.invalid && frame.invalid];

  return (
    <FieldFrame
      name={name}
      label={label}
      hint={hint}
      error={fieldState.error?.message}
    >
      <Inline gap="none">
        <Inline grow wrap>
          <View style={[box, styles.date]}>
            <DateInput
              mode="date"
              label={dateOnly ? label : t('common.dateOf', { label })}
              value={date}
              onChange={next => change(next, time)}
            />
          </View>
          {!dateOnly && (
            <View style={box}>
              <DateInput
                mode="time"
                label={t('common.timeOf', { label })}
                value={time}
                onChange={next => change(date, next)}
              />
            </View>
          )}
        </Inline>
        {optional && field.value ? (
          <IconButton
            icon={X}
            label={t('common.clear', { label })}
            onPress={() => field.onChange('')}
          />
        ) : null}
      </Inline>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  part: { flexGrow: 1, justifyContent: 'center', maxWidth: '100%' },
  date: { flexGrow: 3 },
});
