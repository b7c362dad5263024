import { type BottomTabBarProps } from "@react-navigation/bottom-tabs";
import { LinearGradient } from "expo-linear-gradient";
import { type ReactElement, type ReactNode } from "react";
import { StyleSheet, useWindowDimensions } from "react-native";
import Animated, { useAnimatedStyle, withSpring } from "react-native-reanimated";

import { FLOATING_SHADOW, TAB_DISC_GRADIENT } from "@/config/design-tokens";
import { Column, Row } from "@/shared/components/stack";
import { Text } from "@/shared/components/text";
import { Touchable } from "@/shared/components/touchable";
import { TAB_BAR_HEIGHT, useTabBarOffset } from "@/shared/layout/insets";
import { HeroTheme } from "@/shared/theme/hero-theme";
import { useColor } from "@/shared/theme/use-color";

const BAR_MARGIN = 12;
const BAR_PADDING = 6;
const DISC_SIZE = 48;
const DISC_SPRING = { damping: 19, stiffness: 190, mass: 1 };

interface TabDiscProps {
  readonly tabIndex: number;
  readonly tabCount: number;
  readonly children: ReactNode;
}

function TabDisc({ tabIndex, tabCount, children }: TabDiscProps): ReactElement {
  const tabWidth = (useWindowDimensions().width - 2 * (BAR_MARGIN + BAR_PADDING + 1)) / tabCount;
  const offsetX = BAR_PADDING + tabWidth * (tabIndex + 0.5) - DISC_SIZE / 2;
  const positionStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withSpring(offsetX, DISC_SPRING) }],
  }));
  return (
    <Animated.View style={[styles.disc, positionStyle]}>
      <LinearGradient
        colors={TAB_DISC_GRADIENT}
        start={{ x: 0.1, y: 0.1 }}
        end={{ x: 0.9, y: 1 }}
        style={styles.discFill}
      >
        <HeroTheme>{children}</HeroTheme>
      </LinearGradient>
    </Animated.View>
  );
}

/** Fades the content that scrolls behind and below the bar. */
function ContentFade({ height }: { readonly height: number }): ReactElement {
  const background = useColor("background");
  return (
    <LinearGradient
      colors={[`${background}00`, background]}
      locations={[0, 0.55]}
      style={[styles.fade, { height }]}
    />
  );
}

export function TabBar({ state, descriptors, navigation }: BottomTabBarProps): ReactElement {
  const bottom = useTabBarOffset();
  const tabs = state.routes.map((route, index) => {
    const { title = route.name, tabBarIcon } = descriptors[route.key]?.options ?? {};
    const isFocused = index === state.index;
    return {
      route,
      title,
      isFocused,
      icon: tabBarIcon?.({ focused: isFocused, size: 23, color: "" }),
    };
  });
  return (
    <>
      <ContentFade height={bottom + TAB_BAR_HEIGHT + 20} />
      <Row
        role="tablist"
        position="absolute"
        left={BAR_MARGIN}
        right={BAR_MARGIN}
        bottom={bottom}
        height={TAB_BAR_HEIGHT}
        paddingHorizontal={BAR_PADDING}
        alignItems="stretch"
        borderRadius="$pill"
        borderWidth={1}
        borderColor="$border"
        backgroundColor="$surface"
        boxShadow={FLOATING_SHADOW}
      >
        {tabs.map(({ route, title, isFocused, icon }) => (
          <Touchable
            key={route.key}
            role="tab"
            aria-label={title}
            aria-selected={isFocused}
            haptic="selection"
            style={styles.tab}
            onPress={() => {
              navigation.emit({ type: "tabPress", target: route.key, canPreventDefault: true });
              navigation.navigate(route.name, route.params);
            }}
          >
            <Column opacity={isFocused ? 0 : 1}>{icon}</Column>
            <Text
              font="semibold"
              fontSize={10.5}
              lineHeight={14}
              letterSpacing={-0.1}
              marginHorizontal={-8}
              maxFontSizeMultiplier={1.1}
              color={isFocused ? "primary" : "muted"}
            >
              {title}
            </Text>
          </Touchable>
        ))}
        <TabDisc tabIndex={state.index} tabCount={tabs.length}>
          {tabs[state.index]?.icon}
        </TabDisc>
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  fade: { position: "absolute", left: 0, right: 0, bottom: 0, pointerEvents: "none" },
  tab: { flex: 1, alignItems: "center", gap: 2, paddingTop: 5 },
  disc: { position: "absolute", top: -11, left: 0, pointerEvents: "none" },
  discFill: {
    width: DISC_SIZE,
    height: DISC_SIZE,
    borderRadius: DISC_SIZE / 2,
    alignItems: "center",
    justifyContent: "center",
  },
});
