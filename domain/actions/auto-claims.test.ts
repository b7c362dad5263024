import { createContext, unwrapResult } from "@/dev/samples/builders";
import { summarizeFirstCard } from "@/test/queries";
import {
  addClaims,
  applyAction,
  createPerk,
  createProduct,
  createTestWallet,
  PERK_KEY,
} from "@/test/wallets";

import { applyAutoClaims } from "./auto-claims";
import { closeCard, editCard, reopenCard } from "./cards";
import { undoClaim } from "./claims";
import { correctPerk, setTrackingMode } from "./perks";
import { refreshWallet } from "./refresh-wallet";
import { updateSettings } from "./settings";

const perks = [createPerk({ amount: 2500 })];
const enableAuto = (wallet, input) =>
  applyAction(wallet, setTrackingMode, {
    ...PERK_KEY,
    mode: "auto",
    amount: 2500,
    today: "2027-01-09",
    ...input,
  });
const launchOn = (wallet, today) => applyAutoClaims(wallet, createContext(today));
const listClaims = (wallet, userCardId = "card-1") => wallet.claimsByCardId.get(userCardId);
const listClaimDates = (wallet) => listClaims(wallet).map(({ claimedOn }) => claimedOn);

const januaryWallet = enableAuto(createTestWallet({ perks }));
const aprilWallet = launchOn(januaryWallet, "2027-04-10");

it("catches up to $100 from January 9 to April 10", () => {
  expect(summarizeFirstCard(aprilWallet, "2027-04-10").captured).toBe(10_000);
});

it("dates each claim at the later of the period's start and the day it was switched on", () => {
  expect(listClaimDates(aprilWallet)).toEqual([
    "2027-01-09",
    "2027-02-01",
    "2027-03-01",
    "2027-04-01",
  ]);
});

it.each(["2027-04-10", "2027-03-31"])("adds nothing on another launch on %s", (today) => {
  expect(launchOn(aprilWallet, today)).toBe(aprilWallet);
});

it("leaves an undone claim undone", () => {
  const wallet = applyAction(aprilWallet, undoClaim, {
    userCardId: "card-1",
    claimId: listClaims(aprilWallet)[2].id,
  });
  expect(summarizeFirstCard(launchOn(wallet, "2027-04-11"), "2027-04-11").captured).toBe(7500);
});

it("does not repeat a period when switched off and on again", () => {
  const wallet = applyAction(
    enableAuto(createTestWallet({ perks }), { amount: 1000 }),
    setTrackingMode,
    { ...PERK_KEY, mode: "manual" },
  );
  expect(listClaims(enableAuto(wallet, { today: "2027-01-20" }))).toHaveLength(1);
});

it("skips the periods in which it was switched off", () => {
  const wallet = applyAction(januaryWallet, setTrackingMode, { ...PERK_KEY, mode: "manual" });
  expect(listClaimDates(enableAuto(wallet, { today: "2027-04-20" }))).toEqual([
    "2027-01-09",
    "2027-04-20",
  ]);
});

it("never exceeds the remaining amount", () => {
  const wallet = enableAuto(
    addClaims(createTestWallet({ perks }), { amount: 2000, claimedOn: "2027-01-02" }),
  );
  expect(listClaims(wallet)[1].amount).toBe(500);
});

it("resumes with the next period after an edit moves the periods", () => {
  const wallet = enableAuto(
    createTestWallet({
      perks: [createPerk({ amount: 9000, period: "annual", resetBasis: "anniversary" })],
    }),
  );
  const editedWallet = applyAction(wallet, editCard, {
    userCardId: "card-1",
    details: { anniversaryMonth: 3 },
    today: "2027-04-10",
  });
  expect(listClaimDates(launchOn(editedWallet, "2028-03-05"))).toEqual([
    "2027-01-09",
    "2028-03-01",
  ]);
});

it("does not run on a closed card", () => {
  const wallet = applyAction(januaryWallet, closeCard, {
    userCardId: "card-1",
    today: "2027-01-20",
  });
  expect(listClaims(launchOn(wallet, "2027-04-10"))).toHaveLength(1);
});

it("skips the periods in which a reopened card was closed", () => {
  const wallet = applyAction(januaryWallet, closeCard, {
    userCardId: "card-1",
    today: "2027-01-20",
  });
  expect(
    listClaimDates(applyAction(wallet, reopenCard, { userCardId: "card-1", today: "2027-04-10" })),
  ).toEqual(["2027-01-09", "2027-04-10"]);
});

