import fc from "fast-check";

import { createContext, createSequentialId } from "@/dev/samples/builders";
import { listMissedDeadlines } from "@/test/queries";
import { applyAction, createPerk, createTestWallet } from "@/test/wallets";

import { parseBackup, serializeBackup } from "../backup";
import { listCurrentPeriods } from "../credit-lists";
import { addDays } from "../dates";
import { summarizeWallet } from "../wallet-summary";
import { applyAutoClaims } from "./auto-claims";
import { closeCard, deleteCard, editCard, reopenCard } from "./cards";
import { recordClaim, undoClaim } from "./claims";
import { deleteCustomPerk, saveCustomPerk } from "./custom-perks";
import { correctPerk, setTrackingMode } from "./perks";

const perks = [
  createPerk({ id: "monthly" }),
  createPerk({ id: "annual", amount: 5000, period: "annual", resetBasis: "anniversary" }),
  createPerk({ id: "multiyear", amount: 3000, period: "multiyear", periodMonths: 18 }),
  createPerk({ id: "certificate", amount: 0, period: "annual", certificate: { useCount: 2 } }),
];

/** Each takes the random fields of one step. */
const OPERATIONS = {
  claim: (wallet, step, context) =>
    recordClaim(wallet, { ...step, claimId: createSequentialId() }, context),
  backdate: (wallet, step, context) =>
    recordClaim(
      wallet,
      {
        ...step,
        claimId: createSequentialId(),
        claimedOn: addDays(context.today, -step.month * 5),
      },
      context,
    ),
  undo: (wallet, { userCardId, month }) =>
    undoClaim(wallet, {
      userCardId,
      claimId: wallet.claimsByCardId.get(userCardId)?.at(-month)?.id,
    }),
  automate: (wallet, step, context) => setTrackingMode(wallet, { ...step, mode: "auto" }, context),
  ignore: (wallet, step, context) => setTrackingMode(wallet, { ...step, mode: "ignored" }, context),
  correct: correctPerk,
  edit: (wallet, { userCardId, month, amount }, context) =>
    editCard(
      wallet,
      { userCardId, details: { anniversaryMonth: month }, feeChange: { amount, scope: "year" } },
      context,
    ),
  addCredit: (wallet, { userCardId, amount }, context) =>
    saveCustomPerk(wallet, { userCardId, perk: createPerk({ id: "custom", amount }) }, context),
  deleteCredit: deleteCustomPerk,
  close: (wallet, _step, context) => closeCard(wallet, { userCardId: "card-2" }, context),
  reopen: reopenCard,
  delete: (wallet) => deleteCard(wallet, { userCardId: "card-3" }),
};

const stepArbitrary = fc.record({
  operation: fc.constantFrom("claim", "claim", ...Object.keys(OPERATIONS)),
  userCardId: fc.constantFrom("card-1", "card-2", "card-3"),
  perkId: fc.constantFrom("custom", ...perks.map(({ id }) => id)),
  amount: fc.integer({ min: -100, max: 2500 }),
  month: fc.integer({ min: 1, max: 12 }),
  elapsedDayCount: fc.nat(25),
});

function runSteps(steps) {
  let wallet = createTestWallet({ perks, cards: [{}, {}, {}] });
  let today = "2027-01-01";
  for (const step of steps) {
    today = addDays(today, step.elapsedDayCount);
    wallet = applyAutoClaims(wallet, createContext(today));
    wallet = OPERATIONS[step.operation](wallet, step, createContext(today)).value ?? wallet;
  }
  return { wallet, today };
}

function assertAfterAnySteps(predicate) {
  fc.assert(
    fc.property(fc.array(stepArbitrary, { maxLength: 60, size: "max" }), (steps) =>
      predicate(runSteps(steps)),
    ),
    { seed: 1, numRuns: 100 },
  );
}

it("keeps every remaining amount between 0 and the perk's amount", () => {
  assertAfterAnySteps(({ wallet, today }) => {
    const summaries = summarizeWallet(wallet, today).cards.flatMap((card) => card.perks);
    expect(
      summaries.filter(
        ({ remaining, perk }) => !(remaining >= 0 && remaining <= perk.terms.amount),
      ),
    ).toEqual([]);
  });
});

it("restores the totals when a claim is undone", () => {
  assertAfterAnySteps(({ wallet, today }) => {
    const period = listCurrentPeriods(wallet, today).find(({ remaining }) => remaining > 0);
    fc.pre(period !== undefined);
    const claim = { ...period.perk.key, claimId: "last", amount: period.remaining, today };
    const undoneWallet = applyAction(applyAction(wallet, recordClaim, claim), undoClaim, claim);
    expect(summarizeWallet(undoneWallet, today).totals).toEqual(
      summarizeWallet(wallet, today).totals,
    );
  });
});

it("keeps the missed periods when an anniversary edit is reverted", () => {
  assertAfterAnySteps(({ wallet, today }) => {
    const { id: userCardId, anniversaryMonth } = wallet.userCards[0];
    const setMonth = (current, month) =>
      applyAction(current, editCard, { userCardId, details: { anniversaryMonth: month }, today });
    const revertedWallet = setMonth(setMonth(wallet, 5), anniversaryMonth);
    expect(listMissedDeadlines(revertedWallet, today)).toEqual(listMissedDeadlines(wallet, today));
  });
});

it("leaves a wallet that can be stored and loaded", () => {
  assertAfterAnySteps(({ wallet }) => {
    expect(parseBackup(serializeBackup(wallet, "2027-04-20T19:00:00.000Z"), [])).toEqual({
      ok: true,
      value: wallet,
    });
  });
});
