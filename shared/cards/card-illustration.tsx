import { type ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { Icon } from "@/shared/components/icon";
import { ProgressBar } from "@/shared/components/progress-bar";
import { Column, Row } from "@/shared/components/stack";
import { HeroTheme } from "@/shared/theme/hero-theme";

import { FaceGradient } from "./card-face";

const FACES = [
  { faceColor: "navy", transform: [{ translateX: -34 }, { translateY: -2 }, { rotate: "-14deg" }] },
  { faceColor: "platinum", transform: [{ translateY: -14 }, { rotate: "-3deg" }] },
  { faceColor: "gold", transform: [{ translateX: 38 }, { translateY: 6 }, { rotate: "9deg" }] },
] as const;

interface CardIllustrationProps {
  /** In a shorter window, relative to the text size, the screen's content needs the room. */
  readonly minWindowHeight?: number;
}

/** Three overlapping cards, as decoration. */
export function CardIllustration({
  minWindowHeight = 660,
}: CardIllustrationProps): ReactElement | null {
  const { height, fontScale } = useWindowDimensions();
  if (height / fontScale < minWindowHeight) {
    return null;
  }
  return (
    <HeroTheme>
      <Column aria-hidden height={196} alignItems="center" justifyContent="center">
        {FACES.map(({ faceColor, transform }) => (
          <View key={faceColor} style={[styles.shadow, { transform }]}>
            <FaceGradient faceColor={faceColor} style={styles.face}>
              <Row justifyContent="space-between" marginTop={6}>
                <Icon name="integrated-circuit-chip" size={32} />
                <Icon name="contactless-payment" size={26} />
              </Row>
              <ProgressBar value={7} max={10} height={5} color="text" />
            </FaceGradient>
          </View>
        ))}
      </Column>
    </HeroTheme>
  );
}

const styles = StyleSheet.create({
  // On iOS a view that casts a shadow does not clip its own gradient.
  shadow: { position: "absolute", borderRadius: 16, boxShadow: "0 8px 20px rgba(6,22,36,0.28)" },
  face: { width: 206, height: 130, padding: 16, justifyContent: "space-between", borderRadius: 16 },
});
