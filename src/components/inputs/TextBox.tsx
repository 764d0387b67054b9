import type { ComponentRef, ReactElement, Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { scaleLimits, textStyles } from '@theme/fonts';
import { themedStyles, useColors } from '@theme/ThemeProvider';
import { useFieldStyles } from './FieldFrame';
import { useFocusFollowing } from './FieldScroller';

const VERBATIM = { autoCapitalize: 'none', autoCorrect: false } as const;

const KINDS = {
  text: {},
  name: { autoCapitalize: 'words', autoComplete: 'name' },
  // It grows instead of scrolling, so that iOS moves the page to follow the caret.
  paragraph: {
    multiline: true,
    scrollEnabled: false,
    textAlignVertical: 'top',
  },
  email: { ...VERBATIM, inputMode: 'email', autoComplete: 'email' },
  password: {
    ...VERBATIM,
    secureTextEntry: true,
    autoComplete: 'current-password',
  },
  newPassword: {
    ...VERBATIM,
    secureTextEntry: true,
    autoComplete: 'new-password',
  },
  phone: { inputMode: 'tel', autoComplete: 'tel' },
  link: { ...VERBATIM, inputMode: 'url' },
  number: { inputMode: 'numeric' },
} satisfies Record<string, TextInputProps>;

export type TextBoxProps = Omit<TextInputProps, 'onFocus'> & {
  label: string;
  kind?: keyof typeof KINDS;
  invalid?: boolean;
  ref?: Ref<ComponentRef<typeof TextInput>>;
};

/** A bare text input. Forms use `TextField`. */
export function TextBox({
  label,
  kind = 'text',
  invalid,
  style,
  onBlur,
  ...rest
}: TextBoxProps): ReactElement {
  const frame = useFieldStyles();
  const styles = useStyles();
  const following = useFocusFollowing();
  return (
    <TextInput
      aria-label={label}
      maxFontSizeMultiplier={scaleLimits.body}
      placeholderTextColor={useColors().secondary}
      {...KINDS[kind]}
      {...rest}
      onFocus={following.onFocus}
      onBlur={event => {
        following.onBlur();
        onBlur?.(event);
      }}
      style={[
        frame.box,
        styles.text,
        kind === 'paragraph' && styles.paragraph,
        invalid && frame.invalid,
        style,
      ]}
    />
  );
}

const useStyles = themedStyles(colors => ({
  text: {
    fontFamily: textStyles.body.fontFamily,
    fontSize: textStyles.body.fontSize,
    color: colors.text,
    paddingVertical: 10,
  },
  paragraph: { minHeight: 110 },
}));
