import { expect } from "@playwright/test";

import { openApp, test } from "./preview";

const SAMPLE_COUNT = 7;
/** Outlasts the save, the reminder rebuild and the animations that follow a tap. */
const IDLE_DURATION_MS = 900;

/** Clicks `locator`, or types `text` into it. Returns the milliseconds until layout is updated. */
async function measureInput(locator, text) {
  await locator.page().waitForTimeout(IDLE_DURATION_MS);
  return locator.evaluate(async (element, typedText) => {
    const startTime = performance.now();
    if (typedText) {
      document.execCommand("insertText", false, typedText);
    } else {
      element.click();
    }
    // React commits the updates of a discrete event in a microtask.
    await Promise.resolve();
    document.body.getBoundingClientRect();
    return performance.now() - startTime;
  }, text);
}

async function measureMedian(measureOnce) {
  const durations = [];
  for (let index = 0; index < SAMPLE_COUNT; index += 1) {
    durations.push(await measureOnce(index));
  }
  return durations.sort((first, second) => first - second)[Math.floor(SAMPLE_COUNT / 2)];
}

function measureClaim(page) {
  return measureMedian(async () => {
    const duration = await measureInput(page.getByRole("button", { name: /^Claim \$/ }).first());
    await page.getByRole("button", { name: "Undo", exact: true }).click();
    return duration;
  });
}

function measureKeystroke(page) {
  const field = page.getByRole("textbox", { name: "Amount" });
  return measureMedian(async (index) => {
    await field.fill("4");
    return measureInput(field, String(index));
  });
}

for (const scenario of ["free", "household", "large"]) {
  test(scenario, async ({ page }) => {
    const measureTab = (name) => measureInput(page.getByRole("tab", { name }));
    await page.addInitScript(() => {
      new MutationObserver((_mutations, observer) => {
        if (document.querySelector('[aria-label^="Month:"]')) {
          performance.measure("launch", "services-ready");
          observer.disconnect();
        }
      }).observe(document, { childList: true, subtree: true });
    });
    await openApp(page, { scenario });
    const timings = {
      Launch: await page.evaluate(() => performance.getEntriesByName("launch")[0].duration),
      "Claim on Wallet": await measureClaim(page),
      "First visit to Insights": await measureTab("Insights"),
      "First visit to Which card": await measureTab("Which card"),
      "Keystroke in Which card": await measureKeystroke(page),
      "First visit to Credits": await measureTab("Credits"),
      "Claim on Credits": await measureClaim(page),
      "Later tab change": await measureMedian((index) =>
        measureTab(index % 2 ? "Credits" : "Wallet"),
      ),
    };
    await expect(page.getByRole("tab", { name: "Wallet", selected: true })).toBeVisible();
    console.table(
      Object.entries(timings).map(([step, duration]) => ({
        scenario,
        step,
        ms: Math.round(duration),
      })),
    );
  });
}
