import * as z from "zod";

import { type KeyValueStorage } from "@/core/services/key-value-storage";
import { type Services } from "@/core/services/services";
import { createFailure, createSuccess, mapResult, type Result } from "@/domain/result";
import { SCHEMA_VERSION, type Claim } from "@/domain/schemas/wallet";
import { type Wallet } from "@/domain/wallet";
import {
  assertDecodable,
  checkVersion,
  decodeWallet,
  encodeClaims,
  encodeSections,
} from "@/domain/wallet-document";

import { readJson, writeJson } from "./json-values";

export const ROOT_KEY = "earnback/wallet";
const CLAIM_KEY_PREFIX = "earnback/claims/";

const rootSchema = z.looseObject({
  schemaVersion: z.literal(SCHEMA_VERSION),
  claimKeys: z.array(z.object({ userCardId: z.string(), key: z.string() })),
});

/** The wallet's claim list that each storage key holds. Lists are compared by identity. */
type ClaimListsByKey = Map<string, Claim[] | undefined>;

interface EncodedWallet {
  readonly wallet: Wallet;
  /** The JSON of the sections of `wallet`. A save reuses those that have not changed. */
  readonly sections: Record<string, unknown>;
}

interface StoredWallet extends EncodedWallet {
  readonly claimLists: ClaimListsByKey;
}

export interface WalletRepository {
  /** Returns null on a fresh install. Never writes and never rejects. */
  loadWallet(): Promise<Result<Wallet | null>>;
  /** Rejects unless `wallet` is stored. Must not overlap another save or a load. */
  saveWallet(wallet: Wallet): Promise<void>;
  /** Returns every stored value by key, with null for one that cannot be read. */
  readRawData(): Promise<Record<string, string | null>>;
}

async function listClaimKeys(storage: KeyValueStorage): Promise<string[]> {
  return (await storage.getAllKeys()).filter((key) => key.startsWith(CLAIM_KEY_PREFIX));
}

async function readClaimList(storage: KeyValueStorage, key: string): Promise<unknown[]> {
  const claims = await readJson(storage, key);
  if (!Array.isArray(claims)) {
    throw new Error(`The root names key=${key}, which holds no claim list`);
  }
  return claims;
}

async function readStoredWallet(storage: KeyValueStorage): Promise<Result<StoredWallet | null>> {
  const rootJson = await readJson(storage, ROOT_KEY);
  if (rootJson === undefined && (await listClaimKeys(storage)).length > 0) {
    throw new Error(`Storage has claim lists but no value for key=${ROOT_KEY}`);
  }
  if (rootJson === undefined || rootJson === null) {
    return createSuccess(null);
  }
  const versionFailure = checkVersion(rootJson);
  if (versionFailure) {
    return versionFailure;
  }
  const { claimKeys, ...sections } = rootSchema.parse(rootJson);
  const claims = await Promise.all(claimKeys.map(({ key }) => readClaimList(storage, key)));
  return mapResult(decodeWallet({ ...sections, claims: claims.flat() }, []), (wallet) => ({
    wallet,
    sections,
    claimLists: new Map(
      claimKeys.map(({ userCardId, key }) => [key, wallet.claimsByCardId.get(userCardId)]),
    ),
  }));
}

/** While the cards are those of `previous`, only the changed claim lists need the check. */
function assertChangesDecodable(wallet: Wallet, previous: Wallet | undefined): void {
  const hasSameCards =
    wallet.userCards === previous?.userCards && wallet.cardSnapshots === previous.cardSnapshots;
  const uncheckedLists = [...wallet.claimsByCardId].filter(
    ([userCardId, claims]) => !hasSameCards || claims !== previous.claimsByCardId.get(userCardId),
  );
  assertDecodable({ ...wallet, claimsByCardId: new Map(uncheckedLists) });
}

