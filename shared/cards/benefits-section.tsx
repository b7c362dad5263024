import { type ReactElement } from "react";

import { type CatalogCard } from "@/domain/schemas/catalog";
import { Icon } from "@/shared/components/icon";
import { SectionHeader } from "@/shared/components/list";
import { Row, Surface } from "@/shared/components/stack";
import { Text } from "@/shared/components/text";

export function BenefitsSection({
  product,
}: {
  readonly product: CatalogCard;
}): ReactElement | null {
  if (!product.ongoingBenefits?.length) {
    return null;
  }
  return (
    <>
      <SectionHeader title="Ongoing benefits" />
      <Surface gap={10} padding={14}>
        {product.ongoingBenefits.map((benefit, index) => (
          <Row key={index} gap={10} alignItems="flex-start">
            <Icon name="check" color="success" />
            <Text flex={1} fontSize={14} lineHeight={20}>
              {benefit}
            </Text>
          </Row>
        ))}
      </Surface>
    </>
  );
}
