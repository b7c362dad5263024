import { createWalletRepository } from "@/core/storage/wallet-repository";
import { createContext, createSequentialId, unwrapResult } from "@/dev/samples/builders";
import { createMemoryStorage } from "@/dev/stand-ins/memory-storage";
import { saveCustomPerk } from "@/domain/actions/custom-perks";
import { correctPerk, setTrackingMode } from "@/domain/actions/perks";
import { refreshWallet } from "@/domain/actions/refresh-wallet";
import { getRemaining, listMissedDeadlines, summarizeFirstCard } from "@/test/queries";
import {
  addClaims,
  applyAction,
  createPerk,
  createProduct,
  createTestWallet,
  PERK_KEY,
} from "@/test/wallets";

const TODAY = "2027-02-10";
const storedWallet = addClaims(
  createTestWallet(),
  { amount: 1000, claimedOn: "2027-01-05" },
  { amount: 600, claimedOn: "2027-02-05" },
);

const createNextCatalog = (...perks) => [
  createProduct({ catalogVersion: 2, defaultFee: 39_500, perks }),
];

/** Stores `wallet`, then opens it as a release that bundles `catalog` does. */
async function reopenWallet(wallet, catalog, today = TODAY) {
  const services = { storage: createMemoryStorage(), createId: createSequentialId };
  await createWalletRepository(services).saveWallet(wallet);
  return refreshWallet(
    unwrapResult(await createWalletRepository(services).loadWallet()),
    catalog,
    createContext(today),
  );
}

describe.each([
  {
    change: "adds a perk",
    catalog: createNextCatalog(createPerk(), createPerk({ id: "rides" })),
    remaining: [400, 1000],
  },
  {
    change: "renames a perk",
    catalog: createNextCatalog(createPerk({ title: "Food credit" })),
    remaining: [400],
  },
  {
    change: "raises a perk's amount",
    catalog: createNextCatalog(createPerk({ amount: 1500 })),
    remaining: [900],
  },
  {
    change: "lowers a perk's amount",
    catalog: createNextCatalog(createPerk({ amount: 500 })),
    remaining: [0],
  },
  {
    change: "changes a perk's period",
    catalog: createNextCatalog(createPerk({ amount: 3000, period: "quarterly" })),
    remaining: [1400],
  },
  { change: "removes a perk", catalog: createNextCatalog(), remaining: [0] },
  { change: "removes the card", catalog: [], remaining: [400] },
])("a catalogue that $change", ({ catalog, remaining }) => {
  it("counts each claim once, against the fee that was paid", async () => {
    expect(summarizeFirstCard(await reopenWallet(storedWallet, catalog), TODAY)).toMatchObject({
      captured: 1600,
      fee: 25_000,
    });
  });

  it("sets what is left by the new terms", async () => {
    const { perks } = summarizeFirstCard(await reopenWallet(storedWallet, catalog), TODAY);
    expect(perks.map((perk) => perk.remaining)).toEqual(remaining);
  });

  it("reports no earlier period as missed", async () => {
    expect(listMissedDeadlines(await reopenWallet(storedWallet, catalog), TODAY)).toEqual([]);
  });

  it("keeps the user's correction", async () => {
    const wallet = await reopenWallet(
      applyAction(storedWallet, correctPerk, { ...PERK_KEY, amount: 1200 }),
      catalog,
    );
    expect(summarizeFirstCard(wallet, TODAY).perks[0].perk.terms.amount).toBe(1200);
  });

  it("keeps the user's own credit", async () => {
    const perk = createPerk({ id: "custom", amount: 700 });
    const wallet = await reopenWallet(
      applyAction(storedWallet, saveCustomPerk, { userCardId: "card-1", perk }),
      catalog,
    );
    expect(summarizeFirstCard(wallet, TODAY).perks.at(-1)).toMatchObject({
      id: "custom",
      remaining: 700,
    });
  });

  it("changes nothing more at the next launch", async () => {
    const wallet = await reopenWallet(storedWallet, catalog);
    expect(await reopenWallet(wallet, catalog, "2027-02-11")).toEqual(wallet);
  });
});

it("shows a renamed perk under its new title", async () => {
  const wallet = await reopenWallet(
    storedWallet,
    createNextCatalog(createPerk({ title: "Food credit" })),
  );
  expect(wallet.cardSnapshots[0].perks[0].title).toBe("Food credit");
});

it("keeps a snapshot that is newer than the bundled entry", async () => {
  const catalog = [createProduct({ catalogVersion: 0, perks: [createPerk({ amount: 9900 })] })];
  expect(getRemaining(await reopenWallet(storedWallet, catalog), TODAY)).toBe(400);
});

it.each([
  ["its period lengthens", {}, { period: "quarterly" }],
  [
    "its end date is lifted",
    { period: "quarterly", endsOn: "2027-02-15" },
    { period: "quarterly" },
  ],
])(
  "does not repeat a perk's automatic claim when %s",
  async (_description, storedTerms, nextTerms) => {
    const wallet = applyAction(
      createTestWallet({ perks: [createPerk(storedTerms)] }),
      setTrackingMode,
      { ...PERK_KEY, mode: "auto", amount: 300, today: TODAY },
    );
    const catalog = createNextCatalog(createPerk(nextTerms));
    const aprilWallet = await reopenWallet(
      await reopenWallet(wallet, catalog),
      catalog,
      "2027-04-02",
    );
    expect(aprilWallet.claimsByCardId.get("card-1").map(({ claimedOn }) => claimedOn)).toEqual([
      TODAY,
      "2027-04-01",
    ]);
  },
);

it.each([
  ["follows a raised fee from the next renewal", undefined, 39_500],
  ["keeps a fee that the user set", 9500, 9500],
])("%s", async (_description, annualFee, expected) => {
  const wallet = await reopenWallet(
    createTestWallet({ cards: [{ annualFee }] }),
    createNextCatalog(createPerk()),
  );
  expect(summarizeFirstCard(wallet, "2028-01-01").fee).toBe(expected);
});
