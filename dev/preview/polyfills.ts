import { navigationRef } from "@/core/navigation/navigation-ref";
import { Appearance, BackHandler, TextInput } from "react-native";

type BackListener = () => boolean | null | undefined;

/** React Navigation adds this listener itself on a phone, but not in a browser. */
function navigateBack(): boolean {
  const canGoBack = navigationRef.isReady() && navigationRef.canGoBack();
  if (canGoBack) {
    navigationRef.goBack();
  }
  return canGoBack;
}

/** Maps the Escape key to Android's back button, calling the latest listener first. */
function installBackHandler(): void {
  const listeners = new Set<BackListener>([navigateBack]);
  document.addEventListener(
    "keyup",
    (event) => {
      // An open dialog handles Escape itself.
      const isDialogOpen = [...document.querySelectorAll("[aria-modal]")].some(
        (element) => !element.closest("#root"),
      );
      if (event.key === "Escape" && !isDialogOpen) {
        event.stopPropagation();
        [...listeners].reverse().some((listener) => listener());
      }
    },
    { capture: true },
  );
  Object.assign(BackHandler, {
    addEventListener(_eventName: string, listener: BackListener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
  });
}

/** Adds the React Native functions that the app calls and react-native-web lacks. */
export function installPolyfills(): void {
  installBackHandler();
  Object.assign(Appearance, { setColorScheme: () => undefined });
  Object.assign(TextInput.State, { currentlyFocusedInput: TextInput.State.currentlyFocusedField });
  // Here `findNodeHandle` throws, and the sheet library falls back on this to identify an input.
  Object.assign(HTMLInputElement.prototype, {
    getNativeScrollRef() {
      return this;
    },
  });
}
