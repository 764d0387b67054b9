import {
  expect,
  test as base,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';
import { appUrl, PHONE } from './chromium';
import { followListenChannels } from './listenChannels';

type Login = { email: string; password: string };

export async function signIn(page: Page, { email, password }: Login) {
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByRole('textbox', { name: 'Password' }).fill(password);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
}

/** `device(person)` opens the app in a browser of its own and signs in. A crash fails the test. */
export const test = base.extend<{
  device(login?: Login | null, options?: BrowserContextOptions): Promise<Page>;
}>({
  device: async ({ browser }, provide) => {
    const closers: (() => Promise<void>)[] = [];
    const crashes: string[] = [];
    await provide(async (login, options) => {
      const page = await (
        await browser.newContext({ ...PHONE, ...options })
      ).newPage();
      const endChannels = followListenChannels(page);
      closers.push(() => page.context().close().then(endChannels));
      page.on('pageerror', error => crashes.push(error.stack ?? error.message));
      page.on(
        'console',
        message =>
          /^\[(render|unexpected)]/.test(message.text()) &&
          crashes.push(message.text()),
      );
      await page.goto(appUrl);
      if (login) await signIn(page, login);
      return page;
    });
    await Promise.all(closers.map(close => close()));
    expect(crashes).toEqual([]);
  },
});

export { expect };

export const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name });

/** Taps the last match, which is the one in a sheet or dialog when one is open. */
export const tap = (page: Page, name: string | RegExp) =>
  button(page, name).last().click();

export async function tapAndConfirm(page: Page, name: string, answer = name) {
  await tap(page, name);
  await page
    .getByRole('dialog')
    .getByRole('button', { name: answer, exact: true })
    .click();
}

export const openTab = (page: Page, name: string) =>
  page.getByRole('tab', { name }).click();

/** Text on the screen in front; screens behind it stay in the page. */
export const shown = (page: Page, text: string | RegExp) =>
  page
    .getByText(text)
    .and(page.locator(':not([aria-hidden="true"] *)'))
    .filter({ visible: true });

/** Cuts every server off. The app itself still loads, as an installed one does, so `page.reload()` is a restart. */
export async function goOffline(page: Page) {
  // Chromium no longer counts a page served this way as local, and would keep it from the local stack.
  await page.context().grantPermissions(['local-network-access']);
  await page.context().route(`${appUrl}/**`, async route => {
    const response = await fetch(route.request().url(), {
      headers: route.request().headers(),
    });
    await route.fulfill({
      contentType: response.headers.get('content-type') ?? undefined,
      body: Buffer.from(await response.arrayBuffer()),
    });
  });
  await page.context().setOffline(true);
}

export async function goOnline(page: Page) {
  await page.context().setOffline(false);
  await page.context().unrouteAll({ behavior: 'ignoreErrors' });
}