/** A failure here loses nothing, and the next save removes the same keys. */
async function removeUnusedKeys(
  storage: KeyValueStorage,
  usedKeys: ReadonlySet<string>,
): Promise<void> {
  try {
    const unusedKeys = (await listClaimKeys(storage)).filter((key) => !usedKeys.has(key));
    if (unusedKeys.length > 0) {
      await storage.multiRemove(unusedKeys);
    }
  } catch (error) {
    console.warn("Failed to remove unused claim keys", error);
  }
}

async function readRawData(storage: KeyValueStorage): Promise<Record<string, string | null>> {
  const entries = (await storage.getAllKeys()).map(
    async (key) => [key, await storage.getItem(key).catch(() => null)] as const,
  );
  return Object.fromEntries(await Promise.all(entries));
}

/**
 * Stores a wallet as one root value that names one key for each card's claims. A save writes the
 * changed claim lists under new keys and the root last, so an interrupted save leaves the old
 * wallet or the new one.
 */
export function createWalletRepository({
  storage,
  createId,
}: Pick<Services, "storage" | "createId">): WalletRepository {
  /** The lists that the stored root may name. Undefined until a load or a save succeeds. */
  let storedLists: ClaimListsByKey | undefined;
  let lastStored: EncodedWallet | undefined;
  let isFreshInstall = false;
  let hasLoadFailed = false;

  async function loadWallet(): Promise<Result<Wallet | null>> {
    try {
      const result = await readStoredWallet(storage);
      if (!result.ok) {
        return result;
      }
      // After a failed read, iOS reports the key as missing until the app restarts.
      if (result.value === null && hasLoadFailed) {
        throw new Error(`The value for key=${ROOT_KEY} is missing after a failed read`);
      }
      storedLists = result.value?.claimLists ?? new Map();
      lastStored = result.value ?? undefined;
      isFreshInstall = result.value === null;
      return createSuccess(lastStored?.wallet ?? null);
    } catch (error) {
      console.warn("Failed to load the wallet", error);
      hasLoadFailed = true;
      return createFailure("storage-failed", "Your saved wallet couldn’t be read.");
    }
  }

  async function writeClaimList(claims: Claim[]): Promise<string> {
    const key = `${CLAIM_KEY_PREFIX}${createId()}`;
    await writeJson(storage, key, encodeClaims(claims));
    return key;
  }

  async function writeWallet(wallet: Wallet): Promise<void> {
    assertChangesDecodable(wallet, lastStored?.wallet);
    const sections = { ...lastStored?.sections, ...encodeSections(wallet, lastStored?.wallet) };
    if (isFreshInstall) {
      // A null root distinguishes an interrupted first save from a lost root.
      await writeJson(storage, ROOT_KEY, null);
      isFreshInstall = false;
    }
    const keysByList = new Map([...(storedLists ?? [])].map(([key, claims]) => [claims, key]));
    const nextLists: ClaimListsByKey = new Map();
    const claimKeys = [];
    for (const [userCardId, claims] of wallet.claimsByCardId) {
      const key = keysByList.get(claims) ?? (await writeClaimList(claims));
      nextLists.set(key, claims);
      claimKeys.push({ userCardId, key });
    }
    // The root write can take effect and still reject, so both sets of keys stay until it resolves.
    storedLists &&= new Map([...storedLists, ...nextLists]);
    await writeJson(storage, ROOT_KEY, { schemaVersion: SCHEMA_VERSION, ...sections, claimKeys });
    storedLists = nextLists;
    lastStored = { wallet, sections };
  }

  async function saveWallet(wallet: Wallet): Promise<void> {
    try {
      await writeWallet(wallet);
    } finally {
      // Also after a failure, so that partial saves cannot fill the storage.
      if (storedLists) {
        await removeUnusedKeys(storage, new Set(storedLists.keys()));
      }
    }
  }

  return { loadWallet, saveWallet, readRawData: () => readRawData(storage) };
}
