import { type ReactElement } from "react";

import { type CatalogPerk } from "@/domain/schemas/catalog";
import { formatList } from "@/domain/text";
import { Icon } from "@/shared/components/icon";
import { Column, Row } from "@/shared/components/stack";
import { Text } from "@/shared/components/text";

/** How and where a perk is used. Renders nothing for a perk that says neither. */
export function UsageNotes({ terms }: { readonly terms: CatalogPerk }): ReactElement | null {
  const { howToUse = "", merchantHints } = terms;
  const storeNames = formatList(merchantHints);
  if (howToUse === "" && storeNames === "") {
    return null;
  }
  return (
    <Column gap={6}>
      {howToUse !== "" && (
        <Text color="muted" fontSize={14} lineHeight={20}>
          {howToUse}
        </Text>
      )}
      {storeNames !== "" && (
        <Row gap={6} alignItems="flex-start">
          <Icon name="storefront-outline" size={17} color="muted" />
          <Text aria-label={`Works at ${storeNames}`} variant="caption" color="text" flex={1}>
            {storeNames}
          </Text>
        </Row>
      )}
    </Column>
  );
}
