import { useState, type ReactElement, type ReactNode } from "react";
import { ScrollView } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Column, Row } from "@/shared/components/stack";
import { HeroTheme } from "@/shared/theme/hero-theme";

import { HeroBackground } from "./hero-background";
import { LightStatusBar } from "./screen";
import { useWidthClass } from "./width-class";

const PAGE_GUTTER = 24;
const BODY_PADDING_BOTTOM = 12;

interface HeroPageProps {
  readonly header: ReactNode;
  /** Fixed under the body, except with text so large that it would leave the body no room. */
  readonly actions: ReactNode;
  readonly children: ReactNode;
}

/** A teal screen with a header row, a scrolling body and its actions at the bottom. */
export function HeroPage({ header, actions, children }: HeroPageProps): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  const isFooterFixed = useWidthClass() !== "stacked";
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  const hasDivider = isFooterFixed && contentHeight - BODY_PADDING_BOTTOM > viewportHeight;
  const footer = (
    <Column
      gap={4}
      paddingHorizontal={PAGE_GUTTER}
      paddingTop={10}
      paddingBottom={Math.max(bottom, 6)}
      borderTopWidth={1}
      borderColor={hasDivider ? "$border" : "transparent"}
    >
      {actions}
    </Column>
  );
  return (
    <HeroTheme>
      <Column flex={1} paddingTop={top}>
        <LightStatusBar />
        <HeroBackground />
        <Row minHeight={64} paddingHorizontal={PAGE_GUTTER} justifyContent="space-between">
          {header}
        </Row>
        <ScrollView
          alwaysBounceVertical={false}
          contentContainerStyle={{ flexGrow: 1 }}
          onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
          onContentSizeChange={(_width, height) => setContentHeight(height)}
        >
          <Column flexGrow={1} paddingHorizontal={PAGE_GUTTER} paddingBottom={BODY_PADDING_BOTTOM}>
            {children}
          </Column>
          {!isFooterFixed && footer}
        </ScrollView>
        {isFooterFixed && footer}
      </Column>
    </HeroTheme>
  );
}
