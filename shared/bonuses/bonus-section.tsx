import { useState, type ReactElement } from "react";

import { useWallet } from "@/core/store/hooks";
import { type HeldCard } from "@/domain/held-cards";
import { findBonus } from "@/domain/signup-bonuses";
import { TextButton } from "@/shared/components/button";
import { MenuRow, SectionHeader } from "@/shared/components/list";
import { Column, Surface } from "@/shared/components/stack";

import { BonusSheet } from "./bonus-sheet";
import { BonusSummary } from "./bonus-summary";

/** The sign-up bonus of `card`, or a row that adds one. Empty if there is none to show or add. */
export function BonusSection({ card }: { readonly card: HeldCard }): ReactElement | null {
  const bonus = findBonus(useWallet("deferred"), card.id);
  const [isEditing, setIsEditing] = useState(false);
  const openSheet = (): void => setIsEditing(true);
  if (!bonus && !card.isEditable) {
    return null;
  }
  return (
    <Column>
      <SectionHeader title="Sign-up bonus">
        {bonus && card.isEditable && (
          <TextButton
            icon="pencil-outline"
            label="Edit"
            accessibilityLabel="Edit sign-up bonus"
            onPress={openSheet}
          />
        )}
      </SectionHeader>
      <Surface>
        {bonus ? (
          <BonusSummary card={card} bonus={bonus} />
        ) : (
          <MenuRow icon="flag-checkered" label="Track a sign-up bonus" onPress={openSheet} />
        )}
      </Surface>
      {isEditing && <BonusSheet card={card} onClose={() => setIsEditing(false)} />}
    </Column>
  );
}
