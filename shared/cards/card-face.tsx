import { LinearGradient } from "expo-linear-gradient";
import { memo, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";

import { FACE_GRADIENTS, HERO_COLORS, RADII } from "@/config/design-tokens";
import { type FaceColor } from "@/domain/schemas/catalog";
import { Icon } from "@/shared/components/icon";
import { Column, Row } from "@/shared/components/stack";
import { Text } from "@/shared/components/text";
import { HeroTheme } from "@/shared/theme/hero-theme";

interface FaceProps {
  readonly faceColor: FaceColor | undefined;
}

interface FaceGradientProps extends FaceProps {
  readonly style: StyleProp<ViewStyle>;
  readonly children: ReactNode;
}

export function FaceGradient({
  faceColor = "teal",
  style,
  children,
}: FaceGradientProps): ReactElement {
  return (
    <LinearGradient
      colors={FACE_GRADIENTS[faceColor]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[styles.gradient, style]}
    >
      <View style={styles.highlight} />
      {children}
    </LinearGradient>
  );
}

/** The small face at the start of a list row. */
export const CardThumbnail = memo(function CardThumbnail({ faceColor }: FaceProps): ReactElement {
  return (
    <FaceGradient faceColor={faceColor} style={styles.thumbnail}>
      <View style={styles.thumbnailChip} />
    </FaceGradient>
  );
});

interface CardFaceProps extends FaceProps {
  readonly overline: string;
  readonly title: string;
  /** Sits at the bottom of the face. Muted text lacks contrast on lighter faces. */
  readonly children?: ReactNode;
}

/** A full-width face that grows with its content. */
export function CardFace({ faceColor, overline, title, children }: CardFaceProps): ReactElement {
  return (
    <HeroTheme>
      <FaceGradient faceColor={faceColor} style={styles.face}>
        <Row gap={12} alignItems="flex-start">
          <Column flex={1}>
            <Text variant="overline" color="text">
              {overline}
            </Text>
            <Text variant="title">{title}</Text>
          </Column>
          <Icon name="contactless-payment" size={30} />
        </Row>
        {children}
      </FaceGradient>
    </HeroTheme>
  );
}

const styles = StyleSheet.create({
  gradient: { overflow: "hidden" },
  highlight: {
    position: "absolute",
    top: "-42%",
    right: "-22%",
    width: "76%",
    aspectRatio: 1,
    borderRadius: RADII.pill,
    backgroundColor: HERO_COLORS.surface,
  },
  thumbnail: { width: 52, height: 34, borderRadius: 6, justifyContent: "center" },
  thumbnailChip: {
    width: 10,
    height: 8,
    marginLeft: 7,
    borderRadius: 2,
    opacity: 0.6,
    backgroundColor: HERO_COLORS.text,
  },
  face: {
    minHeight: 180,
    gap: 20,
    padding: 18,
    justifyContent: "space-between",
    borderRadius: RADII.face,
  },
});
