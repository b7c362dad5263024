import { summarizeWallet } from "@/domain/wallet-summary";
import { createPerk, createTestWallet } from "@/test/wallets";

import { groupPerks } from "./perk-groups";

const TODAY = "2027-04-20";

describe("groupPerks", () => {
  it.each([
    [{}, "credits"],
    [{ startsOn: TODAY }, "credits"],
    [{ endsOn: TODAY }, "credits"],
    [{ amount: 0, certificate: { useCount: 1 } }, "certificates"],
    [{ period: "multiyear", periodMonths: 48 }, "multiYear"],
    [{ startsOn: "2027-04-21" }, "upcoming"],
    [{ spendRequirement: 100_000 }, "ignored"],
    [{ endsOn: "2027-04-19" }, "ended"],
    [{ isRetired: true }, "ended"],
    [{ isRetired: true, spendRequirement: 100_000 }, "ended"],
  ])("puts a perk with %j in the group %s", (overrides, expectedKey) => {
    const wallet = createTestWallet({ perks: [createPerk(overrides)] });
    const groups = groupPerks(summarizeWallet(wallet, TODAY).cards[0].perks, TODAY);
    expect(groups.find(({ perks }) => perks.length > 0).key).toBe(expectedKey);
  });
});
