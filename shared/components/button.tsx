import { type ReactElement } from "react";
import { ActivityIndicator } from "react-native";

import { type ColorName } from "@/config/design-tokens";
import { type Haptic } from "@/shared/feedback/haptics";
import { useColor } from "@/shared/theme/use-color";

import { Icon, type IconName } from "./icon";
import { Row } from "./stack";
import { Text } from "./text";
import { Touchable } from "./touchable";

type ButtonVariant = "primary" | "secondary" | "danger";

const VARIANTS: Record<ButtonVariant, { fill: ColorName; color: ColorName; haptic?: Haptic }> = {
  primary: { fill: "action", color: "onPrimary", haptic: "light" },
  secondary: { fill: "surface", color: "text" },
  danger: { fill: "danger", color: "onPrimary", haptic: "medium" },
};

interface LabelledButtonProps {
  readonly label: string;
  readonly onPress: () => void;
  readonly icon?: IconName;
  /** Spoken instead of `label`, where the label alone is ambiguous. */
  readonly accessibilityLabel?: string;
  readonly isDisabled?: boolean;
}

interface ButtonProps extends LabelledButtonProps {
  readonly variant?: ButtonVariant;
  /** Disables the button and shows a spinner. */
  readonly isLoading?: boolean;
}

export function Button({
  label,
  onPress,
  icon,
  accessibilityLabel = label,
  variant = "primary",
  isDisabled,
  isLoading,
}: ButtonProps): ReactElement {
  const { fill, color, haptic } = VARIANTS[variant];
  const spinnerColor = useColor(color);
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      haptic={haptic}
      onPress={onPress}
    >
      <Row
        minHeight={52}
        paddingHorizontal={22}
        paddingVertical={10}
        gap={8}
        justifyContent="center"
        borderRadius="$pill"
        borderColor="$border"
        borderWidth={variant === "secondary" ? 1 : 0}
        backgroundColor={`$${fill}`}
      >
        {isLoading ? (
          <ActivityIndicator color={spinnerColor} />
        ) : (
          icon && <Icon name={icon} color={color} />
        )}
        <Text variant="heading" color={color} textAlign="center" flexShrink={1}>
          {label}
        </Text>
      </Row>
    </Touchable>
  );
}

interface TextButtonProps extends LabelledButtonProps {
  readonly color?: ColorName;
}

export function TextButton({
  label,
  onPress,
  icon,
  accessibilityLabel = label,
  isDisabled,
  color = "primary",
}: TextButtonProps): ReactElement {
  return (
    <Touchable aria-label={accessibilityLabel} disabled={isDisabled} onPress={onPress}>
      <Row gap={4} justifyContent="center">
        {icon && <Icon name={icon} size={16} color={color} />}
        <Text variant="control" color={color} flexShrink={1}>
          {label}
        </Text>
      </Row>
    </Touchable>
  );
}

interface IconButtonProps {
  readonly icon: IconName;
  readonly label: string;
  readonly onPress: () => void;
}

export function IconButton({ icon, label, onPress }: IconButtonProps): ReactElement {
  return (
    <Touchable aria-label={label} onPress={onPress}>
      <Row
        width="$target"
        height="$target"
        justifyContent="center"
        borderRadius="$pill"
        borderColor="$border"
        borderWidth={1}
        backgroundColor="$surface"
      >
        <Icon name={icon} size={22} />
      </Row>
    </Touchable>
  );
}
