import { expect } from "@playwright/test";

/** Waits until the sheet has opened. A click before then scrolls the page to reach its target. */
export async function waitForSheet(page, title) {
  await expect(page.getByRole("dialog", { name: title })).toBeInViewport({ ratio: 0.99 });
}
