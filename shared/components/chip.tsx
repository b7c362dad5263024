import { type ReactElement, type ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";

import { GUTTER } from "@/config/design-tokens";

import { Icon, type IconName } from "./icon";
import { Row } from "./stack";
import { Text } from "./text";
import { Touchable } from "./touchable";

interface ChipProps {
  readonly label: string;
  readonly onPress: () => void;
  /** `radio` for one of several, `checkbox` for any of several, `button` for an action. */
  readonly role?: "radio" | "checkbox" | "button";
  readonly isSelected?: boolean;
  readonly icon?: IconName;
  readonly trailingIcon?: IconName;
  readonly accessibilityLabel?: string;
}

export function Chip({
  label,
  onPress,
  role = "radio",
  isSelected = false,
  icon,
  trailingIcon,
  accessibilityLabel = label,
}: ChipProps): ReactElement {
  const color = isSelected ? "onPrimary" : "text";
  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={role === "button" ? undefined : isSelected}
      haptic="selection"
      onPress={onPress}
    >
      <Row
        minHeight={38}
        maxWidth={260}
        gap={6}
        paddingHorizontal={14}
        paddingVertical={6}
        justifyContent="center"
        borderRadius="$pill"
        borderWidth={1}
        borderColor={isSelected ? "$primary" : "$border"}
        backgroundColor={isSelected ? "$primary" : "$surface"}
      >
        {icon && <Icon name={icon} size={16} color={color} />}
        <Text variant="control" color={color} numberOfLines={1} flexShrink={1}>
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={16} color={color} />}
      </Row>
    </Touchable>
  );
}

/** One line of chips that scrolls edge to edge from inside a parent with the screen gutter. */
export function ChipScroller({ children }: { readonly children: ReactNode }): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -GUTTER },
  content: { gap: 8, paddingHorizontal: GUTTER },
});
