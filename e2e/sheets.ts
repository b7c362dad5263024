import { expect } from "@playwright/test";

/** Waits until the sheet has opened. A click before then scrolls the page to reach its target. */
export async function waitForSheet(page, title) {
  const sheet = page.getByRole("dialog", { name: title });
  await expect(sheet).toBeInViewport({ ratio: 0.99 });
  await (await sheet.elementHandle()).waitForElementState("stable");
}
