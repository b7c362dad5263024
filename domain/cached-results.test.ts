import { PRIMARY_ID } from "@/dev/samples/builders";
import { addClaims, applyAction, createTestWallet, PERK_KEY } from "@/test/wallets";

import { deleteCard } from "./actions/cards";
import { setEnrolled } from "./actions/perks";
import { renamePerson } from "./actions/persons";
import { updateSettings } from "./actions/settings";
import { listCurrentPeriods } from "./credit-lists";
import { findHeldCard } from "./held-cards";
import { summarizeWallet } from "./wallet-summary";

const TODAY = "2027-01-10";

describe.each([
  ["a claim", (wallet) => addClaims(wallet, { amount: 600, claimedOn: TODAY })],
  ["an enrollment", (wallet) => applyAction(wallet, setEnrolled, { ...PERK_KEY, enrolled: true })],
])("after %s on the first card", (_name, changeWallet) => {
  it.each([
    ["held card", (wallet) => findHeldCard(wallet, "card-2")],
    ["summary", (wallet) => summarizeWallet(wallet, TODAY).cards[1]],
    ["current period", (wallet) => listCurrentPeriods(wallet, TODAY)[1]],
  ])("the second card's %s keeps its identity", (_resultName, getResult) => {
    const wallet = createTestWallet({ cards: [{}, {}] });
    const expected = getResult(wallet);
    expect(getResult(changeWallet(wallet))).toBe(expected);
  });
});

it.each([
  {
    source: "its perk state",
    action: setEnrolled,
    input: { userCardId: "card-4", perkId: "dining", enrolled: true },
    expected: { perks: [{ state: { enrolled: true } }] },
  },
  {
    source: "its owner",
    action: renamePerson,
    input: { personId: PRIMARY_ID, name: "Me" },
    expected: { owner: { name: "Me" } },
  },
  {
    source: "its ordinal",
    action: deleteCard,
    input: { userCardId: "card-1" },
    expected: { name: "Test Card (3)" },
  },
  {
    source: "the plan",
    action: updateSettings,
    input: { entitlement: "free" },
    expected: { isReadOnly: true },
  },
])("rebuilds a held card when $source changes", ({ action, input, expected }) => {
  const wallet = createTestWallet({
    cards: [{}, {}, {}, {}],
    settings: { entitlement: "premium" },
  });
  expect(findHeldCard(wallet, "card-4")).not.toMatchObject(expected);
  expect(findHeldCard(applyAction(wallet, action, input), "card-4")).toMatchObject(expected);
});
