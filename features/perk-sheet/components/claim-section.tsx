import { type ReactElement } from "react";

import { type CardPerk } from "@/domain/held-cards";

import { ClaimPanel } from "./claim-panel";
import { ClosedNotice, IgnoredNotice, NotOfferedNotice, ReadOnlyNotice } from "./perk-notices";
import { type ClaimForm } from "../hooks/use-claim-form";

/** The claim form, or the reason that the perk cannot be claimed. */
export function ClaimSection({
  card,
  perk,
  form,
}: CardPerk & { readonly form: ClaimForm }): ReactElement {
  if (card.closedOn) {
    return <ClosedNotice userCardId={card.id} closedOn={card.closedOn} />;
  }
  if (card.isReadOnly) {
    return <ReadOnlyNotice period={form.period} />;
  }
  if (!form.period) {
    return <NotOfferedNotice terms={perk.terms} onSelectDate={form.setClaimDate} />;
  }
  if (perk.trackingMode === "ignored") {
    return <IgnoredNotice perk={perk} />;
  }
  return <ClaimPanel period={form.period} form={form} />;
}
