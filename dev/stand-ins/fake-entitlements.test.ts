import { createFakeEntitlements, SLOW_BILLING_DELAY_MS } from "./fake-entitlements";

afterEach(() => jest.useRealTimers());

test.each([
  ["succeed", "succeeded", "premium"],
  ["cancel", "cancelled", "free"],
  ["declined", "declined", "free"],
  ["pending", "pending", "free"],
])("behavior %s gives outcome %s and entitlement %s", async (behavior, outcome, entitlement) => {
  const entitlements = createFakeEntitlements({ behavior });
  expect(await entitlements.purchase()).toBe(outcome);
  expect(await entitlements.getEntitlement()).toBe(entitlement);
});

test.each(["getEntitlement", "getPrice", "purchase", "restore", "openManagement"])(
  "%s rejects once the store is unreachable",
  async (method) => {
    const entitlements = createFakeEntitlements();
    entitlements.setBehavior("unreachable");
    await expect(entitlements[method]()).rejects.toThrow("Network error");
  },
);

test("a slow purchase succeeds only after the delay", async () => {
  jest.useFakeTimers();
  const entitlements = createFakeEntitlements({ behavior: "slow" });
  const purchase = entitlements.purchase();

  await jest.advanceTimersByTimeAsync(SLOW_BILLING_DELAY_MS - 1);
  expect(await entitlements.getEntitlement()).toBe("free");

  await jest.advanceTimersByTimeAsync(1);
  expect(await purchase).toBe("succeeded");
});

test("restore finds nothing without an earlier purchase", async () => {
  expect(await createFakeEntitlements().restore()).toBe("nothing-to-restore");
});

test("restore grants premium for an earlier purchase", async () => {
  const entitlements = createFakeEntitlements();
  entitlements.setHasEarlierPurchase(true);
  expect(await entitlements.restore()).toBe("succeeded");
  expect(await entitlements.getEntitlement()).toBe("premium");
});

test("a listener receives changes until it unsubscribes", () => {
  const entitlements = createFakeEntitlements({ entitlement: "premium" });
  const listener = jest.fn();
  const unsubscribe = entitlements.subscribe(listener);

  entitlements.setEntitlement("free");
  unsubscribe();
  entitlements.setEntitlement("premium");

  expect(listener.mock.calls).toEqual([["free"]]);
});
