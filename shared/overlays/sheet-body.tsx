import { BottomSheetScrollView, type BottomSheetScrollViewMethods } from "@gorhom/bottom-sheet";
import { createContext, useRef, useState, type ReactElement, type ReactNode } from "react";
import { StyleSheet, TextInput, View, type LayoutChangeEvent } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { GUTTER } from "@/config/design-tokens";
import { IconButton } from "@/shared/components/button";
import { Column, Row } from "@/shared/components/stack";
import { Text } from "@/shared/components/text";
import { useColor } from "@/shared/theme/use-color";

/** Height kept visible under a focused input, for its error and a button. */
const FOCUSED_INPUT_MARGIN = 96;

/** True inside a sheet, where text inputs must report their focus to it. */
export const IsInSheetContext = createContext(false);

interface SheetHeaderProps {
  readonly title: string;
  readonly subtitle?: string;
  /** Shown before the title. */
  readonly leading?: ReactNode;
  /** Called on a drag, the backdrop, the Close button and Android's back button. */
  readonly onClose: () => void;
}

function SheetHeader({ title, subtitle, leading, onClose }: SheetHeaderProps): ReactElement {
  return (
    <Row gap={12} alignItems="flex-start">
      {leading && <Row minHeight="$target">{leading}</Row>}
      <Column flex={1} alignSelf="center">
        <Text role="heading" variant="title">
          {title}
        </Text>
        {subtitle !== undefined && <Text variant="caption">{subtitle}</Text>}
      </Column>
      <IconButton icon="close" label={`Close ${title}`} onPress={onClose} />
    </Row>
  );
}

export interface SheetBodyProps extends SheetHeaderProps {
  /** One action, fixed under the scrolling body. */
  readonly footer?: ReactNode;
  readonly children: ReactNode;
}

export function SheetBody({ footer, children, ...header }: SheetBodyProps): ReactElement {
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, GUTTER);
  const backgroundColor = useColor("background");
  const [footerHeight, setFooterHeight] = useState(0);
  const scrollViewRef = useRef<BottomSheetScrollViewMethods>(null);
  const contentRef = useRef<View>(null);

  // The library shrinks a tall sheet to fit above the keyboard, but does not scroll it.
  function scrollToFocusedInput({ nativeEvent }: LayoutChangeEvent): void {
    const input = TextInput.State.currentlyFocusedInput();
    const visibleHeight = nativeEvent.layout.height - footerHeight;
    if (input && contentRef.current) {
      input.measureLayout(contentRef.current, (...[, top, , height]) => {
        const offset = Math.min(top, top + height + FOCUSED_INPUT_MARGIN - visibleHeight);
        scrollViewRef.current?.scrollTo({ y: Math.max(0, offset), animated: false });
      });
    }
  }

  return (
    <IsInSheetContext value>
      <View
        role="dialog"
        aria-modal
        aria-label={header.title}
        onAccessibilityEscape={header.onClose}
        style={styles.body}
      >
        <BottomSheetScrollView
          ref={scrollViewRef}
          keyboardShouldPersistTaps="handled"
          onLayout={scrollToFocusedInput}
        >
          <View
            ref={contentRef}
            style={[styles.content, { paddingBottom: (footer ? footerHeight : paddingBottom) + 4 }]}
          >
            <SheetHeader {...header} />
            {children}
          </View>
        </BottomSheetScrollView>
        {footer && (
          <View
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            style={[styles.footer, { paddingBottom, backgroundColor }]}
          >
            {footer}
          </View>
        )}
      </View>
    </IsInSheetContext>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  content: { gap: 12, paddingHorizontal: GUTTER },
  footer: {
    position: "absolute",
    left: 0,
    right: 0,
    bottom: 0,
    paddingHorizontal: GUTTER,
    paddingTop: 10,
  },
});
