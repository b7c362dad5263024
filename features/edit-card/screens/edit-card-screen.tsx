import { type ReactElement } from "react";

import { type StackScreenProps } from "@/core/navigation/routes";
import { useToday, useWallet } from "@/core/store/hooks";
import { groupHeldAnniversaryPerks } from "@/domain/anniversary-perks";
import { getRegularFee } from "@/domain/fee-entry";
import { findHeldCard, type HeldCard } from "@/domain/held-cards";
import { AnniversaryFields } from "@/shared/card-form/anniversary-fields";
import { CardFormScreen } from "@/shared/card-form/card-form-screen";
import { FeeFields } from "@/shared/card-form/fee-fields";
import { LabelFields } from "@/shared/card-form/label-fields";
import { OwnerField } from "@/shared/card-form/owner-field";
import { ProductFields } from "@/shared/card-form/product-fields";
import { CardThumbnail } from "@/shared/cards/card-face";
import { MissingCardScreen } from "@/shared/cards/missing-card-screen";
import { ListGroup, ListRow } from "@/shared/components/list";

import { useEditCardForm } from "../hooks/use-edit-card-form";

function EditCardForm({ card }: { readonly card: HeldCard }): ReactElement {
  const today = useToday();
  const { form, submitForm } = useEditCardForm(card);
  const { isCustom, faceColor, issuer } = card.product;
  return (
    <CardFormScreen form={form} title="Edit card" submitLabel="Save changes" onSubmit={submitForm}>
      {isCustom ? (
        <ProductFields form={form} />
      ) : (
        <ListGroup>
          <ListRow
            leading={<CardThumbnail faceColor={faceColor} />}
            title={card.label}
            subtitle={issuer}
          />
        </ListGroup>
      )}
      <FeeFields form={form} regularFee={getRegularFee(card, today)} />
      <AnniversaryFields form={form} perks={groupHeldAnniversaryPerks(card, today)} />
      <LabelFields form={form} />
      <OwnerField form={form} />
    </CardFormScreen>
  );
}

export function EditCardScreen({ route }: StackScreenProps<"EditCard">): ReactElement {
  const card = findHeldCard(useWallet(), route.params.userCardId);
  return card ? <EditCardForm card={card} /> : <MissingCardScreen />;
}
