import { useState, type ReactElement } from "react";

import { type StackScreenProps } from "@/core/navigation/routes";
import { MissingCardScreen } from "@/shared/cards/missing-card-screen";
import { IconButton } from "@/shared/components/button";
import { StackHeader } from "@/shared/layout/headers";
import { Screen } from "@/shared/layout/screen";
import { CustomPerkSheet } from "@/shared/perks/custom-perk-sheet";

import { CardDetailList } from "../components/card-detail-list";
import { CardOptionsSheet } from "../components/card-options-sheet";
import { useCardSummary } from "../hooks/use-card-summary";

export function CardDetailScreen({ route }: StackScreenProps<"CardDetail">): ReactElement {
  const summary = useCardSummary(route.params.userCardId);
  const [openSheet, setOpenSheet] = useState<"options" | "custom-perk" | null>(null);
  if (!summary) {
    return <MissingCardScreen />;
  }
  const { card } = summary;
  const closeSheet = (): void => setOpenSheet(null);
  return (
    <Screen>
      <StackHeader title={card.label}>
        <IconButton
          icon="dots-horizontal"
          label="Card options"
          onPress={() => setOpenSheet("options")}
        />
      </StackHeader>
      <CardDetailList
        key={card.id}
        summary={summary}
        onAddCredit={() => setOpenSheet("custom-perk")}
      />
      {openSheet === "options" && <CardOptionsSheet card={card} onClose={closeSheet} />}
      {openSheet === "custom-perk" && <CustomPerkSheet card={card} onClose={closeSheet} />}
    </Screen>
  );
}
