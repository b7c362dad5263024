import { type ReactElement } from "react";

import { getProductName } from "@/domain/held-cards";
import { type CatalogCard, type CatalogPerk } from "@/domain/schemas/catalog";
import { BenefitsSection } from "@/shared/cards/benefits-section";
import { ListGroup, ListRow, SectionHeader } from "@/shared/components/list";
import { Column } from "@/shared/components/stack";
import { Sheet } from "@/shared/overlays/sheet";
import { PerkIcon } from "@/shared/perks/perk-icon";
import { formatPerkTerms } from "@/shared/perks/perk-labels";

interface BenefitsSheetProps {
  readonly product: CatalogCard;
  readonly perks: readonly CatalogPerk[];
  readonly onClose: () => void;
}

export function BenefitsSheet({ product, perks, onClose }: BenefitsSheetProps): ReactElement {
  return (
    <Sheet title="What’s included" subtitle={getProductName(product)} onClose={onClose}>
      <Column marginTop={-12}>
        {perks.length > 0 && (
          <>
            <SectionHeader title="Credits" />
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
          </>
        )}
        <BenefitsSection product={product} />
      </Column>
    </Sheet>
  );
}
