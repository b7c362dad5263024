import { type ReactElement } from "react";

import { useToday } from "@/core/store/hooks";
import { formatShortDate } from "@/domain/dates";
import { FREE_PLAN_MESSAGE } from "@/domain/free-tier";
import { type HeldCard } from "@/domain/held-cards";
import { Banner } from "@/shared/components/banner";
import { TextButton } from "@/shared/components/button";
import { Icon } from "@/shared/components/icon";
import { ListRow } from "@/shared/components/list";
import { Surface } from "@/shared/components/stack";
import { useRequirePremium } from "@/shared/premium/premium-gate";

import { useCardActions } from "../hooks/use-card-actions";

/** Says why a closed or read-only `card` takes no claims, and offers the way to change that. */
export function StatusBanner({ card }: { readonly card: HeldCard }): ReactElement {
  const today = useToday();
  const requirePremium = useRequirePremium();
  const { requestReopen } = useCardActions(card);
  if (card.closedOn) {
    return (
      <Surface>
        <ListRow
          leading={<Icon name="archive-outline" color="muted" />}
          title={`Closed ${formatShortDate(card.closedOn, today)}`}
          subtitle="Reopen it to claim or edit."
          trailing={<TextButton label="Reopen" onPress={requestReopen} />}
        />
      </Surface>
    );
  }
  return (
    <Banner
      tone="primary"
      icon="lock-outline"
      title="This card is read-only"
      description={`${FREE_PLAN_MESSAGE} Get Premium to claim and edit here.`}
      onPress={() => requirePremium({ feature: "read-only" })}
    />
  );
}
