import { formatMoney, type Cents } from "@/domain/money";

export const PLOT_HEIGHT = 104;

/** A month without claims keeps a baseline mark, shorter than the bar of any amount. */
const ZERO_BAR_HEIGHT = 3;
const MIN_BAR_HEIGHT = 6;
const MAX_CORNER_RADIUS = 8;

/** Keeps a label to six characters, the most that fit above a bar on a 320-point screen. */
const MAX_UNABBREVIATED_DOLLARS = 9_999;

export interface BarShape {
  readonly height: number;
  readonly cornerRadius: number;
}

/** Returns the bar for `value` on a linear scale from 0 on which `maxValue` fills the plot. */
export function getBarShape(value: number, maxValue: number): BarShape {
  const height =
    value > 0 ? Math.max(MIN_BAR_HEIGHT, (value / maxValue) * PLOT_HEIGHT) : ZERO_BAR_HEIGHT;
  return { height, cornerRadius: Math.min(MAX_CORNER_RADIUS, height / 2) };
}

/** Rounds `cents` to whole dollars or, for a large amount, to three digits: `$432`, `$20.5k`. */
export function formatBarLabel(cents: Cents): string {
  if (cents > 0 && cents < 100) {
    return "<$1";
  }
  const dollars = Math.round(cents / 100);
  if (dollars <= MAX_UNABBREVIATED_DOLLARS) {
    return formatMoney(dollars * 100);
  }
  const rounded = Number(dollars.toPrecision(3));
  return rounded < 1_000_000 ? `$${rounded / 1_000}k` : `$${rounded / 1_000_000}M`;
}
