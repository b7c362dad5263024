import { useCallback, useMemo, useState } from "react";

import { CATALOG } from "@/catalog/catalog";
import { useToday, useWallet } from "@/core/store/hooks";
import {
  findMerchant,
  getMerchantCategory,
  listMerchants,
  suggestMerchants,
  type Merchant,
} from "@/domain/merchants";
import { parseMoneyInput } from "@/domain/money";
import { type Purchase } from "@/domain/purchase-matching";
import { type PurchaseCategory } from "@/domain/schemas/catalog";
import { normalizeText } from "@/domain/text";

const DEFAULT_CATEGORY = "dining";

/** The start of an amount such as "0.05", which is not yet a number above 0 and not an error. */
const INCOMPLETE_AMOUNT = /^\s*\$?0*([.,]0*)?\s*$/;

export interface PurchaseDraft {
  readonly amountText: string;
  readonly merchantText: string;
  readonly isSuggesting: boolean;
  /** The chip last tapped, and the merchant that was entered at the time. */
  readonly selection?: { readonly category: PurchaseCategory; readonly merchantKey: string };
}

const EMPTY_DRAFT: PurchaseDraft = { amountText: "", merchantText: "", isSuggesting: false };

export interface PurchaseForm {
  /** Replaced on every edit. */
  readonly draft: PurchaseDraft;
  readonly purchase: Purchase;
  readonly amountError?: string;
  /** The known merchant that the entered text names. */
  readonly merchant?: Merchant;
  readonly suggestions: readonly Merchant[];
  readonly setAmountText: (text: string) => void;
  readonly setMerchantText: (text: string) => void;
  readonly selectMerchant: (merchant: Merchant) => void;
  readonly selectCategory: (category: PurchaseCategory) => void;
  readonly clearFields: () => void;
}

/** A known merchant sets the category until the user taps a chip for that merchant. */
function resolveCategory({ selection }: PurchaseDraft, merchant?: Merchant): PurchaseCategory {
  return merchant && merchant.key !== selection?.merchantKey
    ? getMerchantCategory(merchant, selection?.category)
    : (selection?.category ?? DEFAULT_CATEGORY);
}

export function usePurchaseForm(): PurchaseForm {
  const wallet = useWallet();
  const date = useToday();
  const [draft, setDraft] = useState(EMPTY_DRAFT);
  const merchants = useMemo(() => listMerchants(wallet, CATALOG), [wallet]);
  const updateDraft = (changes: Partial<PurchaseDraft>): void =>
    setDraft((current) => ({ ...current, ...changes }));
  // Stable, so that a keystroke does not render the category chips.
  const selectCategory = useCallback(
    (category: PurchaseCategory) =>
      setDraft((current) => ({
        ...current,
        selection: { category, merchantKey: normalizeText(current.merchantText) },
      })),
    [],
  );

  const { amountText, merchantText } = draft;
  const amount = INCOMPLETE_AMOUNT.test(amountText) ? undefined : parseMoneyInput(amountText);
  const merchantKey = normalizeText(merchantText);
  const merchant = findMerchant(merchants, merchantText);
  const category = resolveCategory(draft, merchant);
  const cents = amount?.ok ? amount.value : undefined;
  const purchase = useMemo(
    () => ({ date, category, merchantKey, amount: cents }),
    [date, category, merchantKey, cents],
  );
  return {
    draft,
    purchase,
    amountError: amount?.ok === false ? amount.error.message : undefined,
    merchant,
    suggestions: draft.isSuggesting ? suggestMerchants(merchants, merchantText) : [],
    setAmountText: (text) => updateDraft({ amountText: text }),
    setMerchantText: (text) => updateDraft({ merchantText: text, isSuggesting: true }),
    selectMerchant: ({ name }) => updateDraft({ merchantText: name, isSuggesting: false }),
    selectCategory,
    clearFields: () => updateDraft(EMPTY_DRAFT),
  };
}
