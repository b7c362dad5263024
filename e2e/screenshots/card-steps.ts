import { pressButton } from "../preview";
import { waitForSheet } from "../sheets";

export async function scrollDown(page, distance) {
  await page.mouse.move(160, 300);
  await page.mouse.wheel(0, distance);
}

/** Opens Card Detail from the Wallet row whose name starts with `label`. */
export async function openCard(page, label) {
  await pressButton(page, new RegExp(`^${label}.* captured`));
  await page.getByRole("button", { name: "Card options" }).waitFor();
}

/** Presses `buttonName` and waits until the sheet with `title` has stopped moving. */
export async function openSheet(page, buttonName, title) {
  await pressButton(page, buttonName);
  await waitForSheet(page, title);
}
