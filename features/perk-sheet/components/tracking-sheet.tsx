import { zodResolver } from "@hookform/resolvers/zod";
import { type ReactElement } from "react";
import { useController, useForm, useWatch } from "react-hook-form";
import * as z from "zod";

import { REWARD_CURRENCIES } from "@/catalog/catalog";
import { useDispatch, useWallet, useWalletStore } from "@/core/store/hooks";
import { isWholeCredit } from "@/domain/actions/auto-claims";
import { setTrackingMode } from "@/domain/actions/perks";
import { type CardPerk, type HeldPerk } from "@/domain/held-cards";
import { formatMoney, formatMoneyInput } from "@/domain/money";
import { isMultiYear } from "@/domain/perk-periods";
import { suggestCertificateValue } from "@/domain/point-values";
import { type CatalogPerk } from "@/domain/schemas/catalog";
import { type TrackingMode } from "@/domain/schemas/wallet";
import { formatList } from "@/domain/text";
import { type Wallet } from "@/domain/wallet";
import { type Option } from "@/shared/components/option";
import { OptionList } from "@/shared/components/option-list";
import { reportResult } from "@/shared/feedback/toast-store";
import { positiveMoneyTextSchema } from "@/shared/forms/field-schemas";
import { FormSheet } from "@/shared/forms/form-sheet";
import { FormTextField } from "@/shared/forms/form-text-field";
import { confirmEnrollment } from "@/shared/perks/use-claim";

import { listMonthAmounts } from "../model/month-amounts-text";

const MANUAL_LABEL = "I claim it myself";

const MODE_OPTIONS: Option<TrackingMode>[] = [
  {
    value: "manual",
    icon: "gesture-tap",
    label: MANUAL_LABEL,
    description: "You tap Claim each time you use it.",
  },
  {
    value: "auto",
    icon: "autorenew",
    label: "Claim it automatically",
    description: "For a bill that uses it every time.",
  },
  {
    value: "ignored",
    icon: "eye-off-outline",
    label: "Ignore it",
    description: "No reminders, and not counted as missed.",
  },
];

const trackingFormSchema = z.discriminatedUnion("mode", [
  z.object({ mode: z.literal("auto"), amount: positiveMoneyTextSchema }),
  z.object({ mode: z.enum(["manual", "ignored"]), amount: z.string() }),
]);

type TrackingFormInput = z.input<typeof trackingFormSchema>;
type TrackingFormOutput = z.output<typeof trackingFormSchema>;

export function formatTrackingMode({ trackingMode, state }: HeldPerk): string {
  if (trackingMode === "auto" && state.autoClaim) {
    const { amount } = state.autoClaim;
    return amount === undefined ? "In full, automatically" : `${formatMoney(amount)} automatically`;
  }
  return trackingMode === "ignored" ? "Not tracked" : MANUAL_LABEL;
}

function describeAutoAmount(terms: CatalogPerk, amountText: string): string {
  if (!isWholeCredit(terms, positiveMoneyTextSchema.safeParse(amountText).data)) {
    return "Claimed once a period, up to what’s left.";
  }
  const monthTexts = listMonthAmounts(terms);
  return monthTexts.length > 0
    ? `The whole credit, so ${formatList(monthTexts)}.`
    : "The whole credit. Enter less for a smaller bill.";
}

function toTrackingForm(wallet: Wallet, cardPerk: CardPerk): TrackingFormInput {
  const { terms, state, trackingMode } = cardPerk.perk;
  const amount =
    state.autoClaim?.amount ??
    (terms.certificate
      ? suggestCertificateValue(wallet, cardPerk, REWARD_CURRENCIES)
      : terms.amount);
  return { mode: trackingMode, amount: amount ? formatMoneyInput(amount) : "" };
}

export function TrackingSheet({
  card,
  perk,
  onClose,
}: CardPerk & { readonly onClose: () => void }): ReactElement {
  const store = useWalletStore();
  const wallet = useWallet();
  const dispatch = useDispatch();
  const { control, formState, handleSubmit } = useForm<
    TrackingFormInput,
    unknown,
    TrackingFormOutput
  >({
    resolver: zodResolver(trackingFormSchema),
    defaultValues: toTrackingForm(wallet, { card, perk }),
  });
  const { field: mode } = useController({ control, name: "mode" });
  const amountText = useWatch({ control, name: "amount" });

  function saveTracking(form: TrackingFormOutput): void {
    if (reportResult(dispatch(setTrackingMode, { ...perk.key, ...form }))) {
      onClose();
    }
  }

  return (
    <FormSheet
      title="Tracking"
      subtitle={perk.terms.title}
      submitLabel="Save"
      isDirty={formState.isDirty}
      onSubmit={handleSubmit((form) =>
        form.mode === "auto"
          ? confirmEnrollment(store, { card, perk }, () => saveTracking(form))
          : saveTracking(form),
      )}
      onClose={onClose}
    >
      <OptionList
        options={MODE_OPTIONS.filter(({ value }) => value !== "auto" || !isMultiYear(perk))}
        value={mode.value}
        onChange={mode.onChange}
      />
      {mode.value === "auto" && (
        <FormTextField
          isMoney
          control={control}
          name="amount"
          label="Amount each time"
          placeholder="0"
          hint={describeAutoAmount(perk.terms, amountText)}
        />
      )}
    </FormSheet>
  );
}
