import { isPremium } from "../free-tier";
import { listOwnedCards } from "../held-cards";
import { LIMITS } from "../limits";
import { createFailure, createSuccess, mapResult, type Failure, type Result } from "../result";
import { nameSchema } from "../schemas/primitives";
import { formatQuantity } from "../text";
import { type ActionContext, type Wallet } from "../wallet";
import { applyAutoClaims } from "./auto-claims";
import { checkOwner } from "./cards";
import { checkStorable, createLimitFailure, requirePerson } from "./guards";

interface PersonReference {
  readonly personId: string;
}

interface NameInput {
  readonly name: string;
}

interface MoveCardsInput extends PersonReference {
  readonly newOwnerId: string;
}

function normalizeName(text: string): string {
  return text.normalize("NFC").trim().replace(/\s+/g, " ");
}

/** Returns the name to store. No person but `personId` may have it already, ignoring case. */
export function parsePersonName(wallet: Wallet, text: string, personId?: string): Result<string> {
  const name = normalizeName(text);
  const duplicate = wallet.persons.find(
    (person) =>
      person.id !== personId && normalizeName(person.name).toLowerCase() === name.toLowerCase(),
  );
  if (duplicate) {
    return createFailure("invalid-input", `“${duplicate.name}” is already in your household`);
  }
  return checkStorable(nameSchema, name) ?? createSuccess(name);
}

export function checkPersonLimit(wallet: Wallet): Failure | undefined {
  return wallet.persons.length < LIMITS.personCount
    ? undefined
    : createLimitFailure(LIMITS.personCount, "people");
}

export function addPerson(
  wallet: Wallet,
  input: NameInput,
  { createId, now }: ActionContext,
): Result<Wallet> {
  if (!isPremium(wallet)) {
    return createFailure("premium-required", "Adding a person needs Premium");
  }
  return (
    checkPersonLimit(wallet) ??
    mapResult(parsePersonName(wallet, input.name), (name) => ({
      ...wallet,
      persons: [...wallet.persons, { id: createId(), name, isPrimary: false, createdAt: now }],
    }))
  );
}

export function renamePerson(wallet: Wallet, input: PersonReference & NameInput): Result<Wallet> {
  const { personId } = input;
  const found = requirePerson(wallet, personId);
  if (!found.ok) {
    return found;
  }
  return mapResult(parsePersonName(wallet, input.name, personId), (name) => ({
    ...wallet,
    persons: wallet.persons.map((person) =>
      person.id === personId ? { ...person, name } : person,
    ),
  }));
}

/**
 * Moves every card of `personId`. Unlike `editCard` it accepts closed and read-only cards, so that
 * a person can be deleted after Premium lapses.
 */
export function movePersonCards(
  wallet: Wallet,
  { personId, newOwnerId }: MoveCardsInput,
  context: ActionContext,
): Result<Wallet> {
  const userCards = wallet.userCards.map((card) =>
    card.ownerId === personId ? { ...card, ownerId: newOwnerId } : card,
  );
  return (
    checkOwner(wallet, newOwnerId) ??
    createSuccess(applyAutoClaims({ ...wallet, userCards }, context))
  );
}

export function deletePerson(wallet: Wallet, { personId }: PersonReference): Result<Wallet> {
  const person = requirePerson(wallet, personId);
  if (!person.ok) {
    return person;
  }
  if (person.value.isPrimary) {
    return createFailure("invalid-input", "The main cardholder can’t be deleted");
  }
  const cardCount = listOwnedCards(wallet, personId).length;
  if (cardCount > 0) {
    return createFailure(
      "person-has-cards",
      `${person.value.name} still has ${formatQuantity(cardCount, "card")}`,
    );
  }
  return createSuccess({ ...wallet, persons: wallet.persons.filter(({ id }) => id !== personId) });
}
