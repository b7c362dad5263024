import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useRef } from "react";

import { requestConfirmation } from "@/shared/overlays/confirmation";

export function confirmDiscard(onConfirm: () => void): void {
  requestConfirmation({
    title: "Discard your changes?",
    message: "What you entered here hasn’t been saved.",
    confirmLabel: "Discard",
    cancelLabel: "Keep editing",
    isDestructive: true,
    onConfirm,
  });
}

/** Asks before a screen with unsaved input is left. Call the returned function after saving. */
export function useDiscardGuard(isDirty: boolean): () => void {
  const navigation = useNavigation();
  const isSavedRef = useRef(false);
  usePreventRemove(isDirty, ({ data }) => {
    const leaveScreen = (): void => navigation.dispatch(data.action);
    if (isSavedRef.current) {
      leaveScreen();
    } else {
      confirmDiscard(leaveScreen);
    }
  });
  return () => {
    isSavedRef.current = true;
  };
}
