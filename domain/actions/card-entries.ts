import { applyProductTerms, type ProductTerms } from "../custom-card";
import { isFeeChange, rescheduleFeeChanges, type FeeEntry } from "../fee-entry";
import { type Cents } from "../money";
import { createFailure, type Result } from "../result";
import { catalogCardSchema, type CatalogCard } from "../schemas/catalog";
import { type ActionContext, type Wallet } from "../wallet";
import { addCard, closeCard, editCard, type CardDetails } from "./cards";
import { checkStorable, requireEditableCard } from "./guards";
import { patchUserCard } from "./updates";

/** Everything that the user enters for a card. It is saved whole or not at all. */
interface CardEntry {
  readonly userCardId: string;
  readonly details: CardDetails;
  readonly fee: FeeEntry;
}

interface NewCardEntry extends CardEntry {
  readonly product: CatalogCard;
}

interface ProductChange extends NewCardEntry {
  readonly replacedCardId: string;
  /** What the replaced card cost in this fee year, after any refund. */
  readonly replacedCardFee: Cents;
}

/** Adds a card. With a fee for this year only, the listed fee applies from the next renewal. */
export function addCardEntry(
  wallet: Wallet,
  { fee, ...input }: NewCardEntry,
  context: ActionContext,
): Result<Wallet> {
  if (fee.scope === "onward") {
    return addCard(wallet, { ...input, annualFee: fee.amount }, context);
  }
  const added = addCard(wallet, input, context);
  return added.ok ? editCardEntry(added.value, { ...input, fee }, context) : added;
}

/** Edits a card, recording a fee change only if `fee` differs from the fee in force. */
export function editCardEntry(
  wallet: Wallet,
  { userCardId, details, fee }: CardEntry,
  context: ActionContext,
): Result<Wallet> {
  const card = requireEditableCard(wallet, userCardId);
  if (!card.ok) {
    return card;
  }
  // `fee` refers to the fee year of the new anniversary.
  const feeChanges = rescheduleFeeChanges(card.value, details, context.today);
  const editedCard = { ...card.value, ...details, feeChanges };
  const feeChange = isFeeChange(editedCard, fee, context.today) ? fee : undefined;
  return editCard(wallet, { userCardId, details, feeChange }, context);
}

/** Edits a custom card together with the terms of its snapshot. */
export function editCustomCardEntry(
  wallet: Wallet,
  { terms, ...entry }: CardEntry & { readonly terms: ProductTerms },
  context: ActionContext,
): Result<Wallet> {
  const card = requireEditableCard(wallet, entry.userCardId);
  if (!card.ok) {
    return card;
  }
  if (!card.value.product.isCustom) {
    return createFailure("invalid-input", "Only cards you created can be changed this way");
  }
  const product = applyProductTerms(card.value.product, terms);
  const cardSnapshots = wallet.cardSnapshots.map((snapshot) =>
    snapshot.id === product.id ? product : snapshot,
  );
  return (
    checkStorable(catalogCardSchema, product) ??
    editCardEntry({ ...wallet, cardSnapshots }, entry, context)
  );
}

function closeReplacedCard(
  wallet: Wallet,
  { replacedCardId: userCardId, replacedCardFee }: ProductChange,
  context: ActionContext,
): Result<Wallet> {
  const card = requireEditableCard(wallet, userCardId);
  if (!card.ok) {
    return card;
  }
  const fee: FeeEntry = { amount: replacedCardFee, scope: "year" };
  const feeChange = isFeeChange(card.value, fee, context.today) ? fee : undefined;
  const edited = editCard(wallet, { userCardId, details: {}, feeChange }, context);
  return edited.ok ? closeCard(edited.value, { userCardId }, context) : edited;
}

/** Closes a card and adds the one that replaces it, as opened today, or does neither. */
export function changeProduct(
  wallet: Wallet,
  change: ProductChange,
  context: ActionContext,
): Result<Wallet> {
  const closed = closeReplacedCard(wallet, change, context);
  const added = closed.ok ? addCardEntry(closed.value, change, context) : closed;
  return added.ok
    ? patchUserCard(added.value, change.userCardId, { openedAt: context.today })
    : added;
}
