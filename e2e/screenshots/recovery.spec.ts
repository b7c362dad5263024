import { pressButton } from "../preview";
import { captureState } from "./capture";

const UNREADABLE = { scenario: "free", storage: "unreadable" };

captureState("recovery-unreadable", { ...UNREADABLE, isDense: true });
captureState("recovery-retry-failed", UNREADABLE, (page) => pressButton(page, "Try again"));
captureState("recovery-start-over", UNREADABLE, (page) => pressButton(page, "Start over"));
captureState("recovery-newer-version", {}, async (page) => {
  await page.addInitScript(() => localStorage.setItem("earnback/wallet", '{"schemaVersion":2}'));
  await page.reload();
  await page.getByText("Earnback needs an update").waitFor();
});
