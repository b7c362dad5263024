import { memo, type ReactElement } from "react";

import { TONE_COLORS, type Tone } from "@/shared/theme/tones";

import { Icon, type IconName } from "./icon";
import { Row } from "./stack";
import { Text } from "./text";

interface BadgeProps {
  readonly label: string;
  readonly tone: Tone;
  readonly icon?: IconName;
}

export const Badge = memo(function Badge({ label, tone, icon }: BadgeProps): ReactElement {
  const { color, tint } = TONE_COLORS[tone];
  return (
    <Row
      gap={4}
      paddingHorizontal={9}
      paddingVertical={4}
      maxWidth="100%"
      borderRadius="$tile"
      backgroundColor={`$${tint}`}
    >
      {icon && <Icon name={icon} size={14} color={color} />}
      <Text variant="footnote" font="semibold" color={color} flexShrink={1}>
        {label}
      </Text>
    </Row>
  );
});
