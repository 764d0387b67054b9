import { render, screen } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';
import { registerApp } from '@native/registerApp';
import * as release from '@native/releasePlatform';
import { App } from '../../App';

const SETTINGS = {
  FIREBASE_PROJECT_ID: 'demo-gavelbook',
  FIREBASE_API_KEY: 'key',
  FILE_HOST_URL: 'https://files.example.test',
};
const { createReleasePlatform } = release;
const register = jest
  .spyOn(AppRegistry, 'registerComponent')
  .mockImplementation(name => name);

beforeAll(
  () => (global.fetch = jest.fn().mockRejectedValue(new Error('No network'))),
);

function mount() {
  const [name, provide] = register.mock.lastCall;
  expect(name).toBe('Gavelbook');
  const Root = provide();
  return render(<Root />);
}

test('the release entry mounts on the sign-in screen', async () => {
  // Babel writes .env into the entry, so the test hands its own settings in.
  jest
    .spyOn(release, 'createReleasePlatform')
    .mockImplementationOnce((_bundled, parts) =>
      createReleasePlatform(SETTINGS, parts),
    );
  require('../../index');
  await mount();
  expect(
    await screen.findByRole('button', { name: 'Sign in' }, { timeout: 30_000 }),
  ).toBeOnTheScreen();
  expect(global.fetch).not.toHaveBeenCalled();
});

test.each([
  [{ FIREBASE_API_KEY: '' }, 'The setting FIREBASE_API_KEY is missing.'],
  [
    { FILE_HOST_URL: 'http://files.example.test' },
    'The setting FILE_HOST_URL is not valid: must start with https://',
  ],
  [
    { SSO_ISSUER: 'https://id.example.test' },
    'The setting SSO_CLIENT_ID is missing.',
  ],
])('with %j it stops and names the setting', async (change, message) => {
  registerApp(App, () =>
    createReleasePlatform({ ...SETTINGS, ...change }, { notifier: null }),
  );
  await mount();
  expect(await screen.findByText(message)).toBeOnTheScreen();
});
