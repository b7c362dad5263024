import fc from "fast-check";

import { CATALOG } from "@/catalog/catalog";
import { createContext, createSequentialId, PARTNER_ID, PRIMARY_ID } from "@/dev/samples/builders";
import { applyAutoClaims } from "@/domain/actions/auto-claims";
import { changeProduct } from "@/domain/actions/card-entries";
import { addCard, closeCard, deleteCard, editCard, reopenCard } from "@/domain/actions/cards";
import { recordClaim, undoClaim } from "@/domain/actions/claims";
import { deleteCustomPerk, saveCustomPerk } from "@/domain/actions/custom-perks";
import { correctPerk, setTrackingMode } from "@/domain/actions/perks";
import { refreshWallet } from "@/domain/actions/refresh-wallet";
import { parseBackup } from "@/domain/backup";
import { addDays } from "@/domain/dates";
import { listHeldCards } from "@/domain/held-cards";
import { summarizeWallet } from "@/domain/wallet-summary";
import backup from "@/test/fixtures/backup-v1.json";
import {
  createRepository,
  reopenWallet,
  roundTripBackup,
  storeWallet,
} from "@/test/stored-wallets";
import { createPerk, createProduct, createTestWallet } from "@/test/wallets";

const SEED = 2027;
const TODAY = "2027-09-24";

const CUSTOM_PRODUCT = createProduct({
  id: "custom-card",
  isCustom: true,
  perks: [
    createPerk({ amount: 5_000 }),
    createPerk({ id: "night", amount: 0, period: "annual", certificate: { useCount: 2 } }),
  ],
});

function createNewCard(index) {
  return {
    userCardId: createSequentialId(),
    product: CATALOG[index % CATALOG.length],
    details: { ownerId: PRIMARY_ID, anniversaryMonth: null },
  };
}

/** Each entry maps the generated values of a step to an action and the rest of its input. */
const ACTION_FACTORIES = [
  ({ amount }) => [recordClaim, { amount, claimId: createSequentialId() }],
  ({ perk }) => [undoClaim, { claimId: perk?.activeClaims[0]?.id }],
  ({ amount }) => [setTrackingMode, { mode: "auto", amount }],
  ({ perk }) => [setTrackingMode, { mode: "auto", amount: perk?.terms.amount }],
  () => [setTrackingMode, { mode: "ignored" }],
  () => [setTrackingMode, { mode: "manual" }],
  ({ amount }) => [correctPerk, { amount, resetBasis: "anniversary" }],
  ({ amount, text }) => [
    saveCustomPerk,
    { perk: createPerk({ id: createSequentialId(), title: text, amount }) },
  ],
  () => [deleteCustomPerk, {}],
  ({ text, index }) => [
    editCard,
    { details: { nickname: text, anniversaryMonth: (index % 12) + 1 } },
  ],
  ({ amount, index }) => [
    editCard,
    { details: {}, feeChange: { amount, scope: index % 2 ? "year" : "onward" } },
  ],
  () => [closeCard, {}],
  () => [reopenCard, {}],
  () => [deleteCard, {}],
  ({ index }) => [addCard, createNewCard(index)],
  ({ index, amount, perk }) => [
    changeProduct,
    {
      ...createNewCard(index),
      fee: { amount, scope: "year" },
      replacedCardId: perk?.key.userCardId,
      replacedCardFee: amount,
    },
  ],
];

const stepArbitrary = fc.record({
  createAction: fc.constantFrom(...ACTION_FACTORIES),
  cardIndex: fc.nat(100),
  index: fc.nat(200),
  amount: fc.integer({ min: 1, max: 5_000 }),
  text: fc.string({ unit: "binary", maxLength: 20 }).map((text) => text.trim()),
});

/** Returns `wallet` itself if the action is refused. */
function applyStep(wallet, { createAction, cardIndex, ...values }, context) {
  const cards = listHeldCards(wallet);
  const card = cards[cardIndex % cards.length];
  const perk = card?.perks[values.index % card.perks.length];
  const [action, input] = createAction({ ...values, perk });
  const result = action(
    wallet,
    { userCardId: card?.id, perkId: perk?.terms.id, ...input },
    context,
  );
  return result.ok ? applyAutoClaims(result.value, context) : wallet;
}

it("reopens and imports the same wallet after any sequence of actions", async () => {
  const stepsArbitrary = fc.array(stepArbitrary, { minLength: 5, maxLength: 30, size: "max" });
  const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
    let wallet = createTestWallet({
      cards: [{ product: CUSTOM_PRODUCT }, { product: CUSTOM_PRODUCT, ownerId: PARTNER_ID }],
      settings: { entitlement: "premium" },
    });
    const storage = await storeWallet(wallet);
    const repository = createRepository(storage);
    for (const [index, step] of steps.entries()) {
      wallet = applyStep(wallet, step, createContext(addDays("2027-01-01", index * 17)));
      await repository.saveWallet(wallet);
    }
    expect(await reopenWallet(storage)).toEqual(wallet);
    expect(roundTripBackup(wallet)).toEqual(wallet);
  });
  await fc.assert(property, { seed: SEED, numRuns: 40 });
});

describe("a mutated backup", () => {
  const backupText = JSON.stringify(backup);

  /** Replaces the value that JSON.stringify visits at `valueIndex`. */
  function replaceValue(valueIndex, replacement) {
    let visitCount = 0;
    return JSON.stringify(backup, (_key, value) => {
      visitCount += 1;
      return visitCount === valueIndex + 1 ? replacement : value;
    });
  }

  async function expectRefusedOrUsable(text) {
    const result = parseBackup(text, CATALOG);
    if (!result.ok) {
      expect(result.error.message).toMatch(/^This (file|backup) /);
      return;
    }
    const wallet = refreshWallet(result.value, CATALOG, createContext(TODAY));
    expect(summarizeWallet(wallet, TODAY).totals.year.remaining).toBeGreaterThanOrEqual(0);
    expect(await reopenWallet(await storeWallet(wallet))).toEqual(wallet);
  }

  it("is refused, or can be summarised and saved, when one value is replaced", async () => {
    const replacementArbitrary = fc.oneof(
      fc.constantFrom(undefined, null, true, [], {}, "", "__proto__", "card-2", "multiyear"),
      fc.constantFrom(0, 1, 12, 31, 0.01, 1_000_000, -1),
      fc.constantFrom("1900-01-01", "2028-02-29", "2099-12-31"),
      fc.jsonValue({ maxDepth: 1 }),
    );
    const property = fc.asyncProperty(
      fc.noBias(fc.nat(400)),
      replacementArbitrary,
      (valueIndex, replacement) => expectRefusedOrUsable(replaceValue(valueIndex, replacement)),
    );
    await fc.assert(property, { seed: SEED, numRuns: 500 });
  });

  it("is refused, or can be summarised and saved, when its text is spliced", async () => {
    const property = fc.asyncProperty(
      fc.noBias(fc.nat(backupText.length)),
      fc.nat(3),
      fc.string({ maxLength: 2 }),
      (start, deleteCount, insertion) =>
        expectRefusedOrUsable(
          backupText.slice(0, start) + insertion + backupText.slice(start + deleteCount),
        ),
    );
    await fc.assert(property, { seed: SEED, numRuns: 150 });
  });
});
