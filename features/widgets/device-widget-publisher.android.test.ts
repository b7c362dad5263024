import { setImmediate } from "node:timers/promises";

import { AppRegistry, NativeModules } from "react-native";

import { expo } from "@/app.json";
import { DARK_COLORS, LIGHT_COLORS } from "@/config/design-tokens";
import { createContext } from "@/dev/samples/builders";
import { createFakeClock } from "@/dev/stand-ins/fake-clock";
import { createMemoryStorage } from "@/dev/stand-ins/memory-storage";
import { createWidgetSnapshot } from "@/domain/widget-snapshot";
import { addClaims, createPerk, createTestWallet } from "@/test/wallets";

import { createDeviceWidgetPublisher } from "./device-widget-publisher.android";

// Only the native side is replaced, so the library builds every tree that these tests read.
jest.mock("react-native", () => ({
  AppRegistry: { registerHeadlessTask: jest.fn() },
  NativeModules: { AndroidWidget: { drawWidgetById: jest.fn(), getWidgetInfo: jest.fn() } },
  Platform: { OS: "android" },
  StyleSheet: { create: (styles) => styles },
}));

const TODAY = "2027-04-20";
const [, { widgets }] = expo.plugins.find(([name]) => name === "react-native-android-widget");
const WIDGET_INFO = { widgetName: widgets[0].name, widgetId: 7, width: 330, height: 170 };
const { drawWidgetById, getWidgetInfo } = NativeModules.AndroidWidget;

let services;
let publisher;

beforeEach(() => {
  drawWidgetById.mockClear();
  getWidgetInfo.mockResolvedValue([WIDGET_INFO]);
  services = { storage: createMemoryStorage(), clock: createFakeClock(TODAY) };
  publisher = createDeviceWidgetPublisher(services);
});

async function publishWallet(wallet = createTestWallet()) {
  await publisher.publishSnapshot(createWidgetSnapshot(wallet, createContext(TODAY)));
  await setImmediate();
}

function runBackgroundUpdate(size) {
  const [, getTask] = AppRegistry.registerHeadlessTask.mock.lastCall;
  return getTask()({ ...WIDGET_INFO, ...size, widgetAction: "WIDGET_UPDATE" });
}

const getDrawnTrees = () => drawWidgetById.mock.lastCall[0];
const listTexts = (tree) => tree.props.text ?? tree.children.flatMap(listTexts);
const listDrawnTexts = () => listTexts(getDrawnTrees().light);

describe("publishing", () => {
  beforeEach(() => publishWallet());

  it("redraws the widget that app.json declares", () => {
    expect(drawWidgetById).toHaveBeenCalledWith(expect.anything(), widgets[0].name, 7);
  });

  it("shows each credit's amount, card and days left", () => {
    expect(listDrawnTexts().slice(3)).toEqual(["Dining credit", "Test Card", "$10", "10d"]);
  });

  it("draws a light and a dark tree", () => {
    const { light, dark } = getDrawnTrees();
    expect(light.props.backgroundGradient.from).toBe(LIGHT_COLORS.surface);
    expect(dark.props.backgroundGradient.from).toBe(DARK_COLORS.surface);
  });

  it("links to the Wallet", () => {
    expect(getDrawnTrees().light.props).toMatchObject({
      clickAction: "OPEN_URI",
      clickActionData: { uri: `${expo.scheme}://wallet` },
    });
  });

  it("labels the image for screen readers", () => {
    expect(getDrawnTrees().light.props.accessibilityLabel).toBe(
      "$10 to use by Apr 30. $10 Dining credit, Test Card, 10 days left",
    );
  });
});

describe("an update with the app closed", () => {
  it("counts down from the stored snapshot", async () => {
    await publishWallet();
    services.clock.setDate("2027-04-30");
    await runBackgroundUpdate();
    expect(listDrawnTexts()).toContain("Today");
  });

  it("shows the all-claimed state", async () => {
    await publishWallet(addClaims(createTestWallet(), { amount: 1000, claimedOn: TODAY }));
    await runBackgroundUpdate();
    expect(listDrawnTexts()).toEqual(["All claimed", "New credits May 1"]);
  });

  it("shows the stale state", async () => {
    await publishWallet();
    services.clock.setDate("2027-06-01");
    await runBackgroundUpdate();
    expect(listDrawnTexts()).toEqual(["Out of date", "Tap to refresh"]);
  });

  it("asks to open the app when no snapshot is stored", async () => {
    await runBackgroundUpdate();
    expect(listDrawnTexts()).toEqual(["Open Earnback", "to get started"]);
  });

  it("treats an unreadable snapshot as missing", async () => {
    jest.spyOn(console, "warn").mockImplementation();
    await publishWallet();
    services.storage.setFailureRule((method) => method === "getItem");
    await runBackgroundUpdate();
    expect(listDrawnTexts()).toContain("Open Earnback");
  });

  it.each([
    [110, 1],
    [170, 3],
    [456, 8],
  ])("fills a height of %i dp with %i rows", async (height, rowCount) => {
    const perks = Array.from({ length: 12 }, (_perk, index) => createPerk({ id: `perk-${index}` }));
    await publishWallet(createTestWallet({ perks }));
    await runBackgroundUpdate({ height });
    expect(listDrawnTexts().filter((text) => text === "10d")).toHaveLength(rowCount);
  });

  it("shows a summary when too narrow for a list", async () => {
    await publishWallet();
    await runBackgroundUpdate({ width: 160 });
    expect(listDrawnTexts()).toEqual([
      "USE BY APR 30",
      "$10",
      "Dining credit",
      "Test Card",
      "$10 · 10 days left",
    ]);
  });

  it("shows a second credit in a tall summary", async () => {
    const perks = [createPerk(), createPerk({ id: "rides", title: "Ride credit", amount: 500 })];
    await publishWallet(createTestWallet({ perks }));
    await runBackgroundUpdate({ width: 130, height: 220 });
    expect(listDrawnTexts()).toContain("Ride credit");
  });

  it("keeps the date of the next credit in the smallest widget", async () => {
    await publishWallet(addClaims(createTestWallet(), { amount: 1000, claimedOn: TODAY }));
    await runBackgroundUpdate({ width: 110, height: 110 });
    expect(listDrawnTexts()).toEqual(["All claimed", "More May 1"]);
  });
});
