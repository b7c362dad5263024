import { createContext } from "@/dev/samples/builders";
import { applyAction, createPerk, createTestWallet, PERK_KEY } from "@/test/wallets";

import { setTrackingMode } from "./actions/perks";
import { listNotifications } from "./reminder-notifications";
import { summarizeWallet } from "./wallet-summary";
import { getWidgetContent } from "./widget-content";
import { createWidgetSnapshot } from "./widget-snapshot";

const TODAY = "2027-04-20";

describe("an ignored $10 credit beside a tracked $15 one", () => {
  const perks = [createPerk(), createPerk({ id: "rides", title: "Rides", amount: 1500 })];
  const wallet = applyAction(createTestWallet({ perks }), setTrackingMode, {
    ...PERK_KEY,
    mode: "ignored",
  });

  it("is not in the month's remaining total", () => {
    expect(summarizeWallet(wallet, TODAY).totals.month.remaining).toBe(1500);
  });

  it("is not in the reminder", () => {
    const instant = { now: new Date(`${TODAY}T12:00`), timeZone: "America/Los_Angeles" };
    expect(listNotifications(wallet, instant)[0]).toMatchObject({
      title: "Rides ends Apr 30",
      body: "$15 left to use on Test Card.",
    });
  });

  it("is not in the widget", () => {
    const snapshot = createWidgetSnapshot(wallet, createContext(TODAY));
    expect(getWidgetContent(snapshot, TODAY).credits).toMatchObject([
      { title: "Rides", remaining: 1500 },
    ]);
  });
});
