import type * as z from "zod";

import { FREE_PLAN_MESSAGE } from "../free-tier";
import { findHeldCard, type CardPerk, type HeldCard } from "../held-cards";
import { LIMITS } from "../limits";
import { AMOUNT_LIMIT_MESSAGE, formatCount, type Cents } from "../money";
import { createFailure, createSuccess, type Failure, type Result } from "../result";
import { type Person } from "../schemas/wallet";
import { type PerkKey, type Wallet } from "../wallet";

export function requirePerson(wallet: Wallet, personId: string): Result<Person> {
  const person = wallet.persons.find(({ id }) => id === personId);
  return person
    ? createSuccess(person)
    : createFailure("not-found", "This person is no longer in your household");
}

export const REMINDER_TIMING_LOCKED = createFailure(
  "premium-required",
  "Custom reminder timing needs Premium",
);

export function requireCard(wallet: Wallet, userCardId: string): Result<HeldCard> {
  const card = findHeldCard(wallet, userCardId);
  return card
    ? createSuccess(card)
    : createFailure("not-found", "This card is no longer in your wallet");
}

export function requireEditableCard(wallet: Wallet, userCardId: string): Result<HeldCard> {
  const card = requireCard(wallet, userCardId);
  if (card.ok && card.value.closedOn) {
    return createFailure("card-closed", "This card is closed. Reopen it to make changes.");
  }
  if (card.ok && card.value.isReadOnly) {
    return createFailure("card-read-only", `This card is read-only. ${FREE_PLAN_MESSAGE}`);
  }
  return card;
}

export function requireEditablePerk(wallet: Wallet, key: PerkKey): Result<CardPerk> {
  const card = requireEditableCard(wallet, key.userCardId);
  if (!card.ok) {
    return card;
  }
  const perk = card.value.perks.find(({ terms }) => terms.id === key.perkId);
  return perk
    ? createSuccess({ card: card.value, perk })
    : createFailure("not-found", "This credit is no longer on the card");
}

export function checkPositiveAmount(amount: Cents): Failure | undefined {
  if (!Number.isInteger(amount) || amount <= 0) {
    return createFailure("invalid-amount", "Enter an amount above $0");
  }
  if (amount > LIMITS.amountCents) {
    return createFailure("invalid-amount", AMOUNT_LIMIT_MESSAGE);
  }
  return undefined;
}

/** Refuses a `record` that `schema` could not store, so that no action makes a wallet unsavable. */
export function checkStorable<Schema extends z.ZodType>(
  schema: Schema,
  record: z.output<Schema>,
): Failure | undefined {
  const issue = schema.safeEncode(record).error?.issues[0];
  return issue && createFailure("invalid-input", issue.message);
}

export function createLimitFailure(limit: number, pluralNoun: string): Failure {
  return createFailure(
    "limit-reached",
    `Earnback holds at most ${formatCount(limit)} ${pluralNoun}`,
  );
}
