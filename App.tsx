import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import { UpdateNeeded } from '@components/common/UpdateNeeded';
import { i18n } from '@domain/text';
import { ServicesContext } from '@hooks/useServices';
import { Shell } from '@navigation/Shell';
import { wasSavedByNewerApp } from '@services/deviceMemory.service';
import { servicesFor } from '@services/services';
import { ThemeProvider } from '@theme/ThemeProvider';
import type { Platform } from '@typings/platform';

export type AppProps = { platform: Platform };

export function App({ platform }: AppProps): ReactElement {
  if (wasSavedByNewerApp(platform.cacheStorage))
    return (
      <ThemeProvider appearance="system">
        <UpdateNeeded />
      </ThemeProvider>
    );
  const services = servicesFor(platform);
  return (
    <GestureHandlerRootView>
      <ServicesContext value={services}>
        <StoreProvider store={services.store}>
          <QueryClientProvider client={services.saved.queryClient}>
            <I18nextProvider i18n={i18n}>
              <SafeAreaProvider>
                <Shell />
              </SafeAreaProvider>
            </I18nextProvider>
          </QueryClientProvider>
        </StoreProvider>
      </ServicesContext>
    </GestureHandlerRootView>
  );
}
