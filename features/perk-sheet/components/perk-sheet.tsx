import { useState, type ReactElement } from "react";

import { closePerkSheet } from "@/core/navigation/perk-sheet-store";
import { type LocalDate } from "@/domain/dates";
import { type CardPerk } from "@/domain/held-cards";
import { confirmDiscard } from "@/shared/forms/discard-guard";
import { unsavedSheetFlag } from "@/shared/forms/form-sheet";
import { Sheet } from "@/shared/overlays/sheet";
import { CustomPerkSheet } from "@/shared/perks/custom-perk-sheet";
import { PerkIcon } from "@/shared/perks/perk-icon";
import { formatPerkTerms } from "@/shared/perks/perk-labels";

import { ClaimHistory } from "./claim-history";
import { ClaimSection } from "./claim-section";
import { CorrectionSheet } from "./correction-sheet";
import { TermsOptions, TrackingOptions, type PerkOption } from "./perk-options";
import { PerkReminderSheet } from "./perk-reminder";
import { TrackingSheet } from "./tracking-sheet";
import { UsageNotes } from "./usage-notes";
import { useClaimForm } from "../hooks/use-claim-form";

interface PerkSheetProps extends CardPerk {
  readonly initialDate?: LocalDate;
  /** While false, nothing is drawn and the user's input is kept. */
  readonly isVisible: boolean;
}

export function PerkSheet({
  card,
  perk,
  initialDate,
  isVisible,
}: PerkSheetProps): ReactElement | null {
  const form = useClaimForm({ card, perk }, initialDate);
  unsavedSheetFlag.useHold(form.isDirty);
  const [option, setOption] = useState<PerkOption>();
  const closeOption = (): void => setOption(undefined);
  const { terms } = perk;
  const hasOptions = card.isEditable && !terms.isRetired;

  if (!isVisible) {
    return null;
  }
  return (
    <>
      <Sheet
        title={terms.title}
        subtitle={`${card.label} · ${formatPerkTerms(terms)}`}
        leading={<PerkIcon terms={terms} />}
        isDragLocked={form.isDirty}
        onClose={form.isDirty ? () => confirmDiscard(closePerkSheet) : closePerkSheet}
      >
        <UsageNotes terms={terms} />
        <ClaimSection card={card} perk={perk} form={form} />
        {hasOptions && <TrackingOptions perk={perk} onSelect={setOption} />}
        <ClaimHistory card={card} perk={perk} />
        {hasOptions && <TermsOptions perk={perk} onSelect={setOption} />}
      </Sheet>
      {option === "reminder" && <PerkReminderSheet perk={perk} onClose={closeOption} />}
      {option === "tracking" && <TrackingSheet card={card} perk={perk} onClose={closeOption} />}
      {option === "correction" && <CorrectionSheet card={card} perk={perk} onClose={closeOption} />}
      {option === "custom" && <CustomPerkSheet card={card} perk={perk} onClose={closeOption} />}
    </>
  );
}
