import { pressButton } from "../preview";
import { captureState } from "./capture";

const claimCredit = (page) => pressButton(page, /^Claim \$/);

captureState("wallet", { scenario: "free", isDense: true });
captureState("wallet-empty", { scenario: "empty", permission: "denied", isDense: true });
captureState("wallet-claimed", { scenario: "free" }, claimCredit);
captureState("wallet-save-failed", { scenario: "free", storage: "unwritable" }, claimCredit);
captureState("wallet-lapsed", { scenario: "lapsed" });
captureState("wallet-long-text", { scenario: "long-text", isDense: true });
captureState("wallet-household", { scenario: "household" }, async (page) => {
  await page.mouse.move(200, 400);
  await page.mouse.wheel(0, 3000);
});
