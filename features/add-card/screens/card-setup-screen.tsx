import { type ReactElement } from "react";

import { CATALOG } from "@/catalog/catalog";
import { type StackScreenProps } from "@/core/navigation/routes";
import { useToday } from "@/core/store/hooks";
import { groupAnniversaryPerks } from "@/domain/anniversary-perks";
import { getListedFee } from "@/domain/fees";
import { listStandardPerks } from "@/domain/product-value";
import { AnniversaryFields } from "@/shared/card-form/anniversary-fields";
import { CardFormScreen } from "@/shared/card-form/card-form-screen";
import { FeeFields } from "@/shared/card-form/fee-fields";
import { LabelFields } from "@/shared/card-form/label-fields";
import { OwnerField } from "@/shared/card-form/owner-field";

import { ProductSummary } from "../components/product-summary";
import { ReplacedCardFields } from "../components/replaced-card-fields";
import { useNewCardForm } from "../hooks/use-new-card-form";

export function CardSetupScreen({ route }: StackScreenProps<"CardSetup">): ReactElement {
  const { catalogCardId, prefill } = route.params;
  const product = CATALOG.find(({ id }) => id === catalogCardId);
  if (!product) {
    throw new Error(`The catalogue has no card with id=${catalogCardId}`);
  }
  const today = useToday();
  const { form, submitForm, submitLabel, replacedCard } = useNewCardForm({
    catalogCard: product,
    prefill,
  });
  const anniversaryPerks = groupAnniversaryPerks(listStandardPerks(product, today));
  return (
    <CardFormScreen
      form={form}
      title="Set up your card"
      submitLabel={submitLabel}
      onSubmit={submitForm}
    >
      {replacedCard && <ReplacedCardFields form={form} card={replacedCard} />}
      <ProductSummary product={product} />
      <OwnerField form={form} />
      <AnniversaryFields form={form} perks={anniversaryPerks} />
      <FeeFields
        form={form}
        regularFee={getListedFee(product, today)}
        hint={replacedCard && "If it was prorated, enter what you paid."}
      />
      <LabelFields form={form} />
    </CardFormScreen>
  );
}
