import { type ReactElement } from "react";

import { type StackScreenProps } from "@/core/navigation/routes";
import { AnniversaryFields } from "@/shared/card-form/anniversary-fields";
import { CardFormScreen } from "@/shared/card-form/card-form-screen";
import { FeeFields } from "@/shared/card-form/fee-fields";
import { LabelFields } from "@/shared/card-form/label-fields";
import { OwnerField } from "@/shared/card-form/owner-field";
import { ProductFields } from "@/shared/card-form/product-fields";
import { Banner } from "@/shared/components/banner";

import { ReplacedCardFields } from "../components/replaced-card-fields";
import { useNewCardForm } from "../hooks/use-new-card-form";

export function CustomCardScreen({ route }: StackScreenProps<"CustomCard">): ReactElement {
  const { form, submitForm, submitLabel, replacedCard } = useNewCardForm(route.params ?? {});
  return (
    <CardFormScreen
      form={form}
      title="Create a card"
      submitLabel={submitLabel}
      onSubmit={submitForm}
    >
      {replacedCard && <ReplacedCardFields form={form} card={replacedCard} />}
      <ProductFields form={form} />
      <FeeFields form={form} />
      <AnniversaryFields form={form} perks={{ following: [], movable: [] }} />
      <LabelFields form={form} />
      <OwnerField form={form} />
      <Banner
        tone="primary"
        icon="ticket-confirmation-outline"
        title="You’ll add its credits next"
      />
    </CardFormScreen>
  );
}
