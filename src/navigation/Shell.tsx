import type { ReactElement } from 'react';
import { StatusBar, View } from 'react-native';
import { CrashGuard } from '@components/common/CrashGuard';
import { UpdateNeeded } from '@components/common/UpdateNeeded';
import { FeedbackProvider } from '@components/modals/FeedbackProvider';
import { useCrashRecovery } from '@hooks/useCrashRecovery';
import { useAppearance, useIsOutdated } from '@hooks/useSession';
import { themedStyles, ThemeProvider } from '@theme/ThemeProvider';
import { RootStack } from './RootStack';

function Surface(): ReactElement {
  const styles = useStyles();
  const recover = useCrashRecovery();
  const isOutdated = useIsOutdated();
  return (
    <View style={styles.surface}>
      <StatusBar barStyle="light-content" />
      <CrashGuard onCrash={recover}>
        <FeedbackProvider>
          {isOutdated ? <UpdateNeeded /> : <RootStack />}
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
