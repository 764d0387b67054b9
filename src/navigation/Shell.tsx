import type { ReactElement } from 'react';
import { StatusBar, View } from 'react-native';
import { CrashGuard } from '@components/common/CrashGuard';
import { FeedbackProvider } from '@components/modals/FeedbackProvider';
import { usePlatform } from '@hooks/usePlatform';
import { useAppearance } from '@hooks/useSession';
import { themedStyles, ThemeProvider } from '@theme/ThemeProvider';
import { RootStack } from './RootStack';

function Surface(): ReactElement {
  const styles = useStyles();
  const { crashReporter } = usePlatform();
  return (
    <View style={styles.surface}>
      <StatusBar barStyle="light-content" />
      <CrashGuard onCrash={error => crashReporter.capture(error, 'render')}>
        <FeedbackProvider>
          <RootStack />
        </FeedbackProvider>
      </CrashGuard>
    </View>
  );
}

export function Shell(): ReactElement {
  return (
    <ThemeProvider appearance={useAppearance()}>
      <Surface />
    </ThemeProvider>
  );
}

const useStyles = themedStyles(colors => ({
  surface: { flex: 1, backgroundColor: colors.page },
}));
