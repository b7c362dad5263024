import { type ReactElement, type ReactNode } from "react";
import { ScrollView } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Column, Row } from "@/shared/components/stack";

import { HeroScreen } from "./screen";
import { useWidthClass } from "./width-class";

const PAGE_GUTTER = 24;

interface HeroPageProps {
  readonly header: ReactNode;
  /** Fixed under the body, except with text so large that it would leave the body no room. */
  readonly actions: ReactNode;
  readonly children: ReactNode;
}

/** A teal screen with a header row, a scrolling body and its actions at the bottom. */
export function HeroPage({ header, actions, children }: HeroPageProps): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const isFooterFixed = useWidthClass() !== "stacked";
  const footer = (
    <Column
      gap={4}
      paddingHorizontal={PAGE_GUTTER}
      paddingTop={10}
      paddingBottom={Math.max(bottom, 6)}
    >
      {actions}
    </Column>
  );
  return (
    <HeroScreen>
      <Row minHeight={64} paddingHorizontal={PAGE_GUTTER} justifyContent="space-between">
        {header}
      </Row>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={{ flexGrow: 1 }}>
        <Column flexGrow={1} paddingHorizontal={PAGE_GUTTER} paddingBottom={12}>
          {children}
        </Column>
        {!isFooterFixed && footer}
      </ScrollView>
      {isFooterFixed && footer}
    </HeroScreen>
  );
}
