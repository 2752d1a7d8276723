import { AxeBuilder } from '@axe-core/playwright';

import type { AppDriver, LaunchOptions } from './AppDriver';
import { expect, test } from './fixtures';
import { scaleFonts } from './scaleFonts';

const ANIMATION_SETTLE_MS = 1000;
const SCHEME_SETTLE_MS = 400;

/**
 * Defines a test that reaches one state of the app, saves it to screenshots/ in both color
 * schemes. At the standard size it fails on a serious or critical accessibility violation.
 */
export function defineScreenshot(
  name: string,
  launchOptions: LaunchOptions,
  reachState?: (app: AppDriver) => Promise<unknown>,
) {
  test(name, async ({ app, page }, { project }) => {
    const { fontScale = 1 } = project.metadata;
    await app.launch({ ...launchOptions, fontScale });
    await reachState?.(app);
    await page.waitForTimeout(ANIMATION_SETTLE_MS);
    if (fontScale !== 1) await scaleFonts(page, fontScale);

    for (const colorScheme of ['light', 'dark'] as const) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(SCHEME_SETTLE_MS);
      await page.screenshot({
        path: `${project.name.replace('-', '/')}/${name}-${colorScheme}.png`,
      });

      if (project.name !== 'screenshots-standard') continue;
      // A covered screen stays in the DOM under aria-hidden; on a phone it is detached.
      const { violations } = await new AxeBuilder({ page }).exclude('[aria-hidden=true]').analyze();
      const severeViolations = violations
        .filter(({ impact }) => impact === 'serious' || impact === 'critical')
        .map(({ id, nodes }) => ({ id, colorScheme, html: nodes.map((node) => node.html) }));
      expect.soft(severeViolations).toEqual([]);
    }
  });
}
