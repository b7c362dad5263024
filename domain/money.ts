import { parseDecimalInput } from "./decimal-input";
import { LIMITS } from "./limits";
import { createFailure, mapResult, type Result } from "./result";

/** An integer number of US cents. */
export type Cents = number;

const MINUS_SIGN = "−";

export const AMOUNT_LIMIT_MESSAGE = `The most you can enter is ${formatMoney(LIMITS.amountCents)}`;

export function convertToCents(dollars: number): Cents {
  return Math.round(dollars * 100);
}

export function convertToDollars(cents: Cents): number {
  return cents / 100;
}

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

/** Parses a typed dollar amount. Zero is valid here, because a fee can be $0. */
export function parseMoneyInput(text: string): Result<Cents> {
  const numberText = text.trim().replace(/^\$\s*|\s*\$$/, "");
  if (numberText === "") {
    return createFailure("invalid-amount", "Enter an amount");
  }
  const dollars = parseDecimalInput(numberText, {
    max: convertToDollars(LIMITS.amountCents),
    errorCode: "invalid-amount",
    messages: {
      malformed: "Enter a number, like 6 or 6.50",
      negative: "The amount can’t be negative",
      tooLarge: AMOUNT_LIMIT_MESSAGE,
    },
  });
  return mapResult(dollars, convertToCents);
}
