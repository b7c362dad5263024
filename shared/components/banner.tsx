import { type ReactElement } from "react";

import { TONE_COLORS, type Tone } from "@/shared/theme/tones";

import { Icon, type IconName } from "./icon";
import { Column, Row } from "./stack";
import { Text } from "./text";
import { Touchable } from "./touchable";

interface BannerProps {
  readonly tone: Tone;
  readonly icon: IconName;
  readonly title: string;
  readonly description?: string;
  /** Makes the whole banner a button with a chevron. */
  readonly onPress?: () => void;
}

export function Banner({ tone, icon, title, description, onPress }: BannerProps): ReactElement {
  const { color, tint } = TONE_COLORS[tone];
  const content = (
    <Row
      minHeight={50}
      gap={10}
      paddingHorizontal={14}
      paddingVertical={11}
      borderRadius="$panel"
      backgroundColor={`$${tint}`}
    >
      <Icon name={icon} color={color} />
      <Column flex={1} gap={1}>
        <Text variant="control" color={color}>
          {title}
        </Text>
        {description !== undefined && (
          <Text variant="caption" color={color}>
            {description}
          </Text>
        )}
      </Column>
      {onPress && <Icon name="chevron-right" color={color} />}
    </Row>
  );
  return onPress ? <Touchable onPress={onPress}>{content}</Touchable> : content;
}
