import { getLaterDate } from "../dates";
import { followListedFee, rescheduleFeeChanges, type FeeEntry } from "../fee-entry";
import { getListedFee } from "../fees";
import { hasCardSlot, isPremium } from "../free-tier";
import { FREE_CARD_COUNT, LIMITS } from "../limits";
import { type Cents } from "../money";
import { createFailure, createSuccess, mapResult, type Failure, type Result } from "../result";
import { catalogCardSchema, type CatalogCard } from "../schemas/catalog";
import { userCardSchema, type UserCard } from "../schemas/wallet";
import { type ActionContext, type Wallet } from "../wallet";
import { applyAutoClaims } from "./auto-claims";
import {
  checkStorable,
  createLimitFailure,
  requireCard,
  requireEditableCard,
  requirePerson,
} from "./guards";
import { recordTermChanges } from "./term-changes";
import { patchUserCard, upsertPerkStates } from "./updates";

/** The fields of a card that the user sets when adding it and can edit later. */
export type CardDetails = Pick<
  UserCard,
  | "ownerId"
  | "nickname"
  | "lastDigits"
  | "anniversaryMonth"
  | "anniversaryDay"
  | "resetsYearlyPerksOnAnniversary"
>;

interface CardReference {
  readonly userCardId: string;
}

interface AddCardInput extends CardReference {
  readonly product: CatalogCard;
  readonly details: CardDetails;
  /** Defaults to the listed fee. */
  readonly annualFee?: Cents;
}

interface EditCardInput extends CardReference {
  readonly details: Partial<CardDetails>;
  readonly feeChange?: FeeEntry;
}

export function checkOwner(wallet: Wallet, ownerId: string): Failure | undefined {
  const owner = requirePerson(wallet, ownerId);
  if (!owner.ok) {
    return owner;
  }
  return owner.value.isPrimary || isPremium(wallet)
    ? undefined
    : createFailure("premium-required", "Household cards need Premium");
}

function checkCardSlot(wallet: Wallet): Failure | undefined {
  return hasCardSlot(wallet)
    ? undefined
    : createFailure("premium-required", `The free plan holds ${FREE_CARD_COUNT} cards`);
}

export function addCard(
  wallet: Wallet,
  input: AddCardInput,
  context: ActionContext,
): Result<Wallet> {
  const listedFee = getListedFee(input.product, context.today);
  const { userCardId, product, details, annualFee = listedFee } = input;
  if (wallet.userCards.length >= LIMITS.cardCount) {
    return createLimitFailure(LIMITS.cardCount, "cards");
  }
  if (wallet.userCards.some(({ id }) => id === userCardId)) {
    return createFailure("invalid-input", "This card is already in your wallet");
  }
  const card = {
    ...details,
    id: userCardId,
    catalogCardId: product.id,
    annualFee,
    createdAt: context.now,
    addedOn: context.today,
  };
  const hasSnapshot = wallet.cardSnapshots.some(({ id }) => id === product.id);
  return (
    checkCardSlot(wallet) ??
    checkOwner(wallet, details.ownerId) ??
    checkStorable(userCardSchema, card) ??
    checkStorable(catalogCardSchema, product) ??
    createSuccess({
      ...wallet,
      userCards: [
        ...wallet.userCards,
        followListedFee(card, { previousFee: listedFee, product, today: context.today }),
      ],
      cardSnapshots: hasSnapshot ? wallet.cardSnapshots : [...wallet.cardSnapshots, product],
    })
  );
}

export function editCard(
  wallet: Wallet,
  { userCardId, details, feeChange }: EditCardInput,
  { today }: ActionContext,
): Result<Wallet> {
  const card = requireEditableCard(wallet, userCardId);
  if (!card.ok) {
    return card;
  }
  const feeChanges = rescheduleFeeChanges(card.value, details, today);
  const changes = {
    ...details,
    feeChanges: feeChange
      ? [...(feeChanges ?? []), { ...feeChange, changedOn: today }]
      : feeChanges,
  };
  return (
    checkOwner(wallet, details.ownerId ?? card.value.ownerId) ??
    mapResult(patchUserCard(wallet, userCardId, changes), (nextWallet) =>
      recordTermChanges(wallet, nextWallet, today),
    )
  );
}

export function closeCard(
  wallet: Wallet,
  { userCardId }: CardReference,
  { today }: ActionContext,
): Result<Wallet> {
  const card = requireCard(wallet, userCardId);
  return card.ok
    ? patchUserCard(wallet, userCardId, { closedOn: card.value.closedOn ?? today })
    : card;
}

/** Reopens a closed card. Periods that ended while it was closed are neither missed nor claimed. */
export function reopenCard(
  wallet: Wallet,
  { userCardId }: CardReference,
  context: ActionContext,
): Result<Wallet> {
  const card = requireCard(wallet, userCardId);
  if (!card.ok) {
    return card;
  }
  const { closedOn, closedSpans = [], ownerId, perks } = card.value;
  if (!closedOn) {
    return createSuccess(wallet);
  }
  const resumedStates = perks.flatMap(({ state }) =>
    state.autoClaim
      ? {
          ...state,
          autoClaim: {
            ...state.autoClaim,
            nextOn: getLaterDate(context.today, state.autoClaim.nextOn),
          },
        }
      : [],
  );
  const reopened = patchUserCard(upsertPerkStates(wallet, resumedStates), userCardId, {
    closedOn: undefined,
    closedSpans: [...closedSpans, { closedOn, reopenedOn: context.today }],
  });
  return (
    checkCardSlot(wallet) ??
    checkOwner(wallet, ownerId) ??
    mapResult(reopened, (nextWallet) => applyAutoClaims(nextWallet, context))
  );
}

/** Deletes a card with its claims, perk states and bonus, and its snapshot if no card shares it. */
export function deleteCard(wallet: Wallet, { userCardId }: CardReference): Result<Wallet> {
  const userCards = wallet.userCards.filter(({ id }) => id !== userCardId);
  const claimsByCardId = new Map(wallet.claimsByCardId);
  claimsByCardId.delete(userCardId);
  return mapResult(requireCard(wallet, userCardId), () => ({
    ...wallet,
    userCards,
    claimsByCardId,
    cardSnapshots: wallet.cardSnapshots.filter(({ id }) =>
      userCards.some((card) => card.catalogCardId === id),
    ),
    perkStates: wallet.perkStates.filter((state) => state.userCardId !== userCardId),
    signupBonuses: wallet.signupBonuses.filter((bonus) => bonus.userCardId !== userCardId),
  }));
}
