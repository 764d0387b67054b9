import 'react-native-get-random-values';
import { Alert } from 'react-native';
import { authPersistence, createPhonePlatform } from '@native/phonePlatform';
import { registerApp } from '@native/registerApp';
import { App } from '../../App';
import { portsAt, urlAt } from '../addresses';
import { consoleReporter } from '../consoleReporter';
import { emulatedFirebase } from '../emulatedFirebase';
import { createLocalNotifier } from '../localNotifier';
import { devSignOn } from '../signOn/settings';

const askPermission = (): Promise<boolean> =>
  new Promise(answer =>
    Alert.alert('Allow Gavelbook to send you notifications?', undefined, [
      { text: 'Don’t allow', onPress: () => answer(false) },
      { text: 'Allow', onPress: () => answer(true) },
    ]),
  );

registerApp(App, async () => {
  const ports = portsAt(0);
  const firebase = emulatedFirebase(ports, authPersistence);
  return createPhonePlatform(urlAt(ports.fileHost), {
    firebase,
    signOn: devSignOn(ports),
    notifier: createLocalNotifier(firebase, askPermission),
    crashReporter: consoleReporter,
  });
});
