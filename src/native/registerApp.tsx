import CircleAlert from 'lucide-react-native/icons/circle-alert';
import {
  useEffect,
  useState,
  type ComponentType,
  type ReactElement,
} from 'react';
import { AppRegistry, StyleSheet } from 'react-native';
import { Stack } from '@components/common/Layout';
import { NavyBackdrop } from '@components/common/NavyBackdrop';
import { StateMessage } from '@components/common/StateMessage';
import { t } from '@domain/text';
import { colorSchemes } from '@theme/colors';
import type { Platform } from '@typings/platform';
import { name } from '../../app.json';

/** Shows the app once its platform is built, or else the reason why it cannot be. */
export function registerApp(
  App: ComponentType<{ platform: Platform }>,
  createPlatform: () => Promise<Platform>,
): void {
  let building: Promise<Platform> | undefined;

  function Launch(): ReactElement {
    const [platform, setPlatform] = useState<Platform>();
    const [failure, setFailure] = useState<Error>();
    useEffect(() => {
      building ??= createPlatform();
      building.then(setPlatform, setFailure);
    }, []);

    if (platform) return <App platform={platform} />;
    if (!failure) return <NavyBackdrop />;
    return (
      <Stack grow justify="center" style={styles.page}>
        <StateMessage
          icon={CircleAlert}
          tone="red"
          title={t('phone.cannotStart')}
          hint={failure.message}
        />
      </Stack>
    );
  }

  AppRegistry.registerComponent(name, () => Launch);
}

const styles = StyleSheet.create({
  page: { backgroundColor: colorSchemes.light.page },
});
