import { type ReactElement } from "react";
import { useController } from "react-hook-form";
import { StyleSheet } from "react-native";

import { RADII } from "@/config/design-tokens";
import { FACE_COLORS, type FaceColor } from "@/domain/schemas/catalog";
import { FaceGradient } from "@/shared/cards/card-face";
import { ChipScroller } from "@/shared/components/chip";
import { Icon } from "@/shared/components/icon";
import { Column } from "@/shared/components/stack";
import { Touchable } from "@/shared/components/touchable";
import { FieldFrame } from "@/shared/forms/field-frame";
import { HeroTheme } from "@/shared/theme/hero-theme";

import { type CardForm } from "./use-card-form";

const COLOR_LABELS: Record<FaceColor, string> = {
  gold: "Gold",
  platinum: "Platinum",
  navy: "Navy",
  blue: "Blue",
  teal: "Teal",
  plum: "Plum",
  red: "Red",
  green: "Green",
  black: "Black",
};

export function FaceColorField({ form }: { readonly form: CardForm }): ReactElement {
  const { field } = useController({ control: form.control, name: "terms.faceColor" });
  return (
    <FieldFrame label="Color">
      <ChipScroller>
        {FACE_COLORS.map((faceColor) => {
          const isSelected = faceColor === field.value;
          return (
            <Touchable
              key={faceColor}
              role="radio"
              aria-label={COLOR_LABELS[faceColor]}
              aria-checked={isSelected}
              haptic="selection"
              onPress={() => field.onChange(faceColor)}
            >
              <Column
                padding={3}
                borderWidth={2}
                borderRadius="$pill"
                borderColor={isSelected ? "$primary" : "transparent"}
              >
                <FaceGradient faceColor={faceColor} style={styles.swatch}>
                  <HeroTheme>{isSelected && <Icon name="check" />}</HeroTheme>
                </FaceGradient>
              </Column>
            </Touchable>
          );
        })}
      </ChipScroller>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  swatch: {
    width: 40,
    height: 40,
    borderRadius: RADII.pill,
    alignItems: "center",
    justifyContent: "center",
  },
});
