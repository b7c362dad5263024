import { AccessibilityInfo, Keyboard } from "react-native";
import { create } from "zustand";

import { type Result } from "@/domain/result";

import { playHaptic } from "./haptics";

export interface Toast {
  readonly message: string;
  readonly kind: "success" | "error" | "celebration";
  readonly action?: { readonly label: string; readonly onPress: () => void };
}

export const useToastStore = create<{ readonly toast: Toast | null }>(() => ({ toast: null }));

/** Shows `toast` in place of the current one, with a haptic and a screen reader announcement. */
export function showToast(toast: Toast): void {
  // The keyboard would cover the toast.
  Keyboard.dismiss();
  useToastStore.setState({ toast });
  playHaptic(toast.kind === "error" ? "error" : "success");
  AccessibilityInfo.announceForAccessibility(toast.message);
}

export function hideToast(): void {
  useToastStore.setState({ toast: null });
}

/** Shows the error of a failed `result`, or `successMessage` if given. Returns `result.ok`. */
export function reportResult(result: Result<unknown>, successMessage?: string): boolean {
  if (!result.ok) {
    showToast({ kind: "error", message: result.error.message });
  } else if (successMessage) {
    showToast({ kind: "success", message: successMessage });
  }
  return result.ok;
}
