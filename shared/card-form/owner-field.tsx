import { useNavigation } from "@react-navigation/native";
import { type ReactElement } from "react";
import { useController } from "react-hook-form";

import { useIsPremium, useWallet } from "@/core/store/hooks";
import { type Person } from "@/domain/schemas/wallet";
import { Chip } from "@/shared/components/chip";
import { Row } from "@/shared/components/stack";
import { FieldFrame } from "@/shared/forms/field-frame";
import { useRequirePremium } from "@/shared/premium/premium-gate";

import { type CardForm } from "./use-card-form";

export function OwnerField({ form }: { readonly form: CardForm }): ReactElement {
  const navigation = useNavigation();
  const { persons } = useWallet();
  const isPremium = useIsPremium();
  const requirePremium = useRequirePremium();
  const { field } = useController({ control: form.control, name: "details.ownerId" });

  function selectOwner({ id, isPrimary }: Person): void {
    if (isPrimary) {
      field.onChange(id);
    } else {
      requirePremium({ feature: "household" }, () => field.onChange(id));
    }
  }

  function openHousehold(): void {
    requirePremium({ feature: "household" }, () => navigation.navigate("Household"));
  }

  return (
    <FieldFrame
      label="Cardholder"
      hint={isPremium ? undefined : "Track a partner’s cards with Premium."}
    >
      <Row columnGap={8} flexWrap="wrap">
        {persons.map((person) => (
          <Chip
            key={person.id}
            label={person.name}
            icon={person.isPrimary || isPremium ? undefined : "lock-outline"}
            isSelected={person.id === field.value}
            onPress={() => selectOwner(person)}
          />
        ))}
        <Chip
          role="button"
          label="Someone else"
          icon={isPremium ? "plus" : "lock-outline"}
          onPress={openHousehold}
        />
      </Row>
    </FieldFrame>
  );
}
