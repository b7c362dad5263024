import { useNavigation } from "@react-navigation/native";
import { useCallback, useEffect, useRef, type ReactElement, type ReactNode } from "react";
import { useFormState } from "react-hook-form";
import { ScrollView, StyleSheet, TextInput, View } from "react-native";

import { GUTTER } from "@/config/design-tokens";
import { Button } from "@/shared/components/button";
import { StackHeader } from "@/shared/layout/headers";
import { Screen, ScreenFooter } from "@/shared/layout/screen";

import { type CardForm } from "./use-card-form";

/** Space above a focused input that keeps its label visible. */
const FOCUSED_INPUT_MARGIN = 48;

interface CardFormScreenProps {
  readonly form: CardForm;
  readonly title: string;
  readonly submitLabel: string;
  readonly onSubmit: () => void;
  readonly children: ReactNode;
}

/**
 * Scrolling fields above one fixed action. When the keyboard resizes the screen or a submit
 * focuses an invalid field, that field moves up so that its error or options are visible.
 */
export function CardFormScreen({
  form,
  title,
  submitLabel,
  onSubmit,
  children,
}: CardFormScreenProps): ReactElement {
  const navigation = useNavigation();
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const { submitCount } = useFormState({ control: form.control });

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
    <Screen>
      <StackHeader title={title} />
      <ScrollView
        ref={scrollViewRef}
        keyboardShouldPersistTaps="handled"
        onLayout={scrollToFocusedInput}
      >
        <View ref={contentRef} collapsable={false} style={styles.content}>
          {children}
        </View>
      </ScrollView>
      <ScreenFooter>
        <Button label={submitLabel} onPress={onSubmit} />
      </ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: 18, paddingHorizontal: GUTTER, paddingBottom: 24 },
});
