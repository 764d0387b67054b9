import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@components/buttons/IconButton';
import { Icon } from '@components/common/Icon';
import { sizes } from '@theme/metrics';
import { space } from '@theme/spacing';
import { TextBox } from './TextBox';

export type SearchBoxProps = {
  label: string;
  value: string;
  onChange(text: string): void;
  autoFocus?: boolean;
  onSubmit?(): void;
};

export function SearchBox({
  label,
  value,
  onChange,
  autoFocus,
  onSubmit,
}: SearchBoxProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.frame}>
      <TextBox
        label={label}
        placeholder={label}
        value={value}
        onChangeText={onChange}
        autoFocus={autoFocus}
        onSubmitEditing={onSubmit}
        autoCorrect={false}
        autoCapitalize="none"
        enterKeyHint="search"
        style={styles.input}
      />
      <View style={styles.lens}>
        <Icon glyph={Search} size={18} color="secondary" />
      </View>
      {value ? (
        <View style={styles.clear}>
          <IconButton
            icon={X}
            label={t('common.clearText')}
            onPress={() => onChange('')}
          />
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { justifyContent: 'center' },
  input: { paddingLeft: 40, paddingRight: sizes.touch },
  lens: { position: 'absolute', left: space.md, pointerEvents: 'none' },
  clear: { position: 'absolute', right: 2 },
});
