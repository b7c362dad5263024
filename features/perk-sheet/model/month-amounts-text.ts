import { formatMonthNumber } from "@/domain/dates";
import { formatMoney } from "@/domain/money";
import { type CatalogPerk } from "@/domain/schemas/catalog";

/** Formats each month that has its own amount as "$35 in December". */
export function listMonthAmounts({ monthAmounts = {} }: CatalogPerk): string[] {
  return Object.entries(monthAmounts).map(
    ([month, amount]) => `${formatMoney(amount)} in ${formatMonthNumber(Number(month))}`,
  );
}
