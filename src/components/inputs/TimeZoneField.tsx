import { useMemo, type ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { placeOf, timeZoneNames } from '@domain/time';
import type { FieldProps } from './FieldFrame';
import { PickerField } from './PickerField';

export function TimeZoneField<Values extends FieldValues>(
  props: FieldProps<Values>,
): ReactElement {
  const options = useMemo(
    () =>
      timeZoneNames().map(zone => ({
        value: zone,
        label: placeOf(zone),
        detail: zone,
      })),
    [],
  );
  return <PickerField {...props} options={options} />;
}
