import { NavigationContext } from "@react-navigation/native";
import { act, renderHook } from "@testing-library/react-native";
import { useEffect } from "react";
import { createStore } from "zustand/vanilla";

import { useWallet, WalletStoreContext } from "./hooks";

const OLD_WALLET = { name: "old" };
const NEW_WALLET = { name: "new" };

/** Renders `useValue` on a screen, replaces the wallet, and records the value of each later commit. */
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
  const committedValues = [];
  function useRecordedValue() {
    const value = useValue();
    useEffect(() => void committedValues.push(value));
  }
  renderHook(useRecordedValue, {
    wrapper: ({ children }) => (
      <WalletStoreContext value={store}>
        <NavigationContext value={navigation}>{children}</NavigationContext>
      </WalletStoreContext>
    ),
  });
  committedValues.length = 0;
  act(() => store.setState({ wallet: NEW_WALLET }));
  return { committedValues, emitFocus: () => focusListeners.forEach((listener) => listener()) };
}

describe("useWallet", () => {
  it("delivers a change to an urgent caller before a deferred one", () => {
    const useBothWallets = () => ({ urgent: useWallet(), deferred: useWallet("deferred") });
    const { committedValues } = renderWalletChange(useBothWallets, { isFocused: true });
    expect(committedValues).toEqual([
      { urgent: NEW_WALLET, deferred: OLD_WALLET },
      { urgent: NEW_WALLET, deferred: NEW_WALLET },
    ]);
  });

  it("does not render an unfocused screen with the change", () => {
    const { committedValues } = renderWalletChange(useWallet, { isFocused: false });
    expect(committedValues).toEqual([]);
  });

  it("updates an unfocused screen after a delay", () => {
    const { committedValues } = renderWalletChange(useWallet, { isFocused: false });
    act(() => jest.runAllTimers());
    expect(committedValues).toEqual([NEW_WALLET]);
  });

  it("updates a screen as soon as it gains focus", () => {
    const { committedValues, emitFocus } = renderWalletChange(useWallet, { isFocused: false });
    act(emitFocus);
    expect(committedValues).toEqual([NEW_WALLET]);
  });
});
