import { useNavigation } from "@react-navigation/native";
import { useCallback, useEffect, useRef, type ReactElement, type ReactNode } from "react";
import { useFormState, type Control, type FieldValues } from "react-hook-form";
import { ScrollView, StyleSheet, TextInput, View } from "react-native";

import { GUTTER } from "@/config/design-tokens";

/** Space above a focused input that keeps its label visible. */
const FOCUSED_INPUT_MARGIN = 48;

interface FormScrollProps<Values extends FieldValues, Output> {
  readonly control: Control<Values, unknown, Output>;
  readonly gap: number;
  readonly children: ReactNode;
}

/**
 * The scrolling fields of a form screen. When the keyboard resizes the screen or a submit focuses
 * an invalid field, that field moves up so that its error or options are visible.
 */
export function FormScroll<Values extends FieldValues, Output>({
  control,
  gap,
  children,
}: FormScrollProps<Values, Output>): ReactElement {
  const navigation = useNavigation();
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const { submitCount } = useFormState({ control });

  const scrollToFocusedInput = useCallback(() => {
    if (contentRef.current && navigation.isFocused()) {
      TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current, (_left, top) =>
        scrollViewRef.current?.scrollTo({ y: top - FOCUSED_INPUT_MARGIN }),
      );
    }
  }, [navigation]);

  useEffect(() => {
    if (submitCount > 0) {
      scrollToFocusedInput();
    }
  }, [submitCount, scrollToFocusedInput]);

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      onLayout={scrollToFocusedInput}
    >
      <View ref={contentRef} collapsable={false} style={[styles.content, { gap }]}>
        {children}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { paddingHorizontal: GUTTER, paddingBottom: 24 } });
