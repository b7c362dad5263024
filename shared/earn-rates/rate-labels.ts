import { type RewardCurrency } from "@/domain/schemas/catalog";

type RewardUnit = RewardCurrency["unit"];

/** Formats "3x" or "2%". */
export function formatMultiplier(multiplier: number, unit: RewardUnit): string {
  return `${multiplier}${unit === "cash" ? "%" : "x"}`;
}

/** Formats "3x points", "2x miles" or "2% cash back". */
export function formatRate(multiplier: number, unit: RewardUnit): string {
  return `${formatMultiplier(multiplier, unit)} ${unit === "cash" ? "cash back" : unit}`;
}

export function getSingularUnit(unit: RewardUnit): string {
  return unit === "miles" ? "mile" : "point";
}

/** Formats "1.25¢ a point" or "1¢ a mile". */
export function formatPointValue({ centsPerPoint, unit }: RewardCurrency): string {
  return `${centsPerPoint}¢ a ${getSingularUnit(unit)}`;
}
