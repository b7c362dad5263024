import { openApp, setSafeAreaInsets, test } from "../preview";
import { seedPreviewStorage } from "./stored-wallet";

const ANIMATION_DURATION_MS = 800;

export async function saveScreenshots(page, name) {
  for (const colorScheme of ["light", "dark"]) {
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(ANIMATION_DURATION_MS);
    await page.screenshot({ path: `screenshots/${name}-${colorScheme}.png` });
  }
}

/**
 * Declares one screen state, saved in light and dark at 390 × 844 and, if `isDense`, at 320 × 568.
 * `wallet` is for a state that no scenario has, and the other `options` go to the dev entry.
 * `prepare(page)` navigates to the state.
 */
export function captureState(name, { isDense, wallet, ...options }, prepare) {
  async function runCapture(page, fileName) {
    if (wallet) {
      await seedPreviewStorage(page, wallet);
    }
    await openApp(page, options);
    await prepare?.(page);
    await saveScreenshots(page, fileName);
  }

  test(name, ({ page }) => runCapture(page, name));
  if (isDense) {
    test(`${name}-small`, async ({ page }) => {
      await page.setViewportSize({ width: 320, height: 568 });
      await setSafeAreaInsets(page, { top: 20, bottom: 0 });
      await runCapture(page, `${name}-small`);
    });
  }
}
