import { test as base, expect } from "@playwright/test";

const PHONE_INSETS = { top: 47, bottom: 34 };

const cdpSessions = new WeakMap();

export async function setSafeAreaInsets(page, insets) {
  const session = cdpSessions.get(page) ?? (await page.context().newCDPSession(page));
  cdpSessions.set(page, session);
  await session.send("Emulation.setSafeAreaInsetsOverride", { insets });
}

/**
 * Gives the page a phone's insets. Fails on a request to another host, and on a console warning or
 * error that does not match the `expectedLog` option.
 */
export const test = base.extend({
  expectedLog: [undefined, { option: true }],
  page: async ({ page, baseURL, expectedLog }, runTest) => {
    const problems = [];
    page.on("pageerror", (error) => problems.push(error.message));
    page.on("console", (message) => {
      if (["warning", "error"].includes(message.type()) && !expectedLog?.test(message.text())) {
        problems.push(message.text());
      }
    });
    page.on("request", (request) => {
      const url = new URL(request.url());
      if (url.protocol.startsWith("http") && url.origin !== baseURL) {
        problems.push(`Request to ${url}`);
      }
    });
    await setSafeAreaInsets(page, PHONE_INSETS);
    await runTest(page);
    expect(problems).toEqual([]);
  },
});

/** Loads the preview with the dev entry's `options`, on September 24, 2027 by default. */
export function loadPreview(page, options) {
  return page.goto(`/?${new URLSearchParams({ today: "2027-09-24", ...options })}`);
}

/** Loads the preview and waits for the app's first screen. */
export async function openApp(page, options) {
  await loadPreview(page, options);
  await page.getByRole("button").first().waitFor();
}

/** Presses the topmost control with `role` whose name is the string or matches the pattern `name`. */
export function pressControl(page, role, name) {
  return page.getByRole(role, { name, exact: true }).last().click();
}

export function pressButton(page, name) {
  return pressControl(page, "button", name);
}

export async function enterText(page, label, text) {
  const field = page.getByRole("textbox", { name: label, exact: true }).last();
  // Unlike fill(), click() waits until an opening sheet has stopped moving.
  await field.click();
  await field.fill(text);
}
