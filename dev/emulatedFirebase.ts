import { connectAuthEmulator, type Persistence } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';
import { openFirebase } from '@services/firebase.service';
import type { FirebaseHandles } from '@typings/platform';
import { functionUrl, HOST, PROJECT, urlAt, type Ports } from './addresses';
import { askingAgainIfEmpty } from './askingAgainIfEmpty';

export function emulatedFirebase(
  ports: Ports,
  persistence: Persistence,
  appName?: string,
): FirebaseHandles {
  const handles = openFirebase(
    { projectId: PROJECT, apiKey: 'emulated' },
    persistence,
    appName,
  );
  connectAuthEmulator(handles.auth, urlAt(ports.auth), {
    disableWarnings: true,
  });
  connectFirestoreEmulator(handles.firestore, HOST, ports.firestore);
  connectFunctionsEmulator(handles.functions, HOST, ports.functions);
  return {
    ...handles,
    clockUrl: functionUrl(ports, 'clock'),
    listen: askingAgainIfEmpty(handles.listen),
  };
}
