import * as z from "zod";

import { type Services } from "@/core/services/services";
import { createFailure, createSuccess, type Result } from "@/domain/result";
import { claimSchema, SCHEMA_VERSION, type Claim } from "@/domain/schemas/wallet";
import { type Wallet } from "@/domain/wallet";
import { decodeWallet, encodeWallet } from "@/domain/wallet-document";

import { writeJson } from "./json-values";

export const ROOT_KEY = "earnback/wallet";
const CLAIM_KEY_PREFIX = "earnback/claims/";

const claimListSchema = z.array(claimSchema);
const rootSchema = z.looseObject({
  schemaVersion: z.literal(SCHEMA_VERSION),
  claimKeys: z.array(z.object({ userCardId: z.string(), key: z.string() })),
});

type Dependencies = Pick<Services, "storage" | "createId">;

/** The storage key of each claim list, by identity, that the stored root names. */
type ClaimListKeys = ReadonlyMap<readonly Claim[] | undefined, string>;

export interface WalletRepository {
  /** Returns null on a fresh install. Never writes and never rejects. */
  loadWallet(): Promise<Result<Wallet | null>>;
  /** Rejects unless `wallet` is stored. Calls must not overlap. */
  saveWallet(wallet: Wallet): Promise<void>;
  /** Returns every stored value by key, with null for one that cannot be read. */
  readRawData(): Promise<Record<string, string | null>>;
}

async function readClaimList({ storage }: Dependencies, key: string): Promise<unknown> {
  const text = await storage.getItem(key);
  if (text === null) {
    throw new Error(`The wallet names key=${key}, which is not in storage`);
  }
  return JSON.parse(text);
}

/** A failure here loses nothing, and the next save removes the same keys. */
async function removeUnusedKeys(
  { storage }: Dependencies,
  usedKeys: ReadonlySet<string>,
): Promise<void> {
  try {
    const keys = await storage.getAllKeys();
    const unusedKeys = keys.filter((key) => key.startsWith(CLAIM_KEY_PREFIX) && !usedKeys.has(key));
    if (unusedKeys.length > 0) {
      await storage.multiRemove(unusedKeys);
    }
  } catch (error) {
    console.warn("Failed to remove unused claim keys", error);
  }
}

/**
 * Stores a wallet as one root value that names one key for each card's claims. A save writes the
 * changed claim lists under new keys and the root last, so an interrupted save leaves the old
 * wallet or the new one.
 */
export function createWalletRepository(dependencies: Dependencies): WalletRepository {
  const { storage, createId } = dependencies;
  let storedKeys: ClaimListKeys = new Map();

  async function readWallet(): Promise<Result<Wallet | null>> {
    const rootText = await storage.getItem(ROOT_KEY);
    if (rootText === null) {
      return createSuccess(null);
    }
    const rootJson: unknown = JSON.parse(rootText);
    const root = rootSchema.safeParse(rootJson).data;
    if (!root) {
      // decodeWallet tells a newer format from a damaged one.
      return decodeWallet(rootJson, []);
    }
    const claimLists = await Promise.all(
      root.claimKeys.map(({ key }) => readClaimList(dependencies, key)),
    );
    const result = decodeWallet({ ...root, claims: claimLists.flat() }, []);
    if (result.ok) {
      const { claimsByCardId } = result.value;
      storedKeys = new Map(
        root.claimKeys.map(({ userCardId, key }) => [claimsByCardId.get(userCardId), key]),
      );
    }
    return result;
  }

  return {
    loadWallet: () =>
      readWallet().catch((error: unknown) => {
        console.warn("Failed to load the wallet", error);
        return createFailure("storage-failed", "Your saved wallet couldn’t be read.");
      }),

    async saveWallet(wallet) {
      const nextKeys = new Map<readonly Claim[], string>();
      const claimKeys = [];
      for (const [userCardId, claims] of wallet.claimsByCardId) {
        const key = storedKeys.get(claims) ?? `${CLAIM_KEY_PREFIX}${createId()}`;
        if (!storedKeys.has(claims)) {
          await writeJson(storage, key, claimListSchema.encode(claims));
        }
        nextKeys.set(claims, key);
        claimKeys.push({ userCardId, key });
      }
      const records = encodeWallet({ ...wallet, claimsByCardId: new Map() });
      await writeJson(storage, ROOT_KEY, { ...records, claims: undefined, claimKeys });
      storedKeys = nextKeys;
      await removeUnusedKeys(dependencies, new Set(nextKeys.values()));
    },

    async readRawData() {
      const keys = await storage.getAllKeys();
      const entries = keys.map(
        async (key) => [key, await storage.getItem(key).catch(() => null)] as const,
      );
      return Object.fromEntries(await Promise.all(entries));
    },
  };
}
