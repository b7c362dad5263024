import { groupBy } from "@/domain/collections";
import { type LocalDate } from "@/domain/dates";
import { isMultiYear } from "@/domain/perk-periods";
import { type PerkSummary } from "@/domain/wallet-summary";

const GROUP_KEYS = [
  "credits",
  "certificates",
  "multiYear",
  "upcoming",
  "ignored",
  "ended",
] as const;

export type PerkGroupKey = (typeof GROUP_KEYS)[number];

export interface GroupedPerk extends PerkSummary {
  readonly groupKey: PerkGroupKey;
}

export interface PerkGroup {
  readonly key: PerkGroupKey;
  readonly perks: readonly GroupedPerk[];
}

function getGroupKey({ perk, period }: PerkSummary, today: LocalDate): PerkGroupKey {
  const { isRetired, endsOn = today, certificate } = perk.terms;
  if (isRetired || endsOn < today) {
    return "ended";
  }
  if (perk.trackingMode === "ignored") {
    return "ignored";
  }
  if (!period) {
    return "upcoming";
  }
  if (certificate) {
    return "certificates";
  }
  return isMultiYear(perk) ? "multiYear" : "credits";
}

/** Groups `perks` in display order. The `credits` group is present even when it is empty. */
export function groupPerks(perks: readonly PerkSummary[], today: LocalDate): PerkGroup[] {
  const perksByKey = groupBy(
    perks.map((perk) => ({ ...perk, groupKey: getGroupKey(perk, today) })),
    ({ groupKey }) => groupKey,
  );
  return GROUP_KEYS.filter((key) => key === "credits" || perksByKey.has(key)).map((key) => ({
    key,
    perks: perksByKey.get(key) ?? [],
  }));
}
