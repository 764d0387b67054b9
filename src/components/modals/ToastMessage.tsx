import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '@components/common/Icon';
import { Inline } from '@components/common/Layout';
import { Text } from '@components/common/Text';
import { corners } from '@theme/radius';
import { elevation } from '@theme/shadows';
import { themedStyles } from '@theme/ThemeProvider';

/** At the foot of the screen, a keyboard would hide it. */
const UNDER_TITLE_BAR = 68;

export type ToastMessageProps = { text: string; kind: 'success' | 'failure' };

export function ToastMessage({ text, kind }: ToastMessageProps): ReactElement {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const failed = kind === 'failure';
  return (
    <Inline
      role="alert"
      padding="md"
      style={[
        styles.toast,
        failed && styles.failed,
        { top: top + UNDER_TITLE_BAR },
      ]}
    >
      <Icon
        glyph={failed ? CircleAlert : CircleCheck}
        color={failed ? 'white' : 'gold'}
      />
      <Text variant="strong" color="white">
        {text}
      </Text>
    </Inline>
  );
}

const useStyles = themedStyles(colors => ({
  toast: {
    position: 'absolute',
    alignSelf: 'center',
    maxWidth: '92%',
    pointerEvents: 'none',
    borderRadius: corners.button,
    borderWidth: 1,
    borderColor: colors.onNavyMuted,
    backgroundColor: colors.navyDeep,
    boxShadow: elevation.floating,
  },
  failed: { backgroundColor: colors.redDeep },
}));
