import { openApp, setSafeAreaInsets, test } from "../preview";

const ANIMATION_DURATION_MS = 800;

async function saveScreenshots(page, name) {
  for (const colorScheme of ["light", "dark"]) {
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(ANIMATION_DURATION_MS);
    await page.screenshot({ path: `screenshots/${name}-${colorScheme}.png` });
  }
}

/**
 * Declares one screen state, saved in light and dark at 390 × 844 and, if `isDense`, at 320 × 568.
 * `options` go to the dev entry; `prepare(page)` navigates to the state.
 */
export function captureState(name, { isDense, ...options }, prepare) {
  test(name, async ({ page }) => {
    await openApp(page, options);
    await prepare?.(page);
    await saveScreenshots(page, name);
  });
  if (isDense) {
    test(`${name}-small`, async ({ page }) => {
      await page.setViewportSize({ width: 320, height: 568 });
      await setSafeAreaInsets(page, { top: 20, bottom: 0 });
      await openApp(page, options);
      await prepare?.(page);
      await saveScreenshots(page, `${name}-small`);
    });
  }
}
