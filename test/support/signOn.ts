import type { Page } from '@playwright/test';
import guest from '../../dev/signOn/guest.json';

export const field = (page: Page, name: string) =>
  page.getByRole('textbox', { name });

export const providerPage = (page: Page) => page.frameLocator('iframe');

/** Signs in on the test identity provider's own page. */
export async function signOn(
  page: Page,
  email: string,
  password = guest.password,
) {
  const provider = providerPage(page);
  await provider.getByLabel('Work email').fill(email);
  await provider.getByLabel('Work password').fill(password);
  await provider.getByRole('button', { name: 'Continue' }).click();
}
