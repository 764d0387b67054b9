import 'react-native-get-random-values';
import {
  FILE_HOST_URL,
  FIREBASE_API_KEY,
  FIREBASE_PROJECT_ID,
  SENTRY_DSN,
  SSO_CLIENT_ID,
  SSO_ISSUER,
  SSO_PROVIDER_ID,
  SSO_REDIRECT_URI,
} from '@env';
import { registerApp } from '@native/registerApp';
import { createReleasePlatform } from '@native/releasePlatform';
import { App } from './App';

registerApp(App, () =>
  createReleasePlatform(
    {
      FILE_HOST_URL,
      FIREBASE_API_KEY,
      FIREBASE_PROJECT_ID,
      SENTRY_DSN,
      SSO_CLIENT_ID,
      SSO_ISSUER,
      SSO_PROVIDER_ID,
      SSO_REDIRECT_URI,
    },
    { notifier: null },
  ),
);
