import { type ReactElement } from "react";

import { CATEGORY_COLORS } from "@/config/design-tokens";
import { type CatalogPerk } from "@/domain/schemas/catalog";
import { IconTile, type IconName } from "@/shared/components/icon";

import { PURCHASE_CATEGORY_DETAILS } from "./purchase-categories";

function getIconName({ category, certificate, period, purchaseCategories }: CatalogPerk): IconName {
  if (certificate) {
    return certificate.points ? "star-circle-outline" : "gift-outline";
  }
  if (period === "multiyear" && category === "travel") {
    return "passport";
  }
  const isBroadCategory = category === "travel" || category === "other";
  const narrowCategory = isBroadCategory
    ? purchaseCategories?.find((name) => name !== "other")
    : undefined;
  return PURCHASE_CATEGORY_DETAILS[narrowCategory ?? category].icon;
}

export function PerkIcon({ terms }: { readonly terms: CatalogPerk }): ReactElement {
  return <IconTile name={getIconName(terms)} hexColor={CATEGORY_COLORS[terms.category]} />;
}
