import { createContext, createSequentialId, unwrapResult } from "@/dev/samples/builders";
import { createFakeClock } from "@/dev/stand-ins/fake-clock";
import { createMemoryStorage } from "@/dev/stand-ins/memory-storage";
import { deleteCard } from "@/domain/actions/cards";
import { recordClaim } from "@/domain/actions/claims";
import { setTrackingMode } from "@/domain/actions/perks";
import { setEntitlement } from "@/domain/actions/settings";
import { createWallet } from "@/domain/wallet";
import { createRepository, reopenWallet, storeWallet } from "@/test/stored-wallets";
import { addClaims, applyAction, createTestWallet, PERK_KEY } from "@/test/wallets";

import { createWalletStore } from "./wallet-store";

const TODAY = "2027-04-20";

function createClaimedWallet(nickname) {
  return addClaims(
    createTestWallet({ cards: [{ nickname }, {}] }),
    { amount: 600, claimedOn: "2027-02-01" },
    { amount: 700, claimedOn: "2027-03-01", userCardId: "card-2" },
  );
}

async function openStore({ isFreshInstall } = {}) {
  const storage = isFreshInstall
    ? createMemoryStorage()
    : await storeWallet(createClaimedWallet("Old"));
  const repository = createRepository(storage);
  const oldWallet = unwrapResult(await repository.loadWallet());
  const store = createWalletStore(oldWallet ?? createWallet(createContext(TODAY)), repository, {
    clock: createFakeClock(TODAY),
    createId: createSequentialId,
  });
  return { storage, store, oldWallet };
}

function claimCredit(store) {
  return store
    .getState()
    .dispatch(recordClaim, { ...PERK_KEY, claimId: createSequentialId(), amount: 100 });
}

/** Resolves with whether the store reports its changes as saved. */
async function flushStore(store) {
  await store.getState().flushChanges();
  return !store.getState().hasSaveFailed;
}

function saveClaim(store) {
  claimCredit(store);
  return flushStore(store);
}

function saveDeletion(store) {
  store.getState().dispatch(deleteCard, { userCardId: "card-1" });
  return flushStore(store);
}

function importBackup(store) {
  return store
    .getState()
    .replaceWallet(createClaimedWallet("New"))
    .then(
      () => true,
      () => false,
    );
}

function delayWrites(storage, delayMs) {
  jest.spyOn(storage, "setItem").mockImplementation(async (key, value) => {
    await new Promise((resolve) => setTimeout(resolve, delayMs));
    storage.values.set(key, value);
  });
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

describe.each([
  { name: "a claim", runOperation: saveClaim, callCount: 4 },
  { name: "a card deletion", runOperation: saveDeletion, callCount: 3 },
  { name: "an import", runOperation: importBackup, callCount: 5 },
  {
    name: "an import on a fresh install",
    runOperation: importBackup,
    callCount: 5,
    isFreshInstall: true,
  },
])("storage failures during $name", ({ runOperation, callCount, isFreshInstall }) => {
  const callNumbers = Array.from({ length: callCount }, (_, index) => index + 1);

  async function runWithFailures(shouldFail) {
    jest.spyOn(console, "warn").mockImplementation();
    const { storage, store, oldWallet } = await openStore({ isFreshInstall });
    const failureRule = jest.fn(() => shouldFail(failureRule.mock.calls.length));
    storage.setFailureRule(failureRule);
    const isReportedSaved = await runOperation(store);
    const expectedWallet = isReportedSaved ? store.getState().wallet : oldWallet;
    return { storage, store, failureRule, expectedWallet };
  }

  it(`has ${callCount} storage calls to fail`, async () => {
    const { failureRule } = await runWithFailures(() => false);
    expect(failureRule).toHaveBeenCalledTimes(callCount);
  });

  it.each(callNumbers)("reopens as reported when call %i fails", async (failingCall) => {
    const { storage, expectedWallet } = await runWithFailures((call) => call === failingCall);
    expect(await reopenWallet(storage)).toEqual(expectedWallet);
  });

  it.each(callNumbers)("reopens as reported when the process ends at call %i", async (lastCall) => {
    const { storage, expectedWallet } = await runWithFailures((call) => call >= lastCall);
    expect(await reopenWallet(storage)).toEqual(expectedWallet);
  });

  it.each(callNumbers)(
    "stores the shown wallet at the next save after call %i fails",
    async (failingCall) => {
      const { storage, store } = await runWithFailures((call) => call === failingCall);
      await flushStore(store);
      expect(await reopenWallet(storage)).toEqual(store.getState().wallet);
    },
  );
});

describe("dispatch", () => {
  it("shows a change before it writes", async () => {
    const { storage, store, oldWallet } = await openStore();
    claimCredit(store);
    expect(store.getState().wallet.claimsByCardId.get("card-1")).toHaveLength(2);
    expect(await reopenWallet(storage)).toEqual(oldWallet);
  });

  it("saves a change that is made during a slow save", async () => {
    const { storage, store } = await openStore();
    delayWrites(storage, 1_000);
    claimCredit(store);
    await jest.advanceTimersByTimeAsync(500);
    claimCredit(store);
    await jest.runAllTimersAsync();
    expect((await reopenWallet(storage)).claimsByCardId.get("card-1")).toHaveLength(3);
  });

  it("reports a failed save until a retry succeeds", async () => {
    jest.spyOn(console, "warn").mockImplementation();
    const { storage, store } = await openStore();
    storage.setFailureRule(() => true);
    expect(await saveClaim(store)).toBe(false);
    storage.setFailureRule(undefined);
    await jest.advanceTimersByTimeAsync(5_000);
    expect(store.getState().hasSaveFailed).toBe(false);
    expect(await reopenWallet(storage)).toEqual(store.getState().wallet);
  });
});

describe("replaceWallet", () => {
  it("shows the old wallet until the new one is stored", async () => {
    const { storage, store, oldWallet } = await openStore();
    delayWrites(storage, 1_000);
    void importBackup(store);
    await jest.advanceTimersByTimeAsync(2_999);
    expect(store.getState().wallet).toBe(oldWallet);
    await jest.advanceTimersByTimeAsync(1);
    expect(store.getState().wallet.userCards[0].nickname).toBe("New");
  });

  it("is not overwritten by a save that was waiting", async () => {
    const { storage, store } = await openStore();
    claimCredit(store);
    await importBackup(store);
    await jest.runAllTimersAsync();
    expect((await reopenWallet(storage)).userCards[0].nickname).toBe("New");
  });

  it("keeps an entitlement that arrives while it is storing", async () => {
    const { storage, store } = await openStore();
    delayWrites(storage, 1_000);
    void importBackup(store);
    await jest.advanceTimersByTimeAsync(500);
    store.getState().dispatch(setEntitlement, "premium");
    await jest.runAllTimersAsync();
    expect(await reopenWallet(storage)).toMatchObject({
      userCards: [{ nickname: "New" }, {}],
      settings: { entitlement: "premium" },
    });
  });

  it("records the automatic claims that fell due since the export", async () => {
    const { store } = await openStore();
    const backup = applyAction(createTestWallet(), setTrackingMode, {
      ...PERK_KEY,
      mode: "auto",
      amount: 1_000,
    });
    await store.getState().replaceWallet(backup);
    expect(store.getState().wallet.claimsByCardId.get("card-1")).toHaveLength(4);
  });
});
