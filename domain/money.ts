import { LIMITS } from "./limits";
import { createFailure, createSuccess, type Result } from "./result";

/** An integer number of US cents. */
export type Cents = number;

const MINUS_SIGN = "−";
const POINT_DECIMAL = /^(\d*|[1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d*))?$/;
const COMMA_DECIMAL = /^(\d*),(\d{0,2})$/;

/** Formats a non-negative integer with thousands separators: `60,000`. */
export function formatCount(count: number): string {
  return String(count).replace(/\B(?=(\d{3})+$)/g, ",");
}

/** Formats non-negative `cents` as the text of an amount field: `10` or `1,250.50`. */
export function formatMoneyInput(cents: Cents): string {
  const dollars = formatCount(Math.floor(cents / 100));
  const fraction = cents % 100;
  return fraction === 0 ? dollars : `${dollars}.${String(fraction).padStart(2, "0")}`;
}

/** Formats `cents` as `$10`, `$12.95` or `−$70`. */
export function formatMoney(cents: Cents): string {
  return `${cents < 0 ? MINUS_SIGN : ""}$${formatMoneyInput(Math.abs(cents))}`;
}

/** Formats a net value as `+$100`, `$0` or `−$70`. */
export function formatSignedMoney(cents: Cents): string {
  return `${cents > 0 ? "+" : ""}${formatMoney(cents)}`;
}

/**
 * Parses a typed dollar amount without rounding. Zero is valid here, because a fee can be $0.
 * A comma separates thousands before three digits and decimals before one or two.
 */
export function parseMoneyInput(text: string): Result<Cents> {
  const numberText = text.trim().replace(/^\$\s*|\s*\$$/, "");
  if (numberText === "") {
    return createFailure("invalid-amount", "Enter an amount");
  }
  if (/^[-−–]\s*\$?[\d.,]+$/.test(numberText)) {
    return createFailure("invalid-amount", "The amount can’t be negative");
  }
  const [, whole = "", fraction = ""] =
    POINT_DECIMAL.exec(numberText) ?? COMMA_DECIMAL.exec(numberText) ?? [];
  if (whole === "" && fraction === "") {
    return createFailure("invalid-amount", "Enter a number, like 6 or 6.50");
  }
  if (fraction.length > 2) {
    return createFailure("invalid-amount", "Use at most two decimal places");
  }
  const cents = Number(whole.replaceAll(",", "")) * 100 + Number(fraction.padEnd(2, "0"));
  if (cents > LIMITS.amountCents) {
    return createFailure(
      "invalid-amount",
      `The most you can enter is ${formatMoney(LIMITS.amountCents)}`,
    );
  }
  return createSuccess(cents);
}
