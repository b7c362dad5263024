import { type ReactElement } from "react";

import { type Option } from "./option";
import { Row } from "./stack";
import { Text } from "./text";
import { Touchable } from "./touchable";

interface SegmentedControlProps<Value> {
  readonly options: readonly Option<Value>[];
  readonly value: Value;
  readonly onChange: (value: Value) => void;
}

export function SegmentedControl<Value>({
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  return (
    <Row role="radiogroup" alignItems="stretch" borderRadius="$sheet" backgroundColor="$track">
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            haptic="selection"
            style={{ flex: 1, padding: 3 }}
            onPress={() => onChange(option.value)}
          >
            <Row
              flexGrow={1}
              justifyContent="center"
              paddingHorizontal={6}
              borderRadius={21}
              borderWidth={1}
              borderColor={isSelected ? "$border" : "transparent"}
              backgroundColor={isSelected ? "$raised" : "transparent"}
            >
              <Text
                variant="control"
                textAlign="center"
                flexShrink={1}
                maxFontSizeMultiplier={1.4}
                color={isSelected ? "text" : "muted"}
              >
                {option.label}
              </Text>
            </Row>
          </Touchable>
        );
      })}
    </Row>
  );
}
