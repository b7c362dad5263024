import { type LocalDate } from "./dates";
import { FREE_REMINDER_DAYS } from "./limits";
import { type Result } from "./result";
import { type CatalogCard } from "./schemas/catalog";
import {
  type Claim,
  type PerkState,
  type Person,
  type PointValuation,
  type Settings,
  type SignupBonus,
  type UserCard,
} from "./schemas/wallet";

/** Everything the user has stored. Never mutated: storage and caches compare by identity. */
export interface Wallet {
  readonly persons: Person[];
  readonly userCards: UserCard[];
  readonly cardSnapshots: CatalogCard[];
  readonly perkStates: PerkState[];
  /** In entry order. A card without claims has no entry. */
  readonly claimsByCardId: ReadonlyMap<string, Claim[]>;
  readonly signupBonuses: SignupBonus[];
  readonly pointValuations: PointValuation[];
  readonly settings: Settings;
}

export interface ActionContext {
  readonly today: LocalDate;
  /** The current instant in ISO 8601. */
  readonly now: string;
  readonly createId: () => string;
}

/** A user action: returns the next wallet, or the reason that nothing changed. */
export type WalletAction<Input> = (
  wallet: Wallet,
  input: Input,
  context: ActionContext,
) => Result<Wallet>;

/** Identifies one perk of one held card. */
export interface PerkKey {
  readonly userCardId: string;
  readonly perkId: string;
}

export function createWallet(context: ActionContext): Wallet {
  return {
    persons: [{ id: context.createId(), name: "You", isPrimary: true, createdAt: context.now }],
    userCards: [],
    cardSnapshots: [],
    perkStates: [],
    claimsByCardId: new Map(),
    signupBonuses: [],
    pointValuations: [],
    settings: {
      defaultReminderDays: FREE_REMINDER_DAYS,
      lastRecapMonth: context.today.slice(0, 7),
      entitlement: "free",
      notificationsGranted: false,
    },
  };
}

export function getPrimaryPerson(wallet: Wallet): Person {
  const person = wallet.persons.find(({ isPrimary }) => isPrimary);
  if (!person) {
    throw new Error("wallet.persons has no entry with isPrimary=true");
  }
  return person;
}

export function matchesPerkKey(record: PerkKey, key: PerkKey): boolean {
  return record.userCardId === key.userCardId && record.perkId === key.perkId;
}

/** Serializes `key` for use in a map or as a list key. Ids cannot contain a backslash. */
export function serializePerkKey(key: PerkKey): string {
  return `${key.userCardId}\\${key.perkId}`;
}
