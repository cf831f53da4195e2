import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

const VARIANTS = [
  { colorScheme: 'light', width: 390, height: 844 },
  { colorScheme: 'dark', width: 390, height: 844 },
  { colorScheme: 'dark', width: 320, height: 640 },
  { colorScheme: 'light', width: 320, height: 640 },
];

/** Paper's and Reanimated's transitions run in JavaScript, where Playwright cannot skip them. */
const TRANSITION_MS = 300;

async function applyVariant(page: Page, { colorScheme, width, height }) {
  await page.emulateMedia({ colorScheme });
  await page.setViewportSize({ width, height });
}

async function checkAccessibility(page: Page, name: string) {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  const seriousViolations = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].failureSummary} ${nodes[0].html}`);
  expect.soft(seriousViolations, `accessibility of ${name}`).toEqual([]);
}

/**
 * Saves the current screen as `screenshots/<scheme>-<width>/<name>.png` in each variant, and checks
 * its accessibility in light and dark. `QUICK_SCREENSHOTS=1` takes the first variant only.
 */
export async function captureScreen({ page }: { page: Page }, name: string) {
  for (const variant of process.env.QUICK_SCREENSHOTS ? VARIANTS.slice(0, 1) : VARIANTS) {
    await applyVariant(page, variant);
    await page.mouse.move(0, 0);
    await page.waitForTimeout(TRANSITION_MS);
    await page.screenshot({
      path: `screenshots/${variant.colorScheme}-${variant.width}/${name}.png`,
    });
    if (variant.width === VARIANTS[0].width) {
      await checkAccessibility(page, `${name} (${variant.colorScheme})`);
    }
  }
  await applyVariant(page, VARIANTS[0]);
}
