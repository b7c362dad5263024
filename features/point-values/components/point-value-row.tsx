import { type ReactElement } from "react";

import { isOverridden, type PointValue } from "@/domain/point-values";
import { Icon } from "@/shared/components/icon";
import { Column, Row } from "@/shared/components/stack";
import { Text } from "@/shared/components/text";
import { Touchable } from "@/shared/components/touchable";
import { formatPointValue } from "@/shared/earn-rates/rate-labels";

interface PointValueRowProps {
  readonly value: PointValue;
  readonly onPress: () => void;
}

export function PointValueRow({ value, onPress }: PointValueRowProps): ReactElement {
  const isCustom = isOverridden(value);
  const source = isCustom ? `Your value · default ${value.defaultCentsPerPoint}¢` : "Default";
  return (
    <Touchable
      aria-label={`${value.name}, ${formatPointValue(value)}, ${source}`}
      onPress={onPress}
    >
      <Row minHeight={50} gap={6} paddingLeft={14} paddingRight={10} paddingVertical={10}>
        <Column flex={1}>
          <Text variant="label">{value.name}</Text>
          {isCustom && <Text variant="caption">{source}</Text>}
        </Column>
        <Text variant="money" color={isCustom ? "primary" : "text"}>
          {value.centsPerPoint}¢
        </Text>
        <Icon name="chevron-right" color="muted" />
      </Row>
    </Touchable>
  );
}
