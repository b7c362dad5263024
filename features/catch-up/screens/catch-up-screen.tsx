import { type ReactElement } from "react";

import { type StackScreenProps } from "@/core/navigation/routes";
import { useWallet } from "@/core/store/hooks";
import { findHeldCard } from "@/domain/held-cards";
import { MissingCardScreen } from "@/shared/cards/missing-card-screen";
import { StackHeader } from "@/shared/layout/headers";
import { Screen } from "@/shared/layout/screen";

import { CatchUpForm } from "../components/catch-up-form";

export function CatchUpScreen({ route }: StackScreenProps<"CatchUp">): ReactElement {
  const card = findHeldCard(useWallet(), route.params.userCardId);
  if (!card) {
    return <MissingCardScreen />;
  }
  return (
    <Screen>
      <StackHeader title="Catch up" />
      <CatchUpForm card={card} />
    </Screen>
  );
}
