import { pressButton, pressControl } from "../preview";
import { captureState } from "./capture";
import { scrollDown } from "./card-steps";

const openSettings = (page) => pressControl(page, "tab", "Settings");

captureState("settings", { scenario: "household", isDense: true }, openSettings);
captureState("settings-help", { scenario: "free" }, async (page) => {
  await openSettings(page);
  await page.getByRole("button", { name: /^Household/ }).hover();
  await page.mouse.wheel(0, 3000);
});
captureState("settings-appearance", { scenario: "free" }, async (page) => {
  await openSettings(page);
  await pressButton(page, /^Appearance/);
});
captureState("settings-privacy", { scenario: "free" }, async (page) => {
  await openSettings(page);
  await pressButton(page, "Privacy");
});
captureState("settings-privacy-end", { scenario: "free" }, async (page) => {
  await openSettings(page);
  await pressButton(page, "Privacy");
  await scrollDown(page, 3000);
});
captureState(
  "settings-long-text",
  { scenario: "long-text", permission: "denied", isDense: true },
  openSettings,
);
captureState("settings-no-mail-app", { scenario: "free" }, async (page) => {
  await openSettings(page);
  // In a browser, `openURL` rejects only if its `URL` constructor throws.
  await page.evaluate(() => delete window.URL);
  await pressButton(page, "Send feedback");
  await page.getByText("No mail app found").waitFor();
});
