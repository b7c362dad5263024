import { Appearance, BackHandler, TextInput } from "react-native";

type BackListener = () => boolean | null | undefined;

/** Maps the Escape key to Android's back button, calling the latest listener first. */
function installBackHandler(): void {
  const listeners = new Set<BackListener>();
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
}
