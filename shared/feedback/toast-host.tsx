import { useDeferredValue, useEffect, type ReactElement } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { FLOATING_SHADOW } from "@/config/design-tokens";
import { TextButton } from "@/shared/components/button";
import { Icon, type IconName } from "@/shared/components/icon";
import { Column, Row } from "@/shared/components/stack";
import { Text } from "@/shared/components/text";
import { TAB_BAR_HEIGHT, useTabBarOffset } from "@/shared/layout/insets";
import { useIsSheetOpen } from "@/shared/overlays/open-sheets";
import { HeroTheme } from "@/shared/theme/hero-theme";

import { Confetti } from "./confetti";
import { hideToast, useToastStore, type Toast } from "./toast-store";

const TOAST_DURATION_MS = 6_000;

const TOAST_ICONS: Record<Toast["kind"], IconName> = {
  success: "check-circle",
  error: "alert-circle",
  celebration: "party-popper",
};

function ToastBar({ kind, message, action }: Toast): ReactElement {
  return (
    <HeroTheme>
      <Row
        role="alert"
        minHeight={50}
        gap={10}
        paddingHorizontal={14}
        borderRadius="$panel"
        backgroundColor="$toast"
        boxShadow={FLOATING_SHADOW}
      >
        {kind === "celebration" && <Confetti key={message} />}
        <Icon name={TOAST_ICONS[kind]} size={18} color={kind === "error" ? "danger" : "success"} />
        <Text flex={1} fontSize={14} lineHeight={19} paddingVertical={10}>
          {message}
        </Text>
        {action && <TextButton label={action.label} onPress={action.onPress} />}
      </Row>
    </HeroTheme>
  );
}

/** Reads the store rather than a rendered value, so that a double tap runs the action once. */
function runToastAction(): void {
  const { toast } = useToastStore.getState();
  hideToast();
  toast?.action?.onPress();
}

interface ToastHostProps {
  /** Shown, beside any timed toast, for as long as it is passed. */
  readonly persistentToast?: Toast;
}

/** Draws toasts above the tab bar, or under the status bar while a sheet covers the bottom. */
export function ToastHost({ persistentToast }: ToastHostProps): ReactElement {
  // Deferred, so that the change that the toast reports is drawn first.
  const toast = useDeferredValue(useToastStore((state) => state.toast));
  const top = useSafeAreaInsets().top + 8;
  const bottom = useTabBarOffset() + TAB_BAR_HEIGHT + 20;
  const position = useIsSheetOpen() ? { top } : { bottom };

  useEffect(() => {
    const timeoutId = toast ? setTimeout(hideToast, TOAST_DURATION_MS) : undefined;
    return () => clearTimeout(timeoutId);
  }, [toast]);
  useEffect(() => hideToast, []);

  return (
    <Column position="absolute" left="$gutter" right="$gutter" gap={8} {...position}>
      {persistentToast && <ToastBar {...persistentToast} />}
      {toast && (
        <ToastBar
          {...toast}
          action={toast.action && { ...toast.action, onPress: runToastAction }}
        />
      )}
    </Column>
  );
}
