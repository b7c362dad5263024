import { type ReactElement } from "react";

import { Icon } from "@/shared/components/icon";
import { Row } from "@/shared/components/stack";
import { Text } from "@/shared/components/text";

export function PremiumBadge(): ReactElement {
  return (
    <Row
      gap={4}
      paddingHorizontal={10}
      paddingVertical={4}
      borderRadius="$pill"
      backgroundColor="$primary"
    >
      <Icon name="star-four-points" size={13} color="onPrimary" />
      <Text variant="overline" color="onPrimary">
        Premium
      </Text>
    </Row>
  );
}
