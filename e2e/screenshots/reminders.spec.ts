import { createTestWallet } from "@/test/wallets";

import { pressButton, pressControl } from "../preview";
import { captureState } from "./capture";

async function openReminders(page) {
  await pressControl(page, "tab", "Settings");
  await pressButton(page, /^Remind me/);
}

captureState("reminders-free", { scenario: "free" }, openReminders);
captureState("reminders-long-text", { scenario: "long-text", isDense: true }, openReminders);
captureState("reminders-denied", { scenario: "free", permission: "denied" }, openReminders);
captureState("reminders-empty", { scenario: "empty" }, openReminders);
captureState(
  "reminders-none-due",
  { wallet: createTestWallet({ perks: [], addedOn: "2027-09-02" }) },
  openReminders,
);
captureState("reminders-lead-time", { scenario: "household", isDense: true }, async (page) => {
  await openReminders(page);
  await pressButton(page, /^Expiring credits/);
});
