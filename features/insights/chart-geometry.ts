import { formatMoney, type Cents } from "@/domain/money";

export const PLOT_HEIGHT = 104;

/** A month without claims keeps a baseline mark, shorter than the bar of any amount. */
const ZERO_BAR_HEIGHT = 3;
const MIN_BAR_HEIGHT = 6;
const MAX_CORNER_RADIUS = 8;

/** The longest label that fits above a bar on a 320-point screen. */
const MAX_LABEL_LENGTH = "$999.99".length;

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

/** Formats `cents` exactly if that fits above a bar, otherwise to three digits: `$1.04k`. */
export function formatBarLabel(cents: Cents): string {
  const exactLabel = formatMoney(cents);
  if (exactLabel.length <= MAX_LABEL_LENGTH) {
    return exactLabel;
  }
  const dollars = Number((cents / 100).toPrecision(3));
  return dollars < 1_000_000 ? `$${dollars / 1_000}k` : `$${dollars / 1_000_000}M`;
}
