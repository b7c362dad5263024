import { unwrapResult } from "@/dev/samples/builders";
import { createMemoryStorage } from "@/dev/stand-ins/memory-storage";
import { closeCard, deleteCard } from "@/domain/actions/cards";
import { createRepository, reopenWallet, storeWallet } from "@/test/stored-wallets";
import { addClaims, applyAction, createProduct, createTestWallet } from "@/test/wallets";

import { ValueTooLargeError } from "./json-values";
import { ROOT_KEY } from "./wallet-repository";

const NEW_CLAIM = { amount: 100, claimedOn: "2027-04-01" };

function createClaimedWallet() {
  return addClaims(
    createTestWallet({ cards: [{}, {}] }),
    { amount: 600, claimedOn: "2027-02-01" },
    { amount: 700, claimedOn: "2027-03-01", userCardId: "card-2" },
  );
}

async function openRepository() {
  const storage = await storeWallet(createClaimedWallet());
  const repository = createRepository(storage);
  return { storage, repository, wallet: unwrapResult(await repository.loadWallet()) };
}

function listClaimKeys(storage) {
  return [...storage.values.keys()].filter((key) => key !== ROOT_KEY);
}

/** Makes each `setItem` call reject after `successCount` calls have succeeded. */
function failWritesAfter(storage, successCount) {
  let writeCount = 0;
  storage.setFailureRule((method) => method === "setItem" && (writeCount += 1) > successCount);
}

/** Makes each write of the root take effect and then reject. */
function rejectRootWrites(storage) {
  jest.spyOn(storage, "setItem").mockImplementation(async (key, value) => {
    storage.values.set(key, value);
    if (key === ROOT_KEY) {
      throw new Error("Simulated failure after the write");
    }
  });
}

describe("saveWallet", () => {
  it("writes only the changed claim list, then the root", async () => {
    const { storage, repository, wallet } = await openRepository();
    const setItem = jest.spyOn(storage, "setItem");
    await repository.saveWallet(addClaims(wallet, NEW_CLAIM));
    expect(setItem.mock.calls.map(([key]) => key)).toEqual([
      expect.stringContaining("/claims/"),
      ROOT_KEY,
    ]);
  });

  it("keeps an edited section through a later save that reuses it", async () => {
    const { storage, repository, wallet } = await openRepository();
    const editedWallet = applyAction(wallet, closeCard, { userCardId: "card-2" });
    const claimedWallet = addClaims(editedWallet, NEW_CLAIM);
    await repository.saveWallet(editedWallet);
    await repository.saveWallet(claimedWallet);
    expect(await reopenWallet(storage)).toEqual(claimedWallet);
  });

  it("removes the claims of a deleted card", async () => {
    const { storage, repository, wallet } = await openRepository();
    await repository.saveWallet(applyAction(wallet, deleteCard, { userCardId: "card-1" }));
    expect([...storage.values.values()].join()).not.toContain("card-1");
  });

  it("leaves the keys of other features alone", async () => {
    const { storage, repository, wallet } = await openRepository();
    storage.values.set("earnback/widget", "{}");
    await repository.saveWallet(addClaims(wallet, NEW_CLAIM));
    expect(storage.values.get("earnback/widget")).toBe("{}");
  });

  it("pads a short root to the length that iOS replaces atomically", async () => {
    const storage = await storeWallet(createTestWallet({ cards: [] }));
    expect(storage.values.get(ROOT_KEY)).toHaveLength(1_025);
  });

  it("refuses a value that Android could not read back", async () => {
    const product = createProduct({ ongoingBenefits: Array(2_300).fill("旅".repeat(300)) });
    await expect(storeWallet(createTestWallet({ cards: [{ product }] }))).rejects.toThrow(
      ValueTooLargeError,
    );
  });

  it.each([
    ["claims of a missing card", (wallet) => ({ ...wallet, userCards: wallet.userCards.slice(1) })],
    ["no primary person", (wallet) => ({ ...wallet, persons: [] })],
    ["invalid settings", (wallet) => ({ ...wallet, settings: {} })],
    [
      "an invalid claim date",
      (wallet) => {
        const claims = wallet.claimsByCardId
          .get("card-1")
          .map((claim) => ({ ...claim, claimedOn: "2027-02-30" }));
        return { ...wallet, claimsByCardId: new Map([["card-1", claims]]) };
      },
    ],
    [
      "a repeated claim id",
      (wallet) => addClaims(wallet, ...Array(2).fill({ ...NEW_CLAIM, claimId: "same" })),
    ],
  ])("keeps the stored wallet instead of one with %s", async (_name, damageWallet) => {
    const { storage, repository, wallet } = await openRepository();
    await expect(repository.saveWallet(damageWallet(wallet))).rejects.toThrow();
    expect(await reopenWallet(storage)).toEqual(wallet);
  });

  it("removes the claim lists of a save that failed before the root", async () => {
    const { storage, repository } = await openRepository();
    const expectedKeys = listClaimKeys(storage);
    failWritesAfter(storage, 1);
    await expect(repository.saveWallet(createClaimedWallet())).rejects.toThrow("Simulated");
    expect(listClaimKeys(storage)).toEqual(expectedKeys);
  });

  it("keeps the claim lists of a root write that took effect but rejected", async () => {
    const { storage, repository, wallet } = await openRepository();
    const nextWallet = addClaims(wallet, NEW_CLAIM);
    rejectRootWrites(storage);
    await expect(repository.saveWallet(nextWallet)).rejects.toThrow("Simulated");
    expect(await reopenWallet(storage)).toEqual(nextWallet);
  });

  it("adds no keys when a failed save is retried", async () => {
    const { storage, repository, wallet } = await openRepository();
    const nextWallet = addClaims(wallet, NEW_CLAIM);
    rejectRootWrites(storage);
    await expect(repository.saveWallet(nextWallet)).rejects.toThrow("Simulated");
    const expectedKeys = listClaimKeys(storage);
    await expect(repository.saveWallet(nextWallet)).rejects.toThrow("Simulated");
    expect(listClaimKeys(storage)).toEqual(expectedKeys);
  });

  it("keeps the claim lists of a wallet that it never loaded when an overwrite fails", async () => {
    const { storage, wallet } = await openRepository();
    failWritesAfter(storage, 1);
    await expect(createRepository(storage).saveWallet(createClaimedWallet())).rejects.toThrow(
      "Simulated",
    );
    expect(await reopenWallet(storage)).toEqual(wallet);
  });
});

