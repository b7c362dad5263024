import { useNavigation } from "@react-navigation/native";
import { type ReactElement } from "react";

import { type Person } from "@/domain/schemas/wallet";
import { CardIllustration } from "@/shared/cards/card-illustration";
import { Button } from "@/shared/components/button";
import { EmptyState } from "@/shared/components/empty-state";
import { Column } from "@/shared/components/stack";

/** Shown when `person`, or without one the whole household, has no open card. */
export function EmptyInsights({ person }: { readonly person: Person | undefined }): ReactElement {
  const navigation = useNavigation();
  const prefill = person && { ownerId: person.id, anniversaryMonth: null };
  return (
    <Column paddingTop="12%">
      <CardIllustration />
      <EmptyState
        title={
          person && !person.isPrimary
            ? `${person.name} has no open cards`
            : "Is each card worth its fee?"
        }
        description="Add a card to see what it earns back and whether to keep it at renewal."
      >
        <Button
          icon="plus"
          label="Add a card"
          onPress={() => navigation.navigate("AddCard", { prefill })}
        />
      </EmptyState>
    </Column>
  );
}
