import { StoreBilling } from "@/modules/store-billing";

import { storeEntitlements } from "./store-entitlements";

jest.mock("@/modules/store-billing", () => {
  const { EventEmitter } = jest.requireActual("expo");
  return {
    StoreBilling: Object.assign(new EventEmitter(), {
      isSubscribed: jest.fn(),
      getPrice: jest.fn(),
      purchase: jest.fn(),
      restore: jest.fn(),
      openManagement: jest.fn(),
    }),
  };
});

const billing = jest.mocked(StoreBilling);
const NATIVE_METHODS = [
  ["getEntitlement", "isSubscribed"],
  ["getPrice", "getPrice"],
  ["purchase", "purchase"],
  ["restore", "restore"],
  ["openManagement", "openManagement"],
];

let listener;
let unsubscribe;

async function emitPurchasesChanged() {
  billing.emit("onPurchasesChanged");
  await new Promise((resolve) => setTimeout(resolve));
}

beforeEach(() => {
  NATIVE_METHODS.forEach(([, nativeMethod]) => billing[nativeMethod].mockReset());
  listener = jest.fn();
  unsubscribe = storeEntitlements.subscribe(listener);
});

afterEach(() => {
  unsubscribe();
  jest.restoreAllMocks();
});

describe.each(NATIVE_METHODS)("%s", (method, nativeMethod) => {
  test("passes the product id to the store", async () => {
    await storeEntitlements[method]();
    expect(billing[nativeMethod]).toHaveBeenCalledWith("earnback_premium_yearly");
  });

  test("rejects without notifying listeners when the store is unreachable", async () => {
    billing[nativeMethod].mockRejectedValue(new Error("Network error"));
    await expect(storeEntitlements[method]()).rejects.toThrow("Network error");
    expect(listener).not.toHaveBeenCalled();
  });
});

describe("queries", () => {
  test.each([
    [true, "premium"],
    [false, "free"],
  ])("isSubscribed %s maps to %s", async (isSubscribed, expected) => {
    billing.isSubscribed.mockResolvedValue(isSubscribed);
    expect(await storeEntitlements.getEntitlement()).toBe(expected);
  });

  test("the price keeps the store's formatting", async () => {
    billing.getPrice.mockResolvedValue("22,99 €");
    expect(await storeEntitlements.getPrice()).toBe("22,99 €");
  });

  test("a query that overlaps a successful purchase does not downgrade", async () => {
    let resolveQuery;
    billing.isSubscribed.mockReturnValue(new Promise((resolve) => (resolveQuery = resolve)));
    billing.purchase.mockResolvedValue("succeeded");

    const query = storeEntitlements.getEntitlement();
    await storeEntitlements.purchase();
    resolveQuery(false);

    expect(await query).toBe("premium");
  });

  test("a query after a successful purchase reports its expiry", async () => {
    billing.purchase.mockResolvedValue("succeeded");
    await storeEntitlements.purchase();
    billing.isSubscribed.mockResolvedValue(false);
    expect(await storeEntitlements.getEntitlement()).toBe("free");
  });
});

describe("outcomes", () => {
  test.each(["purchase", "restore"])("a successful %s grants premium", async (method) => {
    billing[method].mockResolvedValue("succeeded");
    expect(await storeEntitlements[method]()).toBe("succeeded");
    expect(listener.mock.calls).toEqual([["premium"]]);
  });

  test.each([
    ["purchase", "cancelled"],
    ["purchase", "declined"],
    ["purchase", "pending"],
    ["restore", "cancelled"],
    ["restore", "pending"],
    ["restore", "nothing-to-restore"],
  ])("%s with outcome %s leaves the entitlement unchanged", async (method, outcome) => {
    billing[method].mockResolvedValue(outcome);
    expect(await storeEntitlements[method]()).toBe(outcome);
    expect(listener).not.toHaveBeenCalled();
  });
});

describe("store events", () => {
  test("an approved pending purchase grants premium", async () => {
    billing.isSubscribed.mockResolvedValue(true);
    await emitPurchasesChanged();
    expect(listener.mock.calls).toEqual([["premium"]]);
  });

  test("a refund downgrades", async () => {
    billing.isSubscribed.mockResolvedValue(false);
    await emitPurchasesChanged();
    expect(listener.mock.calls).toEqual([["free"]]);
  });

  test("a failed query is logged and does not downgrade", async () => {
    const warn = jest.spyOn(console, "warn").mockImplementation();
    billing.isSubscribed.mockRejectedValue(new Error("Network error"));
    await emitPurchasesChanged();
    expect(warn).toHaveBeenCalledTimes(1);
    expect(listener).not.toHaveBeenCalled();
  });

  test("a listener removed during a query is not called", async () => {
    billing.isSubscribed.mockResolvedValue(true);
    const emission = emitPurchasesChanged();
    unsubscribe();
    await emission;
    expect(listener).not.toHaveBeenCalled();
  });

  test("unsubscribing removes the native listener", () => {
    unsubscribe();
    expect(billing.listenerCount("onPurchasesChanged")).toBe(0);
  });
});
