import { CATALOG } from "@/catalog/catalog";
import { type LocalDate } from "@/domain/dates";
import { type Result } from "@/domain/result";
import { type CatalogCard } from "@/domain/schemas/catalog";
import { type Settings } from "@/domain/schemas/wallet";
import { createWallet, type ActionContext, type Wallet } from "@/domain/wallet";

export const PRIMARY_ID = "you";
export const PARTNER_ID = "partner";

let idCount = 0;

/** Returns a unique id with the length of the app's own. */
export function createSequentialId(): string {
  idCount += 1;
  return `00000000-0000-4000-8000-${String(idCount).padStart(12, "0")}`;
}

/** Returns the context of an action taken at local noon on `today`. */
export function createContext(today: LocalDate): ActionContext {
  return { today, now: new Date(`${today}T12:00`).toISOString(), createId: createSequentialId };
}

export function unwrapResult<T>(result: Result<T>): T {
  if (!result.ok) {
    throw new Error(
      `Expected a success but got code=${result.error.code}: ${result.error.message}`,
    );
  }
  return result.value;
}

export function getCatalogCard(id: string): CatalogCard {
  const product = CATALOG.find((entry) => entry.id === id);
  if (!product) {
    throw new Error(`The catalogue has no card with id=${id}`);
  }
  return product;
}

/** Returns a wallet without cards, past onboarding, with reminders allowed. */
export function createOnboardedWallet(today: LocalDate, settings: Partial<Settings> = {}): Wallet {
  const wallet = createWallet({ ...createContext(today), createId: () => PRIMARY_ID });
  return {
    ...wallet,
    settings: { ...wallet.settings, hasOnboarded: true, notificationsGranted: true, ...settings },
  };
}

export function addPartner(wallet: Wallet, name = "Sam"): Wallet {
  const partner = { id: PARTNER_ID, name, isPrimary: false, createdAt: "2026-01-01T12:00:00.000Z" };
  return { ...wallet, persons: [...wallet.persons, partner] };
}

/** Returns a Park-Miller generator of numbers between 0 and 1. */
export function createRandom(seed: number): () => number {
  const modulus = 2 ** 31 - 1;
  let state = ((Math.abs(seed) * 1_000_003) % (modulus - 1)) + 1;
  return () => {
    state = (state * 48_271) % modulus;
    return state / modulus;
  };
}
