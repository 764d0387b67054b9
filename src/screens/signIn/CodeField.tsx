import { useState, type ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { Inline } from '@components/common/Layout';
import { Text } from '@components/common/Text';
import {
  FieldFrame,
  useFieldStyles,
  type FieldProps,
} from '@components/inputs/FieldFrame';
import { useFocusFollowing } from '@components/inputs/FieldScroller';
import { digitsOf } from '@domain/people/credentials';
import { CODE_DIGITS } from '@domain/people/limits';
import { themedStyles } from '@theme/ThemeProvider';

export type CodeFieldProps<Values extends FieldValues> = Pick<
  FieldProps<Values>,
  'control' | 'name'
> & {
  onSubmitEditing(): void;
};

/** One box per digit, under a single input, so that pasting, autofill and screen readers work. */
export function CodeField<Values extends FieldValues>({
  control,
  name,
  onSubmitEditing,
}: CodeFieldProps<Values>): ReactElement {
  const { t } = useTranslation();
  const frame = useFieldStyles();
  const styles = useStyles();
  const following = useFocusFollowing();
  const [focused, setFocused] = useState(false);
  const { field, fieldState } = useController({ control, name });
  const digits: string = field.value;
  const label = t('people.code.label');

  return (
    <FieldFrame name={name} label={label} error={fieldState.error?.message}>
      <View>
        <Inline gap="xs" align="stretch" aria-hidden>
          {Array.from({ length: CODE_DIGITS }, (_, place) => (
            <View
              key={place}
              style={[
                frame.box,
                styles.box,
                fieldState.invalid && frame.invalid,
                place < digits.length && styles.filled,
                focused && place === digits.length && styles.next,
              ]}
            >
              <Text variant="heading" maxFontSizeMultiplier={1.3}>
                {digits[place]}
              </Text>
            </View>
          ))}
        </Inline>
        <TextInput
          ref={field.ref}
          aria-label={label}
          value={digits}
          onChangeText={typed =>
            field.onChange(digitsOf(typed).slice(0, CODE_DIGITS))
          }
          onFocus={event => {
            setFocused(true);
            following.onFocus(event);
          }}
          onBlur={() => setFocused(false)}
          onSubmitEditing={onSubmitEditing}
          inputMode="numeric"
          autoComplete="one-time-code"
          caretHidden
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
    </FieldFrame>
  );
}

const useStyles = themedStyles(colors => ({
  box: {
    flex: 1,
    paddingHorizontal: 0,
    alignItems: 'center',
    justifyContent: 'center',
  },
  filled: { borderColor: colors.goldDeep, backgroundColor: colors.goldTint },
  next: { borderWidth: 2, borderColor: colors.strong },
  // iOS sends no touches to a view that is wholly transparent.
  input: { opacity: 0.02, color: colors.clear },
}));
