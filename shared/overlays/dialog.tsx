import { type ReactElement, type ReactNode } from "react";
import { Modal, ScrollView } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Column, Surface } from "@/shared/components/stack";
import { Text } from "@/shared/components/text";

import { createMountedFlag } from "./mounted-flag";

export const openDialogFlag = createMountedFlag();

interface DialogProps {
  readonly title: string;
  /** Called on Android's back button. */
  readonly onClose: () => void;
  /** Buttons that stay in view while `children` scroll. */
  readonly actions?: ReactNode;
  readonly children: ReactNode;
}

/** A centred modal panel that is open for as long as it is mounted. */
export function Dialog({ title, onClose, actions, children }: DialogProps): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  openDialogFlag.useHold(true);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isMotionReduced ? "none" : "fade"}
      onRequestClose={onClose}
    >
      <Column
        flex={1}
        alignItems="center"
        justifyContent="center"
        paddingHorizontal="$gutter"
        paddingTop={top + 8}
        paddingBottom={bottom + 8}
        backgroundColor="$backdrop"
      >
        <Surface width="100%" maxWidth={380} flexShrink={1} borderRadius="$sheet">
          <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={{ gap: 10, padding: 20, paddingBottom: actions ? 0 : 20 }}
          >
            <Text role="heading" variant="title">
              {title}
            </Text>
            {children}
          </ScrollView>
          {actions && (
            <Column gap={10} padding={20} paddingTop={18}>
              {actions}
            </Column>
          )}
        </Surface>
      </Column>
    </Modal>
  );
}
