import { type ReactElement } from "react";

import { Icon } from "./icon";
import { ListGroup } from "./list";
import { type Option } from "./option";
import { Column, Row } from "./stack";
import { Text } from "./text";
import { Touchable } from "./touchable";

export interface OptionListProps<Value> {
  readonly options: readonly Option<Value>[];
  readonly value: Value | undefined;
  readonly onChange: (value: Value) => void;
}

/** A group of radio rows. */
export function OptionList<Value>({
  options,
  value,
  onChange,
}: OptionListProps<Value>): ReactElement {
  return (
    <ListGroup>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-label={option.label}
            accessibilityHint={option.description}
            aria-checked={isSelected}
            haptic="selection"
            onPress={() => onChange(option.value)}
          >
            <Row minHeight={50} gap={12} paddingHorizontal={14} paddingVertical={10}>
              {option.icon && <Icon name={option.icon} size={22} color="primary" />}
              <Column flex={1}>
                <Text variant={isSelected ? "label" : "body"} lineHeight={21}>
                  {option.label}
                </Text>
                {option.description !== undefined && (
                  <Text variant="caption">{option.description}</Text>
                )}
              </Column>
              <Icon
                name={isSelected ? "check-circle" : "circle-outline"}
                size={22}
                color={isSelected ? "primary" : "muted"}
              />
            </Row>
          </Touchable>
        );
      })}
    </ListGroup>
  );
}
