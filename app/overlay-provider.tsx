import { BottomSheetModalProvider } from "@gorhom/bottom-sheet";
import { type ReactElement, type ReactNode } from "react";
import { View } from "react-native";

import { Column } from "@/shared/components/stack";
import { ToastHost } from "@/shared/feedback/toast-host";
import { type Toast } from "@/shared/feedback/toast-store";
import { ConfirmationHost } from "@/shared/overlays/confirmation";
import { useIsSheetOpen } from "@/shared/overlays/open-sheets";

interface OverlayProviderProps {
  readonly persistentToast?: Toast;
  readonly children: ReactNode;
}

/** Draws sheets, toasts and confirmations above `children`, in that order. */
export function OverlayProvider({ persistentToast, children }: OverlayProviderProps): ReactElement {
  const isSheetOpen = useIsSheetOpen();
  return (
    <Column flex={1} overflow="hidden" backgroundColor="$background">
      <BottomSheetModalProvider>
        <View collapsable={false} aria-hidden={isSheetOpen} style={{ flex: 1 }}>
          {children}
        </View>
      </BottomSheetModalProvider>
      <ToastHost persistentToast={persistentToast} />
      <ConfirmationHost />
    </Column>
  );
}
