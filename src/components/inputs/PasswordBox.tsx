import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@components/buttons/IconButton';
import { sizes } from '@theme/metrics';
import { TextBox, type TextBoxProps } from './TextBox';

export function PasswordBox(box: TextBoxProps): ReactElement {
  const { t } = useTranslation();
  const [hidden, setHidden] = useState(true);
  return (
    <View style={styles.frame}>
      <TextBox {...box} secureTextEntry={hidden} style={styles.input} />
      <View style={styles.eye}>
        <IconButton
          icon={hidden ? Eye : EyeOff}
          label={t(hidden ? 'common.showPassword' : 'common.hidePassword')}
          onPress={() => setHidden(!hidden)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { justifyContent: 'center' },
  input: { paddingRight: sizes.touch },
  eye: { position: 'absolute', right: 2 },
});
