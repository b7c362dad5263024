import { createSuccess, type Result } from "../result";
import { pointValuationSchema, type PointValuation } from "../schemas/wallet";
import { type Wallet } from "../wallet";
import { checkStorable } from "./guards";

function listOtherValuations(wallet: Wallet, currency: string): PointValuation[] {
  return wallet.pointValuations.filter((valuation) => valuation.currency !== currency);
}

export function setPointValue(wallet: Wallet, valuation: PointValuation): Result<Wallet> {
  const pointValuations = [...listOtherValuations(wallet, valuation.currency), valuation];
  return (
    checkStorable(pointValuationSchema, valuation) ?? createSuccess({ ...wallet, pointValuations })
  );
}

/** Removes the user's valuation of `currency`, so that the catalogue's default applies. */
export function resetPointValue(
  wallet: Wallet,
  { currency }: { currency: string },
): Result<Wallet> {
  return createSuccess({ ...wallet, pointValuations: listOtherValuations(wallet, currency) });
}
