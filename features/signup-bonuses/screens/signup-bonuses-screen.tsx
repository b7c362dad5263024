import { useNavigation } from "@react-navigation/native";
import { useState, type ReactElement } from "react";

import { GUTTER } from "@/config/design-tokens";
import { type HeldCard } from "@/domain/held-cards";
import { BonusSheet } from "@/shared/bonuses/bonus-sheet";
import { Button } from "@/shared/components/button";
import { EmptyState } from "@/shared/components/empty-state";
import { SectionHeader } from "@/shared/components/list";
import { Column } from "@/shared/components/stack";
import { Text } from "@/shared/components/text";
import { GroupedList } from "@/shared/layout/grouped-list";
import { StackHeader } from "@/shared/layout/headers";
import { Screen } from "@/shared/layout/screen";
import { useRequirePremium } from "@/shared/premium/premium-gate";

import { CardBonusRow } from "../components/card-bonus-row";
import { useBonusSections } from "../hooks/use-bonus-sections";

export function SignupBonusesScreen(): ReactElement {
  const navigation = useNavigation();
  const requirePremium = useRequirePremium();
  const sections = useBonusSections();
  const [editedCard, setEditedCard] = useState<HeldCard>();

  function editBonus(card: HeldCard): void {
    if (card.isReadOnly) {
      requirePremium({ feature: "read-only" });
    } else {
      setEditedCard(card);
    }
  }

  const introduction = (
    <Text color="muted" paddingHorizontal={GUTTER}>
      Working toward a welcome offer? Earnback counts it when it picks your card for a purchase.
    </Text>
  );
  return (
    <Screen>
      <StackHeader title="Sign-up bonuses" />
      <GroupedList
        header={sections.length > 0 ? introduction : undefined}
        sections={sections}
        getItemKey={({ card }) => card.id}
        renderItem={({ card, bonus }) => (
          <CardBonusRow card={card} bonus={bonus} onPress={() => editBonus(card)} />
        )}
        renderSectionHeader={({ title }) => <SectionHeader title={title} />}
        empty={
          <Column paddingTop="30%">
            <EmptyState
              icon="flag-checkered"
              title="Never miss a welcome offer"
              description="Add a card, then track the spending that earns its bonus."
            >
              <Button
                icon="plus"
                label="Add a card"
                onPress={() => navigation.navigate("AddCard")}
              />
            </EmptyState>
          </Column>
        }
      />
      {editedCard && <BonusSheet card={editedCard} onClose={() => setEditedCard(undefined)} />}
    </Screen>
  );
}
