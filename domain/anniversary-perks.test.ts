import { unwrapResult } from "@/dev/samples/builders";
import { createPerk, createTestWallet, PERK_KEY } from "@/test/wallets";

import { patchPerkState } from "./actions/updates";
import { groupAnniversaryPerks, groupHeldAnniversaryPerks } from "./anniversary-perks";
import { findHeldCard } from "./held-cards";

const NO_PERKS = { following: [], movable: [] };
const YEARLY_PERK = createPerk({ period: "annual" });

describe("groupAnniversaryPerks", () => {
  it("lists an anniversary-basis perk as following", () => {
    const perk = createPerk({ period: "annual", resetBasis: "anniversary" });
    expect(groupAnniversaryPerks([perk])).toEqual({ following: [perk], movable: [] });
  });

  it("lists a calendar-year perk as movable", () => {
    expect(groupAnniversaryPerks([YEARLY_PERK])).toEqual({ following: [], movable: [YEARLY_PERK] });
  });

  it("omits a calendar-month perk", () => {
    expect(groupAnniversaryPerks([createPerk()])).toEqual(NO_PERKS);
  });

  it("omits a multi-year perk", () => {
    const perk = createPerk({ period: "multiyear", periodMonths: 48, resetBasis: "anniversary" });
    expect(groupAnniversaryPerks([perk])).toEqual(NO_PERKS);
  });
});

describe("groupHeldAnniversaryPerks", () => {
  function groupPerks(perkState) {
    const wallet = createTestWallet({
      perks: [YEARLY_PERK],
      cards: [{ anniversaryMonth: 3, resetsYearlyPerksOnAnniversary: true }],
    });
    const patchedWallet = unwrapResult(patchPerkState(wallet, PERK_KEY, perkState));
    return groupHeldAnniversaryPerks(findHeldCard(patchedWallet, "card-1"), "2027-04-20");
  }

  it("keeps a perk movable after the card has moved it", () => {
    expect(groupPerks({})).toEqual({ following: [], movable: [YEARLY_PERK] });
  });

  it("lists a perk corrected to the anniversary as following", () => {
    expect(groupPerks({ resetBasisOverride: "anniversary" }).following).toHaveLength(1);
  });

  it("omits a perk corrected to the calendar", () => {
    expect(groupPerks({ resetBasisOverride: "calendar" })).toEqual(NO_PERKS);
  });

  it("omits an ignored perk", () => {
    expect(groupPerks({ trackingMode: "ignored" })).toEqual(NO_PERKS);
  });
});
