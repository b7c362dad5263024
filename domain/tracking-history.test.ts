import { createContext } from "@/dev/samples/builders";
import { listMissedDeadlines } from "@/test/queries";
import { roundTripBackup } from "@/test/stored-wallets";
import { applyAction, createPerk, createProduct, createTestWallet, PERK_KEY } from "@/test/wallets";

import { editCard } from "./actions/cards";
import { saveCustomPerk } from "./actions/custom-perks";
import { correctPerk, setTrackingMode } from "./actions/perks";
import { refreshWallet } from "./actions/refresh-wallet";

/** Applies each `[today, action, input]` to the default perk, in order. */
function applySteps(wallet, ...steps) {
  return steps.reduce(
    (current, [today, action, input]) =>
      applyAction(current, action, { ...PERK_KEY, ...input, today }),
    wallet,
  );
}

describe("missed periods after a reverted edit", () => {
  it.each([
    ["an amount", { amount: 1500 }],
    ["a reset basis", { resetBasis: "anniversary" }],
  ])("return with the default of %s", (_description, correction) => {
    const wallet = applySteps(
      createTestWallet({ cards: [{ anniversaryMonth: 6, anniversaryDay: 15 }] }),
      ["2027-03-10", correctPerk, correction],
      ["2027-03-11", correctPerk, {}],
    );
    expect(listMissedDeadlines(wallet, "2027-03-11")).toEqual(["2027-02-28", "2027-01-31"]);
  });

  it("return with the anniversary after two mistyped ones", () => {
    const wallet = applySteps(
      createTestWallet({
        perks: [createPerk({ period: "annual", resetBasis: "anniversary" })],
        cards: [{ anniversaryMonth: 3 }],
      }),
      ["2027-04-10", editCard, { details: { anniversaryMonth: 2 } }],
      ["2027-04-11", editCard, { details: { anniversaryMonth: 4 } }],
      ["2027-04-12", editCard, { details: { anniversaryMonth: 3 } }],
    );
    expect(listMissedDeadlines(wallet, "2027-04-12")).toEqual(["2027-02-28"]);
  });

  it("return with the schedule of a custom perk", () => {
    const wallet = applySteps(
      createTestWallet({ perks: [] }),
      ["2027-02-10", saveCustomPerk, { perk: createPerk() }],
      ["2027-03-10", saveCustomPerk, { perk: createPerk({ period: "annual" }) }],
      ["2027-03-10", saveCustomPerk, { perk: createPerk() }],
    );
    expect(listMissedDeadlines(wallet, "2027-03-10")).toEqual(["2027-02-28"]);
  });

  it("include one that ended during an edit under which no period ended", () => {
    const wallet = applySteps(
      createTestWallet({ cards: [{ anniversaryMonth: 6, anniversaryDay: 15 }] }),
      ["2027-01-25", correctPerk, { resetBasis: "anniversary" }],
      ["2027-02-05", correctPerk, {}],
    );
    expect(listMissedDeadlines(wallet, "2027-02-05")).toEqual(["2027-01-31"]);
  });

  it("exclude one that ended under the edited amount", () => {
    const wallet = applySteps(
      createTestWallet(),
      ["2027-02-10", correctPerk, { amount: 500 }],
      ["2027-03-10", correctPerk, {}],
    );
    expect(listMissedDeadlines(wallet, "2027-04-01")).toEqual(["2027-03-31", "2027-01-31"]);
  });

  it("return when a backup was restored in between", () => {
    const editedWallet = applySteps(createTestWallet(), [
      "2027-02-10",
      correctPerk,
      { amount: 500 },
    ]);
    const wallet = applySteps(roundTripBackup(editedWallet), ["2027-02-11", correctPerk, {}]);
    expect(listMissedDeadlines(wallet, "2027-02-11")).toEqual(["2027-01-31"]);
  });
});

describe("missed periods after a catalogue update on April 10", () => {
  function listMissedAfterUpdate(storedTerms, nextTerms) {
    const wallet = refreshWallet(
      createTestWallet({ perks: [createPerk(storedTerms)] }),
      [createProduct({ catalogVersion: 2, perks: [createPerk(nextTerms)] })],
      createContext("2027-04-10"),
    );
    return listMissedDeadlines(wallet, "2027-04-10");
  }

  it("keep the months that it did not reprice", () => {
    expect(listMissedAfterUpdate({}, { monthAmounts: { 2: 3500 } })).toEqual([
      "2027-03-31",
      "2027-01-31",
    ]);
  });

  it("exclude the months that a lifted end date adds", () => {
    expect(listMissedAfterUpdate({ endsOn: "2027-01-31" }, {})).toEqual(["2027-01-31"]);
  });

  it("exclude the months before a spend requirement was lifted", () => {
    expect(listMissedAfterUpdate({ spendRequirement: 1_000_000 }, {})).toEqual([]);
  });
});

describe("missed periods of a perk that is tracked again", () => {
  const IGNORED = { mode: "ignored" };
  const MANUAL = { mode: "manual" };

  it.each(["2027-02-10", "2027-05-10"])("on %s include those before it was ignored", (today) => {
    const wallet = applySteps(
      createTestWallet(),
      ["2027-02-10", setTrackingMode, IGNORED],
      [today, setTrackingMode, MANUAL],
    );
    expect(listMissedDeadlines(wallet, today)).toEqual(["2027-01-31"]);
  });

  it("exclude every span in which it was ignored", () => {
    const wallet = applySteps(
      createTestWallet(),
      ["2027-02-28", setTrackingMode, IGNORED],
      ["2027-03-31", setTrackingMode, MANUAL],
      ["2027-04-10", setTrackingMode, IGNORED],
      ["2027-05-10", setTrackingMode, MANUAL],
    );
    expect(listMissedDeadlines(wallet, "2027-05-10")).toEqual(["2027-03-31", "2027-01-31"]);
  });

  it("exclude the time before its spend requirement was met, also if saved as ignored", () => {
    const wallet = applySteps(
      createTestWallet({ perks: [createPerk({ spendRequirement: 1_000_000 })] }),
      ["2027-03-10", setTrackingMode, IGNORED],
      ["2027-03-11", setTrackingMode, MANUAL],
    );
    expect(listMissedDeadlines(wallet, "2027-03-11")).toEqual([]);
  });
});