it("does not run on a read-only card", () => {
  const wallet = enableAuto(
    createTestWallet({ perks, cards: [{}, {}, {}, {}], settings: { entitlement: "premium" } }),
    { userCardId: "card-4" },
  );
  const lapsedWallet = unwrapResult(updateSettings(wallet, { entitlement: "free" }));
  expect(listClaims(launchOn(lapsedWallet, "2027-04-10"), "card-4")).toHaveLength(1);
});

it("claims the current period when switched on after its periods moved while it was off", () => {
  const annualPerks = [createPerk({ period: "annual", resetBasis: "anniversary" })];
  const manualWallet = applyAction(
    enableAuto(createTestWallet({ perks: annualPerks })),
    setTrackingMode,
    { ...PERK_KEY, mode: "manual" },
  );
  const today = "2028-04-10";
  const editedWallet = applyAction(manualWallet, editCard, {
    userCardId: "card-1",
    details: { anniversaryMonth: 3 },
    today,
  });
  expect(listClaimDates(enableAuto(editedWallet, { today }))).toEqual(["2027-01-09", today]);
});

describe("a $15 credit that is $35 in December", () => {
  const terms = { amount: 1500, monthAmounts: { 12: 3500 } };
  const manualWallet = createTestWallet({ perks: [createPerk(terms)] });
  const catalog = [createProduct({ catalogVersion: 2, perks: [createPerk({ amount: 2000 })] })];
  const enableInNovember = (amount, wallet = manualWallet) =>
    enableAuto(wallet, { amount, today: "2027-11-09" });
  const correctAmount = (wallet, amount) =>
    applyAction(wallet, correctPerk, { ...PERK_KEY, amount, today: "2027-11-20" });
  const listAmounts = (wallet) =>
    listClaims(wallet)
      .filter(({ undone }) => !undone)
      .map(({ amount }) => amount);

  it("is claimed in full each month when set to its usual amount", () => {
    expect(listAmounts(launchOn(enableInNovember(1500), "2028-01-05"))).toEqual([1500, 3500, 1500]);
  });

  it("is claimed in full when switched on in December", () => {
    expect(listAmounts(enableAuto(manualWallet, { amount: 1500, today: "2027-12-09" }))).toEqual([
      3500,
    ]);
  });

  it.each([1000, 2000])("follows a correction to %d cents from the current period", (amount) => {
    const wallet = correctAmount(enableInNovember(1500), amount);
    expect(listAmounts(launchOn(wallet, "2027-12-05"))).toEqual([amount, amount]);
  });

  it("follows a catalogue price from the current period", () => {
    const wallet = refreshWallet(enableInNovember(1500), catalog, createContext("2028-01-05"));
    expect(listAmounts(launchOn(wallet, "2028-02-05"))).toEqual([1500, 3500, 2000, 2000]);
  });

  it("keeps the last claim of a closed card through a catalogue price", () => {
    const wallet = applyAction(enableInNovember(1500), closeCard, {
      ...PERK_KEY,
      today: "2027-11-15",
    });
    expect(listAmounts(refreshWallet(wallet, catalog, createContext("2027-11-20")))).toEqual([
      1500,
    ]);
  });

  it("leaves a manual claim unchanged by a correction", () => {
    const wallet = addClaims(manualWallet, { amount: 600, claimedOn: "2027-11-02" });
    expect(listAmounts(correctAmount(enableInNovember(1500, wallet), 2000))).toEqual([600, 1400]);
  });

  it("leaves an undone claim undone after a correction", () => {
    const wallet = enableInNovember(1500);
    const undoneWallet = applyAction(wallet, undoClaim, {
      ...PERK_KEY,
      claimId: listClaims(wallet)[0].id,
    });
    expect(listAmounts(correctAmount(undoneWallet, 2000))).toEqual([]);
  });

  it("keeps a smaller amount in December", () => {
    expect(listAmounts(launchOn(enableInNovember(999), "2027-12-05"))).toEqual([999, 999]);
  });

  it("keeps a smaller amount after a correction", () => {
    const wallet = correctAmount(enableInNovember(999), 2000);
    expect(listAmounts(launchOn(wallet, "2027-12-05"))).toEqual([999, 999]);
  });
});
