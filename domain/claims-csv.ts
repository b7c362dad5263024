import { unparse } from "papaparse";

import { indexBy } from "./collections";
import { compareDates } from "./dates";
import { listHeldCards } from "./held-cards";
import { convertToDollars } from "./money";
import { type PerkCategory } from "./schemas/catalog";
import { type Wallet } from "./wallet";

/** Without it, Excel reads the file in a legacy code page and garbles accents. */
const BYTE_ORDER_MARK = "\uFEFF";

const COLUMNS = ["Date", "Owner", "Card", "Credit", "Category", "Amount", "Undone"];

/** Papa Parse's default pattern misses a formula that contains a line break. */
const FORMULA_PATTERN = /^[=+\-@\t\r]/;

/** Matches text that a spreadsheet converts to a number or a date, such as "0042" or "5/24". */
const NUMERIC_PATTERN = /^[$(.]*\d[\d\s.,:/%)eE+-]*$/;

function escapeNumericText(text: string): string {
  return NUMERIC_PATTERN.test(text) ? `'${text}` : text;
}

/** Returns every claim, undone ones too, as CSV in order of date. */
export function serializeClaimsCsv(
  wallet: Wallet,
  categoryLabels: Record<PerkCategory, string>,
): string {
  const entries = listHeldCards(wallet).flatMap((card) => {
    const perksById = indexBy(card.perks, ({ terms }) => terms.id);
    return (wallet.claimsByCardId.get(card.id) ?? []).flatMap((claim) => {
      const terms = perksById.get(claim.perkId)?.terms;
      return terms ? { card, terms, claim } : [];
    });
  });
  const rows = entries
    .sort((first, second) => compareDates(first.claim.claimedOn, second.claim.claimedOn))
    .map(({ card, terms, claim }) => [
      claim.claimedOn,
      ...[card.owner.name, card.name, terms.title].map(escapeNumericText),
      categoryLabels[terms.category],
      convertToDollars(claim.amount).toFixed(2),
      claim.undone ? "Yes" : "No",
    ]);
  return BYTE_ORDER_MARK + unparse([COLUMNS, ...rows], { escapeFormulae: FORMULA_PATTERN });
}
