import { type ReactElement } from "react";
import { useWatch } from "react-hook-form";

import { useToday } from "@/core/store/hooks";
import { needsEnrollment } from "@/domain/held-cards";
import { formatMoney } from "@/domain/money";
import { isMultiYear, type PerkPeriod } from "@/domain/perk-periods";
import { Badge } from "@/shared/components/badge";
import { Banner } from "@/shared/components/banner";
import { Button } from "@/shared/components/button";
import { Column, Row, Surface } from "@/shared/components/stack";
import { Text } from "@/shared/components/text";
import { positiveMoneyTextSchema } from "@/shared/forms/field-schemas";
import { FormTextField } from "@/shared/forms/form-text-field";
import { useLivePeriod } from "@/shared/perks/use-live-period";

import { ClaimDateField } from "./claim-date-field";
import { PeriodBalance } from "./period-balance";
import { type ClaimForm } from "../hooks/use-claim-form";

/** Below this width for the amount, the date moves to its own line. */
const MIN_AMOUNT_WIDTH = 150;

interface ClaimPanelProps {
  readonly period: PerkPeriod;
  readonly form: ClaimForm;
}

function SubmitButton({ period, form }: ClaimPanelProps): ReactElement {
  const amountText = useWatch({ control: form.control, name: "amount" });
  const { data: amount } = positiveMoneyTextSchema.safeParse(amountText);
  const claimLabel = amount ? `Claim ${formatMoney(amount)}` : "Claim";
  return (
    <Button
      label={period.perk.terms.certificate ? "Mark used" : claimLabel}
      onPress={form.submitClaim}
    />
  );
}

function ClaimFields({ period, form }: ClaimPanelProps): ReactElement {
  const { certificate } = period.perk.terms;
  return (
    <>
      {needsEnrollment(period.perk) && (
        <Row>
          <Badge
            tone="warning"
            icon="alert-outline"
            label={`Enroll with ${period.card.product.issuer} first`}
          />
        </Row>
      )}
      {certificate && (
        <Text variant="control" marginBottom={-6}>
          {certificate.points ? "What are they worth to you?" : "What was it worth to you?"}
        </Text>
      )}
      <Row gap={8} flexWrap="wrap" alignItems="flex-start">
        <Column flexGrow={100} flexBasis={MIN_AMOUNT_WIDTH}>
          <FormTextField
            isMoney
            isLabelHidden
            control={form.control}
            name="amount"
            label="Amount"
            placeholder="0"
          />
        </Column>
        <Column flexGrow={1} maxWidth="100%">
          <ClaimDateField cardPerk={period} value={form.claimDate} onChange={form.setClaimDate} />
        </Column>
      </Row>
      <SubmitButton period={period} form={form} />
    </>
  );
}

function ClaimedSummary({ period, form }: ClaimPanelProps): ReactElement {
  const { perk, claimed } = period;
  const today = useToday();
  const hasOtherPeriods = !isMultiYear(perk) || period.end < today;
  return (
    <>
      {hasOtherPeriods && (
        <ClaimDateField cardPerk={period} value={form.claimDate} onChange={form.setClaimDate} />
      )}
      <Banner
        tone="success"
        icon="check-circle"
        title={
          perk.terms.certificate ? `Used, worth ${formatMoney(claimed)} to you` : "Fully claimed"
        }
        description={hasOtherPeriods ? "Change the date to log another period." : undefined}
      />
    </>
  );
}

/** The balance of the period that contains the claim date, and the form that claims it. */
export function ClaimPanel({ period: formPeriod, form }: ClaimPanelProps): ReactElement {
  const period = useLivePeriod(formPeriod);
  return (
    <Surface gap={12} padding={14}>
      <PeriodBalance period={period} />
      {period.isOpen ? (
        <ClaimFields period={period} form={form} />
      ) : (
        <ClaimedSummary period={period} form={form} />
      )}
    </Surface>
  );
}
