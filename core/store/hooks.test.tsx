import { NavigationContext } from "@react-navigation/native";
import { act, renderHook } from "@testing-library/react-native";
import { createStore } from "zustand/vanilla";

import { useWallet, WalletStoreContext } from "./hooks";

const OLD_WALLET = { name: "old" };
const NEW_WALLET = { name: "new" };

/** Renders `useValue` on a screen, replaces the wallet, and records the value of each later render. */
function renderWalletChange(useValue, { isFocused }) {
  jest.useFakeTimers();
  const store = createStore(() => ({ wallet: OLD_WALLET }));
  const focusListeners = new Set();
  const navigation = {
    isFocused: () => isFocused,
    addListener(_eventName, listener) {
      focusListeners.add(listener);
      return () => focusListeners.delete(listener);
    },
  };
  const renderedValues = [];
  renderHook(() => renderedValues.push(useValue()), {
    wrapper: ({ children }) => (
      <WalletStoreContext value={store}>
        <NavigationContext value={navigation}>{children}</NavigationContext>
      </WalletStoreContext>
    ),
  });
  renderedValues.length = 0;
  act(() => store.setState({ wallet: NEW_WALLET }));
  return { renderedValues, emitFocus: () => focusListeners.forEach((listener) => listener()) };
}

describe("useWallet", () => {
  it("delivers a change to an urgent caller before a deferred one", () => {
    const useBothWallets = () => ({ urgent: useWallet(), deferred: useWallet("deferred") });
    const { renderedValues } = renderWalletChange(useBothWallets, { isFocused: true });
    expect(renderedValues).toEqual([
      { urgent: NEW_WALLET, deferred: OLD_WALLET },
      { urgent: NEW_WALLET, deferred: NEW_WALLET },
    ]);
  });

  it("does not render an unfocused screen with the change", () => {
    const { renderedValues } = renderWalletChange(useWallet, { isFocused: false });
    expect(renderedValues).toEqual([]);
  });

  it("updates an unfocused screen after a delay", () => {
    const { renderedValues } = renderWalletChange(useWallet, { isFocused: false });
    act(() => jest.runAllTimers());
    expect(renderedValues).toEqual([NEW_WALLET]);
  });

  it("updates a screen as soon as it gains focus", () => {
    const { renderedValues, emitFocus } = renderWalletChange(useWallet, { isFocused: false });
    act(emitFocus);
    expect(renderedValues).toEqual([NEW_WALLET]);
  });
});
