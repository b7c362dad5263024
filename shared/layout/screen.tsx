import { useIsFocused } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import { type ReactElement, type ReactNode } from "react";
import { KeyboardAvoidingView, ScrollView, type ScrollViewProps } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { GUTTER } from "@/config/design-tokens";
import { Column } from "@/shared/components/stack";

import { useScrollPaddingBottom } from "./insets";

interface ContainerProps {
  readonly children: ReactNode;
}

/** The frame of a screen: background, top safe area and keyboard avoidance. */
export function Screen({ children }: ContainerProps): ReactElement {
  const { top } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
      <Column flex={1} paddingTop={top} backgroundColor="$background">
        {children}
      </Column>
    </KeyboardAvoidingView>
  );
}

/** Turns the status bar light for as long as the enclosing route is focused. */
export function LightStatusBar(): ReactElement | null {
  return useIsFocused() ? <StatusBar style="light" /> : null;
}

/** A screen's scrolling body, with the gutter and a 12-point gap between children. */
export function ScreenScroll({ contentContainerStyle, ...props }: ScrollViewProps): ReactElement {
  const paddingBottom = useScrollPaddingBottom();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[
        { flexGrow: 1, gap: 12, paddingHorizontal: GUTTER, paddingBottom },
        contentContainerStyle,
      ]}
      {...props}
    />
  );
}

/** A bar fixed under the scrolling body, for the screen's main action. */
export function ScreenFooter({ children }: ContainerProps): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return (
    <Column
      gap={4}
      paddingHorizontal="$gutter"
      paddingTop={10}
      paddingBottom={Math.max(bottom, 10)}
      borderTopWidth={1}
      borderColor="$border"
      backgroundColor="$surface"
    >
      {children}
    </Column>
  );
}
