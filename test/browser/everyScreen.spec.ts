import accounts from '../../dev/accounts.json';
import { HALDEN } from '../../dev/samples/cast';
import { expect, shown, signIn, tap, test } from '../support/browser';
import { sampleTourIds } from '../support/sampleTour';
import { screenFaults } from '../support/screenFaults';
import {
  closeScreens,
  openScreen,
  registeredScreens,
  tourOf,
  whenLoaded,
} from '../support/tour';

const SMALL_PHONE = { viewport: { width: 320, height: 640 } };

async function inspect(page, name: string) {
  await whenLoaded(page);
  expect.soft(await screenFaults(page), name).toEqual([]);
  expect
    .soft(await shown(page, /did not load|No longer available/).count(), name)
    .toBe(0);
}

async function walk(page, stops) {
  await page.getByRole('tablist').waitFor();
  for (const { name, params } of stops) {
    await openScreen(page, name, params);
    await inspect(page, name);
    await closeScreens(page);
  }
}

test.describe.configure({ mode: 'parallel', timeout: 300_000 });

test('every screen serves an administrator on a small phone', async ({
  device,
}) => {
  const stops = tourOf(await sampleTourIds());
  const page = await device(accounts.admin, SMALL_PHONE);
  await tap(page, HALDEN.name);
  await walk(page, stops);
  expect(stops.map(({ name }) => name).sort()).toEqual(
    (await registeredScreens(page)).sort(),
  );
});

test('signing in, and every screen of a member, serve in the dark', async ({
  device,
}) => {
  const page = await device(null, { ...SMALL_PHONE, colorScheme: 'dark' });
  for (const way of [/Forgot/, /invitation/]) {
    await tap(page, way);
    await inspect(page, way.source);
    await tap(page, 'Back');
  }
  await inspect(page, 'Sign in');
  await signIn(page, accounts.member);
  await walk(
    page,
    tourOf(await sampleTourIds()).filter(({ adminOnly }) => !adminOnly),
  );
});
