import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { sizes } from '../../src/theme/metrics';

/** Screens behind the one in front stay in the page. */
const BEHIND = '[aria-hidden="true"]';

const CONTROLS = [
  'button, a, input, textarea',
  ...['button', 'tab', 'radio', 'checkbox', 'switch', 'link', 'slider'].map(
    role => `[role="${role}"]`,
  ),
].join();

async function axeFaults(page: Page) {
  // Loading axe takes longer than running it, so each page gets it once.
  const axeSource = (await page.evaluate(() => 'axe' in window))
    ? ';'
    : undefined;
  const { violations } = await new AxeBuilder({ page, axeSource })
    .setLegacyMode()
    .options({ resultTypes: ['violations'], iframes: false })
    .exclude(BEHIND)
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ help, nodes }) =>
      nodes.map(({ html }) => `${help}: ${html.replace(/ class=".*?"/g, '')}`),
    );
}

export function layoutFaults(page: Page) {
  return page.evaluate(
    ({ behind, controls, target }) => {
      const faults = new Set<string>();
      for (const element of document.body.querySelectorAll('*')) {
        if (element.closest(`${behind}, svg`) || !element.checkVisibility())
          continue;
        const box = element.getBoundingClientRect();
        const name = element.ariaLabel ?? element.textContent.slice(0, 60);
        if (box.left < -1 || box.right > innerWidth + 1)
          faults.add(`Overflows sideways: ${name}`);
        const holdsText = [...element.childNodes].some(
          node => node instanceof Text,
        );
        if (holdsText && !element.closest('[dir="auto"]'))
          faults.add(`A phone draws no text outside <Text>: ${name}`);
        if (!element.matches(controls)) continue;
        if (!name.trim()) faults.add(`Has no name: ${element.outerHTML}`);
        if (Math.round(Math.min(box.width, box.height)) < target)
          faults.add(`Too small to tap: ${name}`);
      }
      return [...faults];
    },
    { behind: BEHIND, controls: CONTROLS, target: sizes.touch },
  );
}

/** What would keep someone from reading or using the screen in front. */
export async function screenFaults(page: Page): Promise<string[]> {
  return [...(await axeFaults(page)), ...(await layoutFaults(page))];
}
