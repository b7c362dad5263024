import * as z from "zod";

import { checkPositiveAmount } from "@/domain/actions/guards";
import { parseMoneyInput } from "@/domain/money";
import { type Result } from "@/domain/result";

/** Wraps a domain parser as the schema of a text field, so that its rules are declared once. */
export function createTextSchema<T>(parse: (text: string) => Result<T>): z.ZodType<T, string> {
  return z.string().transform((text, context) => {
    const result = parse(text);
    if (!result.ok) {
      context.addIssue(result.error.message);
      return z.NEVER;
    }
    return result.value;
  });
}

/** Typed dollars, $0 included, to cents. */
export const moneyTextSchema = createTextSchema(parseMoneyInput);

/** Typed dollars above $0 to cents. */
export const positiveMoneyTextSchema = createTextSchema((text) => {
  const result = parseMoneyInput(text);
  return result.ok ? (checkPositiveAmount(result.value) ?? result) : result;
});
