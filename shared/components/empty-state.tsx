import { type ReactElement, type ReactNode } from "react";

import { TONE_COLORS, type Tone } from "@/shared/theme/tones";

import { Icon, type IconName } from "./icon";
import { Column, Row } from "./stack";
import { Text } from "./text";

interface EmptyStateProps {
  readonly icon?: IconName;
  readonly tone?: Tone;
  readonly title: string;
  readonly description: string;
  /** The buttons that offer the next step. */
  readonly children?: ReactNode;
}

export function EmptyState({
  icon,
  tone = "primary",
  title,
  description,
  children,
}: EmptyStateProps): ReactElement {
  const { color, tint } = TONE_COLORS[tone];
  return (
    <Column
      alignSelf="center"
      alignItems="center"
      width="100%"
      maxWidth={320}
      gap={8}
      paddingVertical={24}
    >
      {icon && (
        <Row
          width={80}
          height={80}
          marginBottom={8}
          justifyContent="center"
          borderRadius="$pill"
          backgroundColor={`$${tint}`}
        >
          <Icon name={icon} size={38} color={color} />
        </Row>
      )}
      <Text role="heading" variant="title" textAlign="center">
        {title}
      </Text>
      <Text color="muted" textAlign="center">
        {description}
      </Text>
      {children && (
        <Column alignSelf="stretch" gap={10} marginTop={14}>
          {children}
        </Column>
      )}
    </Column>
  );
}
