import { expect } from "@playwright/test";

import { getMedian } from "@/benchmarks/median";

import { openApp, pressButton, test } from "./preview";

const SAMPLE_COUNT = 9;
/** Outlasts the save, the reminder rebuild and the animations that follow a tap. */
const IDLE_DURATION_MS = 900;
const PRESS_DURATION_MS = 80;

const CHECK_MARK_PATH = '//*[@role="img" and starts-with(@aria-label, "Claimed $")]';
const CLAIMED_BANNER_PATH = '//*[text()="Fully claimed"]';
const TOAST_PATH = '//*[@role="alert"]';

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

/** Runs in the page. `durations` resolves with the milliseconds from the next release to a new match of each XPath. */
function observeMatches(xpaths) {
  const countMatches = (xpath) => document.evaluate(`count(${xpath})`, document).numberValue;
  let releaseTime;
  addEventListener("pointerup", () => (releaseTime = performance.now()), {
    capture: true,
    once: true,
  });
  const durations = xpaths.map((xpath) => {
    const initialCount = countMatches(xpath);
    return new Promise((resolve) => {
      new MutationObserver((_mutations, observer) => {
        document.body.getBoundingClientRect();
        const duration = performance.now() - releaseTime;
        if (countMatches(xpath) > initialCount) {
          observer.disconnect();
          resolve(duration);
        }
      }).observe(document, { childList: true, subtree: true });
    });
  });
  return { durations: Promise.all(durations) };
}

/** Presses `button`. Returns the milliseconds from its release until each of `xpaths` is laid out. */
async function measurePress(button, xpaths) {
  await button.page().waitForTimeout(IDLE_DURATION_MS);
  const observation = await button.page().evaluateHandle(observeMatches, xpaths);
  await button.click({ delay: PRESS_DURATION_MS });
  return observation.evaluate(({ durations }) => durations);
}

async function collectSamples(measureOnce) {
  const samples = [];
  for (let index = 0; index < SAMPLE_COUNT; index += 1) {
    samples.push(await measureOnce(index));
  }
  return samples;
}

/** Times a claim up to its confirmation at `path`, and up to the toast, which comes with the lists. */
async function measureClaim(name, button, path = CHECK_MARK_PATH) {
  const samples = await collectSamples(async () => {
    const durations = await measurePress(button, [path, TOAST_PATH]);
    await pressButton(button.page(), "Undo");
    return durations;
  });
  return {
    [`${name}, first`]: samples[0][0],
    [name]: getMedian(samples.map(([confirmation]) => confirmation)),
    [`${name}, lists and toast`]: getMedian(samples.map(([, toast]) => toast)),
  };
}

async function measureKeystroke(page) {
  const field = page.getByRole("textbox", { name: "Amount" });
  const samples = await collectSamples(async (index) => {
    await field.fill("4");
    return measureInput(field, String(index));
  });
  return getMedian(samples);
}

async function measureSheetClaim(page) {
  await page
    .getByRole("button", { name: /· (monthly|\$[\d.]+ left)$/ })
    .first()
    .click();
  const button = page.getByRole("dialog").getByRole("button", { name: /^Claim \$/ });
  const timings = await measureClaim("Claim in the Perk sheet", button, CLAIMED_BANNER_PATH);
  await pressButton(page, /^Close /);
  return timings;
}

for (const scenario of ["free", "household", "large"]) {
  test(scenario, async ({ page }) => {
    const measureTab = (name) => measureInput(page.getByRole("tab", { name }));
    const claimButton = page.getByRole("button", { name: /^Claim \$/ }).first();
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
      ...(await measureClaim("Claim on Wallet", claimButton)),
      "First visit to Insights": await measureTab("Insights"),
      "First visit to Which card": await measureTab("Which card"),
      "Keystroke in Which card": await measureKeystroke(page),
      "First visit to Credits": await measureTab("Credits"),
      ...(await measureClaim("Claim on Credits", claimButton)),
      ...(await measureSheetClaim(page)),
      "Later tab change": getMedian(
        await collectSamples((index) => measureTab(index % 2 ? "Credits" : "Wallet")),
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
