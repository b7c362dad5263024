import { type ReactElement } from "react";

import { getProductName } from "@/domain/held-cards";
import { type CatalogCard, type CatalogPerk } from "@/domain/schemas/catalog";
import { Icon } from "@/shared/components/icon";
import { ListGroup, ListRow } from "@/shared/components/list";
import { Row } from "@/shared/components/stack";
import { Text } from "@/shared/components/text";
import { Sheet } from "@/shared/overlays/sheet";
import { PerkIcon } from "@/shared/perks/perk-icon";
import { formatPerkTerms } from "@/shared/perks/perk-labels";

interface BenefitsSheetProps {
  readonly product: CatalogCard;
  readonly perks: readonly CatalogPerk[];
  readonly onClose: () => void;
}

export function BenefitsSheet({ product, perks, onClose }: BenefitsSheetProps): ReactElement {
  const { ongoingBenefits = [] } = product;
  return (
    <Sheet title="What’s included" subtitle={getProductName(product)} onClose={onClose}>
      {perks.length > 0 && (
        <ListGroup>
          {perks.map((perk) => (
            <ListRow
              key={perk.id}
              leading={<PerkIcon terms={perk} />}
              title={perk.title}
              subtitle={formatPerkTerms(perk)}
            />
          ))}
        </ListGroup>
      )}
      {ongoingBenefits.length > 0 && (
        <ListGroup>
          {ongoingBenefits.map((benefit) => (
            <Row key={benefit} gap={12} paddingHorizontal={14} paddingVertical={12}>
              <Icon name="check" color="success" />
              <Text flex={1}>{benefit}</Text>
            </Row>
          ))}
        </ListGroup>
      )}
    </Sheet>
  );
}
