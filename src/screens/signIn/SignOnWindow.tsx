import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { TitleBar } from '@components/headers/TitleBar';
import { Overlay } from '@components/modals/Overlay';
import { usePlatform } from '@hooks/usePlatform';
import type { SignOnVisit } from '@hooks/useSignOn';
import { themedStyles } from '@theme/ThemeProvider';

export type SignOnWindowProps = SignOnVisit;

/** The provider's pages over the whole screen, under the name of its host. */
export function SignOnWindow({
  onClose,
  ...browser
}: SignOnWindowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { SignOnBrowser } = usePlatform();
  const { bottom } = useSafeAreaInsets();
  const [, , host] = browser.url.split('/');
  return (
    <Overlay
      label={t('people.signOn.title')}
      placement="center"
      onClose={onClose}
    >
      <View style={[styles.window, { paddingBottom: bottom }]}>
        <TitleBar
          title={t('people.signOn.title')}
          subtitle={host}
          onBack={onClose}
        />
        <SignOnBrowser {...browser} />
      </View>
    </Overlay>
  );
}

const useStyles = themedStyles(colors => ({
  window: { flex: 1, backgroundColor: colors.white },
}));
