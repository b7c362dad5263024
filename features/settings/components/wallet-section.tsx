import { useNavigation } from "@react-navigation/native";
import { type ReactElement } from "react";

import { useToday, useWallet } from "@/core/store/hooks";
import { listOpenCards } from "@/domain/held-cards";
import { type Person } from "@/domain/schemas/wallet";
import { findBonus, getBonusStatus } from "@/domain/signup-bonuses";
import { ListGroup, MenuRow } from "@/shared/components/list";

/** The number of characters that fit beside the row's label on a small phone. */
const MAX_NAMES_LENGTH = 16;

function describeHousehold(persons: readonly Person[]): string {
  if (persons.length === 1) {
    return "Just you";
  }
  const names = persons.map(({ name }) => name).join(", ");
  return names.length <= MAX_NAMES_LENGTH ? names : `${persons.length} people`;
}

export function WalletSection(): ReactElement {
  const navigation = useNavigation();
  const today = useToday();
  const wallet = useWallet();
  const { persons, pointValuations } = wallet;
  const activeBonusCount = listOpenCards(wallet)
    .flatMap((card) => findBonus(wallet, card.id) ?? [])
    .filter((bonus) => getBonusStatus(bonus, today) === "active").length;
  return (
    <ListGroup>
      <MenuRow
        icon="account-multiple-outline"
        label="Household"
        value={describeHousehold(persons)}
        onPress={() => navigation.navigate("Household")}
      />
      <MenuRow
        icon="scale-balance"
        label="Point values"
        value={pointValuations.length > 0 ? `${pointValuations.length} changed` : "Default"}
        onPress={() => navigation.navigate("PointValues")}
      />
      <MenuRow
        icon="flag-checkered"
        label="Sign-up bonuses"
        value={activeBonusCount > 0 ? `${activeBonusCount} active` : "None active"}
        onPress={() => navigation.navigate("SignupBonuses")}
      />
    </ListGroup>
  );
}
