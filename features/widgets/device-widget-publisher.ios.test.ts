import { createWidget } from "expo-widgets";

import { expo } from "@/app.json";
import { DARK_COLORS, LIGHT_COLORS } from "@/config/design-tokens";
import { createContext } from "@/dev/samples/builders";
import { createFakeClock } from "@/dev/stand-ins/fake-clock";
import { createWidgetSnapshot } from "@/domain/widget-snapshot";
import { createWidgetRenderer } from "@/test/ios-widget-runtime";
import { addClaims, createPerk, createTestWallet } from "@/test/wallets";

import { createDeviceWidgetPublisher } from "./device-widget-publisher.ios";

jest.mock("expo-widgets", () => ({ createWidget: jest.fn() }));
jest.mock("@expo/ui/swift-ui", () => ({}));
jest.mock("@expo/ui/swift-ui/modifiers", () => ({}));

const TODAY = "2027-04-20";
const [, { widgets }] = expo.plugins.find(([name]) => name === "expo-widgets");
const FAMILIES = widgets[0].ios.supportedFamilies;
const ENVIRONMENT = {
  widgetFamily: "systemMedium",
  colorScheme: "light",
  widgetRenderingMode: "fullColor",
  widgetContentMargins: { top: 16, bottom: 16, leading: 16, trailing: 16 },
};

let renderWidget;

beforeAll(async () => {
  renderWidget = await createWidgetRenderer();
});

async function publishTimeline(wallet = createTestWallet()) {
  const updateTimeline = jest.fn();
  createWidget.mockReturnValue({ updateTimeline });
  const publisher = createDeviceWidgetPublisher({ clock: createFakeClock(TODAY) });
  await publisher.publishSnapshot(createWidgetSnapshot(wallet, createContext(TODAY)));
  return updateTimeline.mock.lastCall[0];
}

function flattenNodes(node) {
  return node ? [node, ...[node.props.children].flat().flatMap(flattenNodes)] : [];
}

function renderNodes(props, environment) {
  const [, source] = createWidget.mock.lastCall;
  return flattenNodes(renderWidget(source, props, { ...ENVIRONMENT, ...environment }));
}

function renderTexts(props, environment) {
  return renderNodes(props, environment).flatMap((node) => node.props.text ?? []);
}

function renderModifiers(props, environment) {
  return renderNodes(props, environment).flatMap((node) => node.props.modifiers ?? []);
}

describe("the timeline", () => {
  it("belongs to the widget that app.json declares", async () => {
    await publishTimeline();
    expect(createWidget).toHaveBeenLastCalledWith(widgets[0].name, expect.any(String));
  });

  it("counts down at each local midnight", async () => {
    const [, tomorrow] = await publishTimeline();
    expect(tomorrow.date).toEqual(new Date("2027-04-21T00:00-07:00"));
    expect(renderTexts(tomorrow.props)).toContain("9d");
  });

  it("moves from all claimed to next month's credit", async () => {
    const wallet = addClaims(createTestWallet(), { amount: 1000, claimedOn: TODAY });
    const timeline = await publishTimeline(wallet);
    expect(renderTexts(timeline[10].props)).toEqual(["All claimed", "New credits May 1"]);
    expect(renderTexts(timeline[11].props)).toContain("30d");
  });

  it("ends with the stale state", async () => {
    const timeline = await publishTimeline();
    expect(renderTexts(timeline.at(-1).props)).toEqual(["Out of date", "Tap to refresh"]);
  });

  it("holds no null or undefined, which UserDefaults rejects", async () => {
    const json = JSON.stringify(await publishTimeline(), (_key, value) => value ?? null);
    expect(json).not.toContain("null");
  });
});

describe("the compiled widget function", () => {
  const rowTexts = ["Dining credit", "Test Card", "$10", "10d"];
  const creditTexts = ["Dining credit", "Test Card", "$10 · 10 days left"];
  const expectedTexts = {
    systemSmall: ["USE BY APR 30", "$10", ...creditTexts],
    systemMedium: ["EXPIRING NEXT", "$10", "by Apr 30", ...rowTexts],
    systemLarge: ["USE BY APR 30", "$10", ...rowTexts],
    accessoryCircular: ["$10", "to use"],
    accessoryRectangular: creditTexts,
    accessoryInline: ["$10 to use by Apr 30"],
  };

  describe.each(FAMILIES)("%s", (widgetFamily) => {
    it("shows the open credits", async () => {
      const [{ props }] = await publishTimeline();
      expect(renderTexts(props, { widgetFamily })).toEqual(expectedTexts[widgetFamily]);
    });

    it("asks to open the app when its props are empty", async () => {
      await publishTimeline();
      expect(renderTexts({}, { widgetFamily })).toEqual(["Open Earnback"]);
    });

    it("links to the Wallet when stale too", async () => {
      const { props } = (await publishTimeline()).at(-1);
      expect(renderModifiers(props, { widgetFamily })).toContainEqual({
        $type: "widgetURL",
        url: `${expo.scheme}://wallet`,
      });
    });
  });

  it.each([
    ["systemMedium", 3],
    ["systemLarge", 6],
  ])("fills %s with %i rows", async (widgetFamily, rowCount) => {
    const perks = Array.from({ length: 12 }, (_perk, index) => createPerk({ id: `perk-${index}` }));
    const [{ props }] = await publishTimeline(createTestWallet({ perks }));
    const badges = renderTexts(props, { widgetFamily }).filter((text) => text === "10d");
    expect(badges).toHaveLength(rowCount);
  });

  it.each([
    [{ colorScheme: "light" }, LIGHT_COLORS.text],
    [{ colorScheme: "dark" }, DARK_COLORS.text],
    [{ widgetRenderingMode: "accented" }, "#FFFFFF"],
  ])("with %j draws titles in %s", async (environment, expectedColor) => {
    const [{ props }] = await publishTimeline();
    const title = renderNodes(props, environment).find(
      (node) => node.props.text === "Dining credit",
    );
    expect(title.props.modifiers).toContainEqual({
      $type: "foregroundStyle",
      style: { type: "color", color: expectedColor },
    });
  });

  it("reduces the font size of a five-digit total to fit the circular widget", async () => {
    const wallet = createTestWallet({ perks: [createPerk({ amount: 1_999_900 })] });
    const [{ props }] = await publishTimeline(wallet);
    expect(props.layouts.accessoryCircular.children[0]).toMatchObject({
      text: "$19,999",
      size: 12,
    });
  });

  it("abbreviates the days left beside a five-digit amount", async () => {
    const wallet = createTestWallet({ perks: [createPerk({ amount: 1_999_999 })] });
    const [{ props }] = await publishTimeline(wallet);
    expect(renderTexts(props, { widgetFamily: "systemSmall" })).toContain("$19,999.99 · 10d");
  });

  it("draws its own background on iOS 16", async () => {
    const [{ props }] = await publishTimeline();
    expect(renderModifiers(props, { widgetContentMargins: undefined })).toContainEqual(
      expect.objectContaining({ $type: "background" }),
    );
  });
});
