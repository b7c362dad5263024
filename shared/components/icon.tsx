import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import { memo, type ReactElement } from "react";

import { type ColorName } from "@/config/design-tokens";
import { useColor } from "@/shared/theme/use-color";

import { Column } from "./stack";

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface IconProps {
  readonly name: IconName;
  readonly size?: number;
  readonly color?: ColorName;
}

/** A decorative glyph. The control or text beside it carries the meaning. */
export const Icon = memo(function Icon({
  name,
  size = 20,
  color = "text",
}: IconProps): ReactElement {
  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={useColor(color)} />;
});

interface IconTileProps {
  readonly name: IconName;
  /** A `#RRGGBB` colour for the glyph and its tint. Defaults to the primary colour. */
  readonly hexColor?: string;
}

export const IconTile = memo(function IconTile({ name, hexColor }: IconTileProps): ReactElement {
  const primaryColor = useColor("primary");
  return (
    <Column
      width={40}
      height={40}
      borderRadius="$tile"
      alignItems="center"
      justifyContent="center"
      backgroundColor={hexColor ? `${hexColor}24` : "$primaryTint"}
    >
      <MaterialCommunityIcons aria-hidden name={name} size={22} color={hexColor ?? primaryColor} />
    </Column>
  );
});