describe("loadWallet", () => {
  it("returns null on a fresh install", async () => {
    expect(await reopenWallet(createMemoryStorage())).toBeNull();
  });

  it("tells a newer format from a damaged one", async () => {
    const storage = createMemoryStorage([[ROOT_KEY, '{"schemaVersion":2}']]);
    expect((await createRepository(storage).loadWallet()).error.code).toBe("newer-version");
  });

  it.each([
    ["a read rejects", (storage) => storage.setFailureRule((method) => method === "getItem")],
    ["the root is not JSON", ({ values }) => values.set(ROOT_KEY, "{")],
    ["the root is empty", ({ values }) => values.set(ROOT_KEY, "")],
    ["the root has no records", ({ values }) => values.set(ROOT_KEY, '{"schemaVersion":1}')],
    ["the root is missing", ({ values }) => values.delete(ROOT_KEY)],
    ["a claim list is missing", (storage) => storage.values.delete(listClaimKeys(storage)[0])],
    ["a claim is invalid", (storage) => storage.values.set(listClaimKeys(storage)[0], "[{}]")],
  ])("fails without a write when %s", async (_name, damageStorage) => {
    jest.spyOn(console, "warn").mockImplementation();
    const { storage } = await openRepository();
    damageStorage(storage);
    const expectedValues = new Map(storage.values);
    expect((await createRepository(storage).loadWallet()).ok).toBe(false);
    expect(storage.values).toEqual(expectedValues);
  });

  it("does not report a fresh install when the root is missing after a failed read", async () => {
    jest.spyOn(console, "warn").mockImplementation();
    const storage = createMemoryStorage();
    jest.spyOn(storage, "getItem").mockRejectedValueOnce(new Error("Failed to read storage file"));
    const repository = createRepository(storage);
    await repository.loadWallet();
    expect((await repository.loadWallet()).ok).toBe(false);
  });
});

describe("readRawData", () => {
  it("returns the other values when one cannot be read", async () => {
    const storage = createMemoryStorage(Object.entries({ first: "1", second: "2" }));
    jest.spyOn(storage, "getItem").mockRejectedValueOnce(new Error("Row too big"));
    expect(await createRepository(storage).readRawData()).toEqual({ first: null, second: "2" });
  });
});
