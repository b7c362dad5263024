import { zodResolver } from "@hookform/resolvers/zod";
import { startTransition, useState } from "react";
import { useForm, type Control } from "react-hook-form";
import * as z from "zod";

import { REWARD_CURRENCIES } from "@/catalog/catalog";
import { useToday, useWallet } from "@/core/store/hooks";
import { type LocalDate } from "@/domain/dates";
import { type CardPerk } from "@/domain/held-cards";
import { formatMoneyInput } from "@/domain/money";
import { getDefaultClaimAmount, getPerkPeriod, type PerkPeriod } from "@/domain/perk-periods";
import { suggestCertificateValue } from "@/domain/point-values";
import { type Wallet } from "@/domain/wallet";
import { positiveMoneyTextSchema } from "@/shared/forms/field-schemas";
import { useClaim } from "@/shared/perks/use-claim";

const claimFormSchema = z.object({ amount: positiveMoneyTextSchema });

export interface ClaimForm {
  readonly control: Control<
    z.input<typeof claimFormSchema>,
    unknown,
    z.output<typeof claimFormSchema>
  >;
  readonly claimDate: LocalDate;
  /** The period that contains `claimDate`, or undefined if the perk is not offered then. */
  readonly period: PerkPeriod | undefined;
  readonly isDirty: boolean;
  readonly setClaimDate: (date: LocalDate) => void;
  readonly submitClaim: () => void;
}

function formatDefaultAmount(wallet: Wallet, period: PerkPeriod): string {
  const amount = period.perk.terms.certificate
    ? suggestCertificateValue(wallet, period, REWARD_CURRENCIES)
    : getDefaultClaimAmount(period);
  return amount ? formatMoneyInput(amount) : "";
}

export function useClaimForm({ card, perk }: CardPerk, initialDate?: LocalDate): ClaimForm {
  const wallet = useWallet("deferred");
  const today = useToday();
  const claimPerk = useClaim();
  // Undefined means today, so that the date moves on at midnight.
  const [claimedOn, setClaimedOn] = useState(initialDate);
  const period = getPerkPeriod(card, perk, claimedOn ?? today);
  // The amount follows the period's balance until the user types one.
  const { control, formState, handleSubmit, reset, setError, clearErrors } = useForm({
    resolver: zodResolver(claimFormSchema),
    values: { amount: period ? formatDefaultAmount(wallet, period) : "" },
    resetOptions: { keepDirtyValues: true },
  });

  return {
    control,
    claimDate: claimedOn ?? today,
    period,
    isDirty: Boolean(formState.dirtyFields.amount && period?.isOpen),
    setClaimDate(date) {
      setClaimedOn(date === today ? undefined : date);
      clearErrors();
    },
    submitClaim: handleSubmit(({ amount }) =>
      claimPerk({
        card,
        perk,
        amount,
        claimedOn,
        onSuccess() {
          startTransition(() => reset(undefined, { keepDirtyValues: false }));
        },
        onFailure: ({ error }) => setError("amount", { message: error.message }),
      }),
    ),
  };
}
