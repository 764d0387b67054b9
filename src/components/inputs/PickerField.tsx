import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Tappable } from '@components/buttons/Tappable';
import { Icon } from '@components/common/Icon';
import { Inline } from '@components/common/Layout';
import { Text } from '@components/common/Text';
import { OptionSheet } from '@components/modals/OptionSheet';
import { toggled, type Option } from './Chips';
import { FieldFrame, useFieldStyles, type FieldProps } from './FieldFrame';

export type PickerFieldProps<Values extends FieldValues> =
  FieldProps<Values> & {
    options: Option<unknown>[];
    multiple?: boolean;
    /** Shown while nothing is chosen. */
    placeholder?: string;
    /** Shown in place of the chosen labels, such as "Everyone". */
    summary?: string;
  };

/** A choice that opens in a sheet. With `multiple`, its value is a list. */
export function PickerField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  options,
  multiple,
  placeholder,
  summary,
}: PickerFieldProps<Values>): ReactElement {
  const { t } = useTranslation();
  const frame = useFieldStyles();
  const [open, setOpen] = useState(false);
  const { field, fieldState } = useController({ control, name });
  const chosen: unknown[] = multiple ? field.value : [field.value];
  const value =
    summary ??
    options
      .filter(option => chosen.includes(option.value))
      .map(option => option.label)
      .join(', ');
  const shown = value || (placeholder ?? t('common.choose'));

  return (
    <FieldFrame
      name={name}
      label={label}
      hint={hint}
      error={fieldState.error?.message}
    >
      <Tappable
        aria-label={t('common.labelled', { label, value: shown })}
        onPress={() => setOpen(true)}
        style={[frame.box, frame.choice, fieldState.invalid && frame.invalid]}
      >
        <Inline justify="space-between">
          <Text color={value ? 'text' : 'secondary'} numberOfLines={2}>
            {shown}
          </Text>
          <Icon glyph={ChevronDown} size={18} color="secondary" />
        </Inline>
      </Tappable>
      {open && (
        <OptionSheet
          title={label}
          options={options}
          chosen={chosen}
          multiple={multiple}
          onPress={pressed =>
            field.onChange(multiple ? toggled(chosen, pressed) : pressed)
          }
          onClose={() => setOpen(false)}
        />
      )}
    </FieldFrame>
  );
}
