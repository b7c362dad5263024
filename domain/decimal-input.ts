import { createFailure, createSuccess, type ErrorCode, type Result } from "./result";

const NEGATIVE_NUMBER = /^[-−–]\s*\$?[\d.,]+$/;
const POINT_DECIMAL = /^(\d*|[1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d*))?$/;
const COMMA_DECIMAL = /^(\d*),(\d{0,2})$/;

interface DecimalRules {
  readonly max: number;
  /** Lifts the limit of two decimal places. */
  readonly allowsAnyPrecision?: boolean;
  readonly errorCode: ErrorCode;
  readonly messages: Record<"malformed" | "negative" | "tooLarge", string>;
}

/**
 * Parses a typed, non-negative number that has no unit or surrounding spaces, without rounding.
 * A comma separates thousands before three digits and decimals before one or two.
 */
export function parseDecimalInput(text: string, rules: DecimalRules): Result<number> {
  const { max, allowsAnyPrecision, errorCode, messages } = rules;
  if (NEGATIVE_NUMBER.test(text)) {
    return createFailure(errorCode, messages.negative);
  }
  const [, whole = "", fraction = ""] = POINT_DECIMAL.exec(text) ?? COMMA_DECIMAL.exec(text) ?? [];
  if (whole === "" && fraction === "") {
    return createFailure(errorCode, messages.malformed);
  }
  if (fraction.length > 2 && !allowsAnyPrecision) {
    return createFailure(errorCode, "Use at most two decimal places");
  }
  const value = Number(`${whole.replaceAll(",", "")}.${fraction}`);
  return value > max ? createFailure(errorCode, messages.tooLarge) : createSuccess(value);
}
