import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform } from 'react-native';
import { Button } from '@components/buttons/Button';
import { Tappable } from '@components/buttons/Tappable';
import { Stack } from '@components/common/Layout';
import { Text } from '@components/common/Text';
import { Sheet } from '@components/modals/Sheet';
import { dayIn, deviceTimeZone, formatDay, formatInstant } from '@domain/time';
import { colorSchemes } from '@theme/colors';
import { useColors } from '@theme/ThemeProvider';
import type { DateInputProps } from '@typings/platform';

// The picker works in UTC, where the phone's own zone cannot shift a date or skip an hour.
const ZONE = 'UTC';

export function DateInput({
  mode,
  label,
  value,
  onChange,
}: DateInputProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const [draft, setDraft] = useState<Date | null>(null);
  const isDate = mode === 'date';
  const shown =
    (isDate && value ? formatDay(value, 'weekdayDate') : value) ||
    t(`phone.choose.${mode}`);

  function accept(picked: Date): void {
    setDraft(null);
    onChange(
      isDate
        ? dayIn(picked.getTime(), ZONE)
        : formatInstant(picked.getTime(), 'time', ZONE),
    );
  }

  function open(): void {
    Keyboard.dismiss();
    const today = dayIn(Date.now(), deviceTimeZone());
    const start = new Date(
      isDate
        ? `${value || today}T12:00:00Z`
        : `${today}T${value || '09:00'}:00Z`,
    );
    if (Platform.OS === 'ios') setDraft(start);
    else
      DateTimePickerAndroid.open({
        mode,
        value: start,
        timeZoneName: ZONE,
        is24Hour: true,
        onValueChange: (_event, picked) => accept(picked),
      });
  }

  return (
    <>
      <Tappable
        aria-label={t('common.labelled', { label, value: shown })}
        onPress={open}
      >
        <Text color={value ? 'text' : 'secondary'}>{shown}</Text>
      </Tappable>
      {draft && (
        <Sheet
          title={label}
          onClose={() => setDraft(null)}
          footer={
            <Button label={t('common.done')} onPress={() => accept(draft)} />
          }
        >
          <Stack align="center">
            <DateTimePicker
              testID="date-picker"
              mode={mode}
              value={draft}
              timeZoneName={ZONE}
              display={isDate ? 'inline' : 'spinner'}
              themeVariant={colors === colorSchemes.dark ? 'dark' : 'light'}
              accentColor={colors.goldText}
              onValueChange={(_event, picked) => setDraft(picked)}
            />
          </Stack>
        </Sheet>
      )}
    </>
  );
}
